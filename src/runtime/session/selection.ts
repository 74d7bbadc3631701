// What the studio tabs point at. It stays out of the document and of undo.
import { findById } from '../../core/arrays';
import type { Project } from '../../project/schema';

/** An id is undefined only while the project has nothing of that kind. */
export type Selection = Readonly<{
  patternSlot: number;
  /** A track of the selected pattern. */
  trackId?: string;
  kitId?: string;
  /** A pad of the selected kit. */
  padId?: string;
  instrumentId?: string;
  stripId?: string;
}>;

export const INITIAL_SELECTION: Selection = { patternSlot: 1 };

function resolveEntity<Entity extends Readonly<{ id: string }>>(
  entities: readonly Entity[] = [],
  id: string | undefined,
): Entity | undefined {
  return findById(entities, id) ?? entities[0];
}

/** Replaces whatever `selection` names that the project lacks. In another pattern, the same sound stays selected. */
export function resolveSelection(project: Project, selection: Selection): Selection {
  const { patternSlot, trackId, kitId, padId, instrumentId, stripId } = selection;
  const tracks = project.patterns[patternSlot - 1]?.tracks ?? [];
  const findTrackOfSameSource = (): string | undefined => {
    const previousTrack = findById(
      project.patterns.flatMap((pattern) => pattern.tracks),
      trackId,
    );
    return tracks.find((track) => track.sourceId === previousTrack?.sourceId)?.id;
  };
  const kit = resolveEntity(project.kits, kitId);
  return {
    patternSlot,
    trackId: findById(tracks, trackId)?.id ?? findTrackOfSameSource() ?? tracks[0]?.id,
    kitId: kit?.id,
    padId: resolveEntity(kit?.pads, padId)?.id,
    instrumentId: resolveEntity(project.instruments, instrumentId)?.id,
    stripId: (
      findById(project.strips, stripId) ??
      project.strips.find(({ type }) => type === 'track') ??
      project.strips[0]
    )?.id,
  };
}
