// The sheet that adds an effect to a chain.
import type { ReactElement } from 'react';
import type { EffectPreset } from '../../mixer/effects/effectDefinition';
import { EFFECT_DEFINITIONS } from '../../mixer/effects/effectDefinitions';
import { getOwnerName } from '../../mixer/parameterGroups';
import { addEffect, applyEffectPreset } from '../../project/edits/effects';
import { EFFECT_TYPES, type EffectType } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ActionRow } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { useOverlay } from '../controls/Overlay';
import { useOpenProject } from '../studio/useOpenProject';
import { EffectFigure } from './EffectFigure';

type EffectChoice = Readonly<{
  type: EffectType;
  label: string;
  note?: string;
  preset?: EffectPreset;
  figureParams: EffectPreset['params'];
}>;

/** Every effect, then the presets that set up a sidechain, which are jobs of their own. */
function listChoices(): EffectChoice[] {
  const entries = EFFECT_TYPES.map((type) => ({ type, ...EFFECT_DEFINITIONS[type] }));
  return [
    ...entries.map(({ type, label, presets }) => ({ type, label, figureParams: presets[2]?.params ?? {} })),
    ...entries.flatMap(({ type, label, presets }) =>
      presets
        .filter((preset) => preset.sidechainRole)
        .map((preset) => ({
          type,
          label: preset.label,
          note: `${label} with sidechain`,
          preset,
          figureParams: preset.params,
        })),
    ),
  ];
}

const CHOICES = listChoices();

type AddEffectProps = Readonly<{
  ownerId: string;
  /** Called after the sheet has closed. */ onAdded: (effectId: string) => void;
}>;

function ChoiceRows({ ownerId, onAdded }: AddEffectProps): ReactElement[] {
  const { session } = useRuntime();
  const { dismiss } = useOverlay();

  function addChoice({ type, preset }: EffectChoice): void {
    const result = session.applyEdit((project) => {
      const effectId = addEffect(project, ownerId, type);
      if (preset) applyEffectPreset(project, effectId, preset);
      return effectId;
    });
    if (result.isApplied) onAdded(result.value);
  }

  return CHOICES.map((choice) => (
    <ActionRow
      key={choice.label}
      label={choice.label}
      note={choice.note}
      trailing={
        <EffectFigure
          type={choice.type}
          params={choice.figureParams}
          width={64}
          height={28}
          color="textSecondary"
        />
      }
      onPress={() => dismiss(() => addChoice(choice))}
    />
  ));
}

export function AddEffectSheet({
  onClose,
  ...props
}: AddEffectProps & Readonly<{ onClose: () => void }>): ReactElement {
  const ownerName = useOpenProject((project) => getOwnerName(project, props.ownerId));
  return (
    <BottomSheet
      overline={ownerName}
      title="Add effect"
      graphic={<Icon name="effects" size={40} />}
      onClose={onClose}
    >
      <ChoiceRows {...props} />
    </BottomSheet>
  );
}
