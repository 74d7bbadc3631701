// The editor of one effect, with the TransportBar so that its changes can be heard and recorded.
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAutomationRecording } from '../features/automation/useAutomationRecording';
import { Screen } from '../features/controls/Screen';
import { ScreenHeader } from '../features/controls/ScreenHeader';
import { INSTRUMENT_TEXT_SCALE, TextScaleContext } from '../features/controls/Text';
import { useLayout } from '../features/controls/useLayout';
import { EffectActionsSheet } from '../features/effects/EffectActionsSheet';
import { EffectEditor } from '../features/effects/EffectEditor';
import { useEffectPosition } from '../features/effects/useEffectPosition';
import { ProjectGate } from '../features/studio/ProjectGate';
import { ProjectSettingsSheet } from '../features/studio/ProjectSettingsSheet';
import { TransportBar } from '../features/studio/TransportBar';
import { EQ_BAND_COUNT } from '../mixer/effects/equalizer';
import { getEffectName } from '../mixer/parameterGroups';
import {
  useAppNavigation,
  useCoveredTabIndex,
  useShowTab,
  type StackScreenProps,
} from '../navigation/routes';
import { TabBar } from '../navigation/TabBar';
import { setEffectBypass } from '../project/edits/effects';
import { useRuntime } from '../runtime/RuntimeContext';
import { SPACING } from '../theme/metrics';

function EffectPage({ effectId }: Readonly<{ effectId: string }>): ReactElement | null {
  const { session } = useRuntime();
  const navigation = useAppNavigation();
  const showTab = useShowTab();
  const tabIndex = useCoveredTabIndex();
  const { isLandscape, isCompactHeight } = useLayout();
  // On a low screen the graph needs the tab bar's room.
  const hasTabBar = !isCompactHeight && !isLandscape;
  const record = useAutomationRecording();
  const position = useEffectPosition(effectId);
  const [openSheet, setOpenSheet] = useState<'actions' | 'settings'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const isRemoved = position === undefined;

  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  if (!position) return null;
  const { effect, ownerId, overline } = position;
  const stateText = effect.bypass ? 'Bypassed' : 'On';
  const status = effect.type === 'eq' ? `${EQ_BAND_COUNT} bands · ${stateText}` : stateText;
  const transportBar = <TransportBar record={record} onTempoPress={() => setOpenSheet('settings')} />;
  return (
    <Screen isTab={hasTabBar}>
      <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <ScreenHeader
              overline={overline}
              title={getEffectName(effect)}
              status={record.isArmed ? record.armedStatus : status}
              onBack={navigation.goBack}
              actions={[
                {
                  icon: 'power',
                  label: effect.bypass ? 'Turn on' : 'Bypass',
                  onPress: () =>
                    session.applyEdit((project) => setEffectBypass(project, effectId, !effect.bypass)),
                },
                { icon: 'more', label: 'Move or remove', onPress: () => setOpenSheet('actions') },
              ]}
            />
          </View>
          {isLandscape && transportBar}
        </View>
        <EffectEditor effect={effect} ownerId={ownerId} />
        {!isLandscape && transportBar}
      </TextScaleContext>
      {hasTabBar && <TabBar selectedIndex={tabIndex} onSelect={showTab} />}
      {openSheet === 'actions' && <EffectActionsSheet effectId={effectId} onClose={closeSheet} />}
      {openSheet === 'settings' && <ProjectSettingsSheet onClose={closeSheet} />}
    </Screen>
  );
}

export function EffectScreen({ route }: StackScreenProps<'Effect'>): ReactElement {
  return (
    <ProjectGate title="Effect" purpose="edit its effects">
      <EffectPage key={route.params.effectId} effectId={route.params.effectId} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.xs },
  heading: { flex: 1 },
});
