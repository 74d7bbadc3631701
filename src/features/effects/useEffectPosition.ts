// An effect with its position in its chain.
import { getOwnerName } from '../../mixer/parameterGroups';
import { findEffectOwner } from '../../project/lookups';
import type { Effect } from '../../project/schema';
import { useOpenProject } from '../studio/useOpenProject';

type EffectPosition = Readonly<{
  effect: Effect;
  index: number;
  effectCount: number;
  ownerId: string;
  overline: string;
}>;

/** Returns undefined once the effect is removed. */
export function useEffectPosition(effectId: string): EffectPosition | undefined {
  const owner = useOpenProject((project) => findEffectOwner(project, effectId));
  const ownerName = useOpenProject((project) => getOwnerName(project, effectId));
  const index = owner?.effects.findIndex(({ id }) => id === effectId) ?? -1;
  const effect = owner?.effects[index];
  if (!owner || !effect) return undefined;
  const effectCount = owner.effects.length;
  return {
    effect,
    index,
    effectCount,
    ownerId: owner.id,
    overline: `${ownerName} · Effect ${index + 1} of ${effectCount}`,
  };
}
