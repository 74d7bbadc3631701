// The body of Keys: the sound's panel, the tool row and the keyboard, arranged for the screen's size.
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { formatPitch, SEMITONES_PER_OCTAVE } from '../../core/pitches';
import { isBassInstrument } from '../../instruments/presets/presetCatalog';
import { useAppNavigation } from '../../navigation/routes';
import { addTrack } from '../../project/edits/tracks';
import type { Instrument } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Text } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { ResampleButton } from '../pads/ResampleButton';
import { ArpeggiatorPanel } from './ArpeggiatorPanel';
import { ExpressionPanel } from './ExpressionPanel';
import { Keyboard } from './Keyboard';
import { MorphSlider } from './SoundGraphs';

const KEYBOARD_HEIGHT = 139;
const COMPACT_KEYBOARD_HEIGHT = 112;
const TALL_KEYBOARD_HEIGHT = 160;
const LOWEST_START_PITCH = 12;
const HIGHEST_START_PITCH = 96;
const BASS_START_PITCH = 36;

type OctaveShiftProps = Readonly<{ pitch: number; onChange: (pitch: number) => void }>;

function OctaveShift({ pitch, onChange }: OctaveShiftProps): ReactElement {
  return (
    <>
      <ToolButton
        label="Octave down"
        icon="back"
        isIconOnly
        isDisabled={pitch <= LOWEST_START_PITCH}
        onPress={() => onChange(pitch - SEMITONES_PER_OCTAVE)}
        style={styles.octaveButton}
      />
      <View accessible accessibilityLabel={`Lowest key ${formatPitch(pitch)}`} style={styles.octave}>
        <Text variant="value">{formatPitch(pitch)}</Text>
        <Text variant="button" color="textSecondary">
          Oct
        </Text>
      </View>
      <ToolButton
        label="Octave up"
        icon="next"
        isIconOnly
        isDisabled={pitch >= HIGHEST_START_PITCH}
        onPress={() => onChange(pitch + SEMITONES_PER_OCTAVE)}
        style={[styles.octaveButton, styles.lastOctaveButton]}
      />
    </>
  );
}

type PlayingSurfaceProps = Readonly<{
  sourceId: string;
  /** Undefined while the keyboard plays a pad. */
  instrument?: Instrument;
  /** The instrument switcher. Shown here in landscape, where the header has no room for it. */
  sourceRow: ReactNode;
  engineRow?: ReactNode;
  graphs: ReactNode;
  knobs: ReactNode;
}>;

export function PlayingSurface({
  sourceId,
  instrument,
  sourceRow,
  engineRow,
  graphs,
  knobs,
}: PlayingSurfaceProps): ReactElement {
  const { session } = useRuntime();
  const navigation = useAppNavigation();
  const { isLandscape, isCompactHeight, isTall, margin } = useLayout();
  const [panel, setPanel] = useState<'arpeggiator' | 'expression'>();
  const [chosenPitch, setChosenPitch] = useState<number>();
  const melodyPitch = isLandscape ? ROOT_PITCH - SEMITONES_PER_OCTAVE : ROOT_PITCH;
  const lowestPitch =
    chosenPitch ?? (instrument && isBassInstrument(instrument) ? BASS_START_PITCH : melodyPitch);
  const togglePanel = (name: typeof panel): void => setPanel(panel === name ? undefined : name);

  function showNotes(): void {
    const result = session.applyEdit((project) =>
      addTrack(project, session.selection.getState().patternSlot, sourceId),
    );
    if (!result.isApplied) return;
    session.select({ trackId: result.value });
    navigation.navigate('Tabs', { screen: 'Beat', params: { view: 'Notes' } });
  }

  const tools = (
    <ToolRow style={isLandscape && styles.landscapeTools}>
      <OctaveShift pitch={lowestPitch} onChange={setChosenPitch} />
      {instrument && (
        <ToolButton
          label="Arpeggiator settings"
          caption={instrument.arp.on ? 'Arp on' : 'Arp'}
          icon="repeat"
          isLatched={panel === 'arpeggiator'}
          onPress={() => togglePanel('arpeggiator')}
        />
      )}
      <ToolButton
        label="Expression"
        caption="Touch"
        icon="automation"
        isLatched={panel === 'expression'}
        onPress={() => togglePanel('expression')}
      />
      <ToolButton label="Edit notes" caption="Notes" icon="notes" onPress={showNotes} />
      <ResampleButton showsResultToast />
    </ToolRow>
  );
  const isHybrid = instrument?.engine === 'hybrid';
  const hasRoomAbovePanel = isTall || (!isCompactHeight && panel === 'expression' && !isHybrid);
  const hasGraphs = !isLandscape && (!panel || hasRoomAbovePanel);
  const hasEngineRow = !panel || !isCompactHeight;
  const hasMorphSlider = isHybrid && !hasGraphs && !isCompactHeight;
  const keyboardHeight = isTall ? TALL_KEYBOARD_HEIGHT : KEYBOARD_HEIGHT;
  const panelStyle = hasRoomAbovePanel ? styles.tallPanel : styles.fill;

  return (
    <View style={styles.surface}>
      <View style={[styles.row, { paddingHorizontal: margin }]}>
        <View style={styles.fill}>{isLandscape ? sourceRow : hasEngineRow && engineRow}</View>
        {isLandscape && tools}
      </View>
      <View style={[styles.panels, isLandscape && styles.row, { paddingHorizontal: margin }]}>
        {isLandscape && (
          <ScrollView style={styles.fill} contentContainerStyle={styles.soundColumn}>
            {engineRow}
            <View style={[styles.lowGraphs, isHybrid && styles.lowMorphGraph]}>{graphs}</View>
          </ScrollView>
        )}
        {hasGraphs && <View style={[styles.graphs, isTall && styles.tallGraphs]}>{graphs}</View>}
        {hasMorphSlider && <MorphSlider instrumentId={sourceId} />}
        {panel ? (
          <View style={[panelStyle, !isLandscape && { marginHorizontal: -margin }]}>
            <ScrollView contentContainerStyle={styles.panelContent}>
              {panel === 'expression' ? (
                <ExpressionPanel sourceId={sourceId} />
              ) : (
                instrument && <ArpeggiatorPanel instrument={instrument} />
              )}
            </ScrollView>
          </View>
        ) : (
          <View style={isLandscape && styles.landscapeKnobs}>{knobs}</View>
        )}
      </View>
      {!isLandscape && <View style={{ paddingHorizontal: margin }}>{tools}</View>}
      <Keyboard
        sourceId={sourceId}
        lowestPitch={lowestPitch}
        octaveCount={isLandscape ? 2 : 1}
        height={isCompactHeight ? COMPACT_KEYBOARD_HEIGHT : keyboardHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surface: { flex: 1, gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.lg },
  panels: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.xs },
  graphs: { flex: 1, minHeight: 72 },
  tallGraphs: { minHeight: 108 },
  soundColumn: { flexGrow: 1 },
  lowGraphs: { flex: 1, minHeight: 56 },
  lowMorphGraph: { minHeight: 2 * TOUCH_TARGET },
  landscapeTools: { flex: 1, minWidth: 330 },
  panelContent: { flexGrow: 1, justifyContent: 'center' },
  tallPanel: { flexShrink: 1 },
  landscapeKnobs: { flex: 1, justifyContent: 'center' },
  octave: { width: TOUCH_TARGET - SPACING.sm, alignItems: 'center', justifyContent: 'center' },
  octaveButton: { flexGrow: 0 },
  lastOctaveButton: { marginRight: SPACING.sm },
});
