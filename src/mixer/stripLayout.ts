// The order of the mixer's strips: each bus follows its sources, a folded bus hides them, and the returns come last.
import { isReturnStrip } from '../project/lookups';
import { MASTER_STRIP_ID, type MixerStrip } from '../project/schema';

/** One part of the bracket that joins a bus to its sources. */
export type BracketPart = Readonly<{ isStart: boolean; isEnd: boolean }>;

export type StripColumn = Readonly<{
  stripId: string;
  hasSources: boolean;
  /** The outermost bracket comes first. */
  brackets: readonly BracketPart[];
}>;

function listColumns(strips: readonly MixerStrip[], destinationId: string): StripColumn[] {
  return strips
    .filter((strip) => strip.routeTo === destinationId && !isReturnStrip(strip.id))
    .flatMap((strip) => {
      const sources = strip.type === 'bus' ? listColumns(strips, strip.id) : [];
      const column: StripColumn = { stripId: strip.id, hasSources: sources.length > 0, brackets: [] };
      if (strip.folded || sources.length === 0) return [column];
      return [...sources, column].map((member, index) => ({
        ...member,
        brackets: [{ isStart: index === 0, isEnd: index === sources.length }, ...member.brackets],
      }));
    });
}

/** Leaves out the master, which is pinned. */
export function layOutStrips(strips: readonly MixerStrip[]): StripColumn[] {
  const returns = strips.filter(({ id }) => isReturnStrip(id));
  return [
    ...listColumns(strips, MASTER_STRIP_ID),
    ...returns.map(({ id }) => ({ stripId: id, hasSources: false, brackets: [] })),
  ];
}
