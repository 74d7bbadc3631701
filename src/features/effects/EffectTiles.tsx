// An effect's preset and sidechain, each a tile that opens its list.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { findById } from '../../core/arrays';
import { EFFECT_DEFINITIONS } from '../../mixer/effects/effectDefinitions';
import { getEffectName, getOwnerName } from '../../mixer/parameterGroups';
import { canSidechainEffect } from '../../mixer/routing';
import { applyEffectPreset, getParamsWithPreset, setEffectSidechain } from '../../project/edits/effects';
import { isPatternOnlyChannel } from '../../project/lookups';
import type { Effect, Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CELL_GAP } from '../../theme/metrics';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { SelectTile } from '../controls/SelectTile';
import { useOpenProject } from '../studio/useOpenProject';
import { EffectFigure } from './EffectFigure';
import { resolveEffectValues } from './useAudibleValues';

/** No strip has this id. */
const OWN_INPUT = { value: ':own', label: 'Its own sound' };

type EffectProps = Readonly<{ effect: Effect }>;

function findSidechainProblem(project: Project, effectId: string, stripId: string): string | undefined {
  if (isPatternOnlyChannel(project, stripId)) return 'Choose one of its tracks';
  return canSidechainEffect(project, effectId, stripId) ? undefined : 'Would make a loop';
}

function SidechainSheet({ effect, onClose }: EffectProps & Readonly<{ onClose: () => void }>): ReactElement {
  const { session } = useRuntime();
  const project = useOpenProject((openProject) => openProject);
  const strips = project.strips.filter(({ type }) => type !== 'master');
  const choices = [
    ...strips.filter(({ type }) => type !== 'bus'),
    ...strips.filter(({ type }) => type === 'bus'),
  ].map(({ id }) => {
    const note = findSidechainProblem(project, effect.id, id);
    return { value: id, label: getOwnerName(project, id), isDisabled: note !== undefined, note };
  });
  return (
    <ChoiceSheet
      overline={getEffectName(effect)}
      title="Sidechain"
      status="Heard before its fader and mute"
      choices={[OWN_INPUT, ...choices]}
      value={effect.sidechainStripId ?? OWN_INPUT.value}
      onChange={(id) =>
        session.applyEdit((draft) =>
          setEffectSidechain(draft, effect.id, id === OWN_INPUT.value ? undefined : id),
        )
      }
      onClose={onClose}
    />
  );
}

export function EffectTiles({ effect, ownerId }: EffectProps & Readonly<{ ownerId: string }>): ReactElement {
  const { session } = useRuntime();
  const { type, sidechainStripId } = effect;
  const { presets, hasSidechain } = EFFECT_DEFINITIONS[type];
  const sidechainName = useOpenProject(
    (project) => sidechainStripId && getOwnerName(project, sidechainStripId),
  );
  const [openSheet, setOpenSheet] = useState<'presets' | 'sidechain'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const values = resolveEffectValues(effect);
  const currentPreset = presets.find((preset) =>
    shallow(values, resolveEffectValues({ type, params: getParamsWithPreset(ownerId, effect, preset) })),
  );

  function applyPreset(presetId: string): void {
    const preset = findById(presets, presetId);
    if (preset) session.applyEdit((project) => applyEffectPreset(project, effect.id, preset));
  }

  return (
    <View style={styles.tiles}>
      <SelectTile
        label="Preset"
        value={currentPreset?.label ?? 'Custom'}
        onPress={() => setOpenSheet('presets')}
        style={styles.tile}
      />
      {hasSidechain && (
        <SelectTile
          label="Sidechain"
          value={sidechainName ?? OWN_INPUT.label}
          onPress={() => setOpenSheet('sidechain')}
          style={styles.tile}
        />
      )}
      {openSheet === 'presets' && (
        <ChoiceSheet
          overline={getEffectName(effect)}
          title="Presets"
          choices={presets.map(({ id, label, params }) => ({
            value: id,
            label,
            trailing: (
              <EffectFigure type={type} params={params} width={64} height={28} color="textSecondary" />
            ),
          }))}
          value={currentPreset?.id}
          onChange={applyPreset}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sidechain' && <SidechainSheet effect={effect} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { flexDirection: 'row', gap: CELL_GAP }, tile: { flex: 1 } });
