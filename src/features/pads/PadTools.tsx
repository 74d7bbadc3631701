// The selected pad's bar and the tool buttons that stand above or beside the pads.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { findById } from '../../core/arrays';
import { TICKS_BY_NOTE_RATE } from '../../core/ticks';
import { useAppNavigation } from '../../navigation/routes';
import { getSourceName } from '../../project/lookups';
import type { Kit } from '../../project/schema';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { SourceWaveform } from '../beat/SourceWaveform';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useIsResampling } from '../studio/useIsResampling';
import { useOpenProject } from '../studio/useOpenProject';
import { EffectsSheet } from './EffectsSheet';
import { PadRecordSheet } from './PadRecordSheet';
import { RESAMPLE_BUTTON_WIDTH, ResampleButton } from './ResampleButton';

const BAR_HEIGHT = 56;
const COMPACT_BAR_HEIGHT = 46;

/** Repeat and Erase end when the pads leave the screen, since they would also change how Keys plays. */
function PlayModeButtons({ onShowPlayOptions }: Readonly<{ onShowPlayOptions: () => void }>): ReactElement {
  const { performance, settings } = useRuntime();
  const isRepeating = useStore(performance.store, (state) => state.noteRepeatTicks > 0);
  const isErasing = useStore(performance.store, (state) => state.isErasing);
  const rate = useStore(settings.store, (values) => values.noteRepeatRate);
  useFocusEffect(
    useCallback(
      () => () => {
        performance.setNoteRepeat(0);
        performance.setErasing(false);
      },
      [performance],
    ),
  );
  return (
    <>
      <ToolButton
        label="Repeat"
        caption={isRepeating ? rate : 'Repeat'}
        icon="repeat"
        isLatched={isRepeating}
        onPress={() => performance.setNoteRepeat(isRepeating ? 0 : TICKS_BY_NOTE_RATE[rate])}
        longPress={{ label: 'Set the rate', onPress: onShowPlayOptions }}
      />
      <ToolButton
        label="Erase"
        icon="delete"
        isLatched={isErasing}
        onPress={() => performance.setErasing(!isErasing)}
      />
    </>
  );
}

type PadToolsProps = Readonly<{
  kit: Kit;
  onShowOptions: (padId: string) => void;
  onShowPlayOptions: () => void;
}>;

export function PadTools({ kit, onShowOptions, onShowPlayOptions }: PadToolsProps): ReactElement | null {
  const styles = useStyles();
  const { isLandscape, isCompactHeight } = useLayout();
  const navigation = useAppNavigation();
  const padId = useSelection((selection) => selection.padId) ?? '';
  const name = useOpenProject((project) => getSourceName(project, padId));
  const isResampling = useIsResampling();
  const [openSheet, setOpenSheet] = useState<'record' | 'recordNew' | 'padEffects' | 'kitEffects'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const pad = findById(kit.pads, padId);
  if (!pad) return null;
  const isEmpty = pad.sampleId === undefined;
  const padLabel = `Pad ${pad.index + 1}`;
  const rowStyle = isLandscape ? styles.fill : !isCompactHeight && styles.tallRow;

  const captureButtons = (
    <>
      <ToolButton
        label="Record into a pad"
        caption="Record"
        icon="microphone"
        isDisabled={isResampling}
        onPress={() => setOpenSheet(isEmpty ? 'record' : 'recordNew')}
        style={isLandscape && styles.besideResample}
      />
      <ResampleButton />
    </>
  );
  const effectButtons = (
    <>
      <ToolButton
        label="Pad effects"
        caption="Pad FX"
        icon="effects"
        isDisabled={isEmpty}
        onPress={() => setOpenSheet('padEffects')}
      />
      <ToolButton
        label="Kit effects"
        caption="Kit FX"
        icon="mix"
        onPress={() => setOpenSheet('kitEffects')}
      />
    </>
  );
  const modeButtons = <PlayModeButtons onShowPlayOptions={onShowPlayOptions} />;

  return (
    <View style={[styles.tools, isLandscape && styles.fill]}>
      <Touchable
        accessibilityLabel={`Options for ${padLabel.toLowerCase()}`}
        onPress={() => onShowOptions(pad.id)}
        style={[styles.bar, { height: isCompactHeight && !isLandscape ? COMPACT_BAR_HEIGHT : BAR_HEIGHT }]}
      >
        <View style={styles.name}>
          <Text variant="label" color="textSecondary">
            {padLabel}
          </Text>
          <Text variant="smallName" numberOfLines={1} ellipsizeMode="middle">
            {isEmpty ? 'Empty' : name}
          </Text>
        </View>
        <SourceWaveform sourceId={pad.id} color="text" style={styles.waveform} />
        <View style={styles.edit}>
          <Icon name={isEmpty ? 'add' : 'edit'} />
          <Text variant="button" color="textSecondary">
            {isEmpty ? 'Fill' : 'Edit'}
          </Text>
        </View>
      </Touchable>
      {isLandscape ? (
        <>
          <ToolRow style={rowStyle}>{captureButtons}</ToolRow>
          <ToolRow style={rowStyle}>{modeButtons}</ToolRow>
          <ToolRow style={rowStyle}>
            {effectButtons}
            <ToolButton label="Library" icon="library" onPress={() => navigation.navigate('Library')} />
          </ToolRow>
        </>
      ) : (
        <ToolRow style={rowStyle}>
          {captureButtons}
          {modeButtons}
          {effectButtons}
        </ToolRow>
      )}
      {openSheet === 'record' && <PadRecordSheet pad={pad} onClose={closeSheet} />}
      {openSheet === 'recordNew' && <PadRecordSheet onClose={closeSheet} />}
      {openSheet === 'padEffects' && (
        <EffectsSheet
          ownerId={pad.id}
          overline="Pad effects"
          title={name}
          status={`Only on ${padLabel}`}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'kitEffects' && (
        <EffectsSheet
          ownerId={kit.busId}
          overline="Kit effects"
          title={kit.name}
          status="On every pad of this kit"
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tools: { gap: CELL_GAP },
  fill: { flex: 1 },
  besideResample: { flexBasis: RESAMPLE_BUTTON_WIDTH },
  tallRow: { height: 52 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surface,
  },
  name: { width: 92 },
  waveform: { flex: 1, alignSelf: 'stretch', marginVertical: SPACING.sm },
  edit: { alignItems: 'center', gap: SPACING.xxs },
}));
