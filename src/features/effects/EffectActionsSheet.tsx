// An effect's menu: bypass, reorder and remove.
import type { ReactElement } from 'react';
import { getEffectName } from '../../mixer/parameterGroups';
import { moveEffect, removeEffect, setEffectBypass } from '../../project/edits/effects';
import { useRuntime } from '../../runtime/RuntimeContext';
import { MenuSheet } from '../controls/ActionList';
import { useUndoToast } from '../studio/useUndoToast';
import { EffectFigure } from './EffectFigure';
import { useEffectPosition } from './useEffectPosition';

export function EffectActionsSheet({
  effectId,
  onClose,
}: Readonly<{ effectId: string; onClose: () => void }>): ReactElement | null {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const position = useEffectPosition(effectId);
  if (!position) return null;
  const { effect, index, effectCount, overline } = position;
  const name = getEffectName(effect);
  const isFirst = index === 0;
  const isLast = index === effectCount - 1;
  const moveTo = (toIndex: number): unknown =>
    session.applyEdit((project) => moveEffect(project, effectId, toIndex));
  return (
    <MenuSheet
      overline={overline}
      title={name}
      graphic={<EffectFigure type={effect.type} params={effect.params} width={68} height={44} />}
      items={[
        {
          icon: 'power',
          label: effect.bypass ? 'Turn on' : 'Bypass',
          onPress: () => session.applyEdit((project) => setEffectBypass(project, effectId, !effect.bypass)),
        },
        {
          icon: 'back',
          label: 'Move earlier',
          note: isFirst ? 'Already first' : undefined,
          isDisabled: isFirst,
          onPress: () => moveTo(index - 1),
        },
        {
          icon: 'next',
          label: 'Move later',
          note: isLast ? 'Already last' : undefined,
          isDisabled: isLast,
          onPress: () => moveTo(index + 1),
        },
        {
          icon: 'delete',
          label: 'Remove',
          onPress: () => {
            if (session.applyEdit((project) => removeEffect(project, effectId)).isApplied)
              showUndoToast(`${name} removed`);
          },
        },
      ]}
      onClose={onClose}
    />
  );
}
