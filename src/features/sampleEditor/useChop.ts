// Where the slices would go, and the actions that put them on pads.
import { findById } from '../../core/arrays';
import { formatCount } from '../../core/text';
import { useShowPads } from '../../navigation/routes';
import { addKit, createEmptyKitTemplate } from '../../project/edits/kits';
import { chopToPads, listEmptyPads, type PadSound } from '../../project/edits/pads';
import { useProject, useRuntime, useSelection } from '../../runtime/RuntimeContext';
import type { ActionFooterProps } from '../controls/ActionFooter';
import { useUndoToast } from '../studio/useUndoToast';
import type { Slices } from './useSlices';

const NO_PAD_LABEL = '–';

type Chop = Readonly<{
  /** Each slice's destination pad, or a dash for one that is skipped or does not fit. */
  sliceLabels: readonly string[];
  footer: ActionFooterProps;
  /** Undefined while no project is open. */
  chopIntoNewKit?: () => void;
}>;

function describePads(padNumbers: readonly number[]): string {
  const [first = 0] = padNumbers;
  if (padNumbers.length === 1) return `pad ${first}`;
  const isContiguous = padNumbers.every((number, index) => number === first + index);
  return `pads ${isContiguous ? `${first}–${padNumbers.at(-1)}` : padNumbers.join(', ')}`;
}

export function useChop(sound: PadSound, { edges: allEdges, skipsFirstSlice }: Slices): Chop {
  const { session } = useRuntime();
  const showPads = useShowPads();
  const showUndoToast = useUndoToast();
  const selectedKitId = useSelection((selection) => selection.kitId);
  const kit = useProject((project) => findById(project.kits, selectedKitId));
  const edges = skipsFirstSlice ? allEdges.slice(1) : allEdges;
  const skippedLabels = skipsFirstSlice ? [NO_PAD_LABEL] : [];
  const sliceCount = edges.length - 1;
  const sliceNumbers = edges.slice(1).map((_, index) => `${index + 1}`);
  const padNumbers = (kit ? listEmptyPads(kit) : []).slice(0, sliceCount).map(({ index }) => index + 1);

  /** Without `kitId`, adds a kit. */
  function chopSample(kitId?: string): void {
    const template = { ...createEmptyKitTemplate(), name: sound.sample.name };
    const result = session.applyEdit((project) =>
      chopToPads(project, kitId ?? addKit(project, template), sound, edges),
    );
    if (!result.isApplied) return;
    const padCount = result.value.length;
    session.select({ padId: result.value[0] });
    showPads();
    if (padCount < sliceCount)
      showUndoToast(`Only ${padCount} of ${sliceCount} slices fit in the empty pads.`);
  }

  const chopIntoNewKit = (): void => chopSample();
  if (padNumbers.length === 0 || !kit) {
    const note = kit ? 'No empty pads' : 'Open a project first';
    return {
      sliceLabels: [...skippedLabels, ...sliceNumbers],
      chopIntoNewKit: kit && chopIntoNewKit,
      footer: { label: 'Chop to new kit', note, isDisabled: !kit, onPress: chopIntoNewKit },
    };
  }
  return {
    sliceLabels: [
      ...skippedLabels,
      ...sliceNumbers.map((_, index) => `${padNumbers[index] ?? NO_PAD_LABEL}`),
    ],
    chopIntoNewKit,
    footer: {
      label: `Chop into ${formatCount(padNumbers.length, 'pad')}`,
      note:
        padNumbers.length < sliceCount
          ? `Only ${padNumbers.length} of ${sliceCount} slices fit`
          : `Fills empty ${describePads(padNumbers)}`,
      onPress: () => chopSample(kit.id),
    },
  };
}
