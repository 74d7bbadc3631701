// Beat's Pads view: the selected kit, played with the fingers.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import { useAppNavigation } from '../../navigation/routes';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import type { BeatViewProps } from '../beat/BeatSelector';
import { useLayout } from '../controls/useLayout';
import { StudioScreen } from '../studio/StudioScreen';
import { useNoteRecording } from '../studio/useNoteRecording';
import { useSelectStripOnFocus } from '../studio/useSelectStripOnFocus';
import { describeKit, KitSheet } from './KitSheet';
import { PadGrid } from './PadGrid';
import { PadOptionsSheet } from './PadOptionsSheet';
import { PadTools } from './PadTools';
import { PlayOptionsSheet } from './PlayOptionsSheet';
import { useSelectedKit } from './useSelectedKit';

export function PadsView({ selector, menuItems }: BeatViewProps): ReactElement {
  const { performance } = useRuntime();
  const navigation = useAppNavigation();
  const { isLandscape, margin } = useLayout();
  const kit = useSelectedKit();
  const record = useNoteRecording();
  useSelectStripOnFocus(useSelection(({ padId }) => padId));
  const isErasing = useStore(performance.store, (state) => state.isErasing);
  const [optionsPadId, setOptionsPadId] = useState<string>();
  const [openSheet, setOpenSheet] = useState<'kits' | 'playOptions'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const showPlayOptions = (): void => setOpenSheet('playOptions');
  const optionsPad = findById(kit.pads, optionsPadId);

  return (
    <StudioScreen
      title={kit.name}
      status={isErasing ? 'Play, and hold a pad to erase' : describeKit(kit)}
      onTitlePress={() => setOpenSheet('kits')}
      actions={[{ icon: 'library', label: 'Library', onPress: () => navigation.navigate('Library') }]}
      menuItems={[...menuItems, { icon: 'repeat', label: 'Repeat and velocity', onPress: showPlayOptions }]}
      selector={selector}
      record={record}
    >
      <View style={[styles.body, isLandscape && styles.sideBySide, { paddingHorizontal: margin }]}>
        <PadTools kit={kit} onShowOptions={setOptionsPadId} onShowPlayOptions={showPlayOptions} />
        <View style={isLandscape ? styles.wideGrid : styles.grid}>
          <PadGrid kit={kit} onShowOptions={setOptionsPadId} />
        </View>
      </View>
      {optionsPad && (
        <PadOptionsSheet kitName={kit.name} pad={optionsPad} onClose={() => setOptionsPadId(undefined)} />
      )}
      {openSheet === 'kits' && <KitSheet kit={kit} onClose={closeSheet} />}
      {openSheet === 'playOptions' && <PlayOptionsSheet onClose={closeSheet} />}
    </StudioScreen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  sideBySide: { flexDirection: 'row-reverse' },
  grid: { flex: 1 },
  wideGrid: { flex: 1.5 },
});
