// Play and record, position, tempo, metronome, pattern or song, and undo.
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { setTempo } from '../../project/edits/settings';
import { useRuntime, useSession } from '../../runtime/RuntimeContext';
import { CELL_GAP, SPACING, TOUCH_TARGET, TRANSPORT_BAR_HEIGHT } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { formatNumber } from '../controls/parameterText';
import { SharedText } from '../controls/SharedText';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useParameterControl } from '../controls/useParameterControl';
import { TEMPO } from '../tempo/tempo';
import { TransportPosition } from './TransportPosition';
import { useEditHandlers } from './useEditHandlers';
import { useOpenProject } from './useOpenProject';
import { usePlayback } from './usePlayback';

/** Four points of drag for each BPM. */
const TEMPO_DRAG_TRAVEL = 4 * (TEMPO.maximum - TEMPO.minimum);
const LONGEST_WHOLE_TEMPO = 3;

/** What the record button does on a screen. `label` names its target, such as "Record pad hits". */
export type RecordAction = Readonly<{
  label: string;
  isArmed: boolean;
  onPress: () => void;
  /** Replaces the header's status while armed. */
  armedStatus?: string;
  /** Opened from the header's menu. */
  OptionsSheet?: ComponentType<Readonly<{ onClose: () => void }>>;
}>;

function PlayButton(): ReactElement {
  const styles = useStyles();
  const { playback } = useRuntime();
  const isRunning = usePlayback((state) => state.phase !== 'stopped');
  return (
    <Touchable
      accessibilityLabel={isRunning ? 'Stop' : 'Play'}
      pressedColor="textSecondary"
      onPress={playback.togglePlayback}
      style={[styles.button, styles.play]}
    >
      <Icon name={isRunning ? 'stop' : 'play'} size={22} color="background" />
    </Touchable>
  );
}

function RecordButton({ label, isArmed, onPress }: RecordAction): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      aria-checked={isArmed}
      pressedColor="surfaceActive"
      onPress={onPress}
      style={[styles.button, isArmed ? styles.armed : styles.record]}
    >
      <Icon name="record" size={22} color={isArmed ? 'onAccent' : 'accent'} />
    </Touchable>
  );
}

function TempoControl({ onTap }: Readonly<{ onTap: () => void }>): ReactElement {
  const styles = useStyles();
  const tempo = useOpenProject((project) => project.tempo);
  const getEditHandlers = useEditHandlers();
  const { gesture, heardValue, isHeld, viewProps } = useParameterControl(
    { definition: TEMPO, value: tempo, ...getEditHandlers(setTempo) },
    { direction: 'vertical', travel: TEMPO_DRAG_TRAVEL, onTap },
  );
  const text = useDerivedValue(() => formatNumber(heardValue.get(), 2));
  const pressStyle = useAnimatedStyle(() => ({ opacity: isHeld.get() ? 1 : 0 }));
  return (
    <GestureDetector gesture={gesture}>
      <View {...viewProps} style={[styles.button, styles.tempo]}>
        <Animated.View style={[styles.pressFill, pressStyle]} />
        <SharedText
          text={text}
          variant={String(tempo).length > LONGEST_WHOLE_TEMPO ? 'smallValue' : 'largeValue'}
          align="center"
        />
        <Text variant="button" color="textSecondary">
          BPM
        </Text>
      </View>
    </GestureDetector>
  );
}

function MetronomeButton(): ReactElement {
  const styles = useStyles();
  const { playback } = useRuntime();
  const isOn = usePlayback((state) => state.isMetronomeOn);
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel="Metronome"
      aria-checked={isOn}
      onPress={() => playback.setMetronome(!isOn)}
      style={[styles.button, isOn && styles.latched]}
    >
      <Icon name="metronome" color={isOn ? 'text' : 'textSecondary'} />
    </Touchable>
  );
}

function ModeButton({ hasLabel }: Readonly<{ hasLabel: boolean }>): ReactElement {
  const styles = useStyles();
  const { playback } = useRuntime();
  const isSong = usePlayback((state) => state.mode === 'song');
  const label = isSong ? 'Song' : 'Pattern';
  return (
    <Touchable
      accessibilityLabel={`${label} mode`}
      accessibilityHint={isSong ? 'Switches to playing the pattern' : 'Switches to playing the song'}
      onPress={() => playback.setMode(isSong ? 'pattern' : 'song')}
      style={[styles.button, hasLabel && styles.labelledMode]}
    >
      <Icon name={isSong ? 'song' : 'loop'} size={hasLabel ? 18 : 20} />
      {hasLabel && (
        <Text variant="button" color="textSecondary" maxFontSizeMultiplier={1}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

function UndoButton(): ReactElement {
  const styles = useStyles();
  const { session } = useRuntime();
  const canUndo = useSession((state) => state.canUndo);
  const canRedo = useSession((state) => state.canRedo);
  return (
    <Touchable
      accessibilityLabel="Undo"
      isDisabled={!canUndo && !canRedo}
      onPress={session.undo}
      longPress={{ label: 'Redo', onPress: session.redo }}
      style={styles.button}
    >
      <Icon name="undo" color={canUndo ? 'text' : 'textDisabled'} />
    </Touchable>
  );
}

type TransportBarProps = Readonly<{ record?: RecordAction; onTempoPress: () => void }>;

export function TransportBar({ record, onTempoPress }: TransportBarProps): ReactElement {
  const styles = useStyles();
  const { margin, isCompactWidth, isLandscape, isSmallLandscape } = useLayout();
  const { right } = useSafeAreaInsets();
  // In landscape the bar's fill runs under the notch, to the edge of the screen.
  const padding = isLandscape
    ? { paddingLeft: SPACING.sm, paddingRight: right + SPACING.xs, marginRight: -right }
    : { paddingLeft: margin };
  return (
    <View style={[styles.bar, padding]}>
      <View style={styles.mainButtons}>
        <PlayButton />
        {record && <RecordButton {...record} />}
      </View>
      <TransportPosition />
      {/* The title needs this room, and Project settings has the tempo too. */}
      {!isSmallLandscape && <TempoControl onTap={onTempoPress} />}
      <MetronomeButton />
      <ModeButton hasLabel={!isCompactWidth && !isLandscape} />
      <UndoButton />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    height: TRANSPORT_BAR_HEIGHT,
    paddingRight: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: colors.surface,
  },
  mainButtons: { flexDirection: 'row', gap: CELL_GAP },
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  play: { width: 52, backgroundColor: colors.text },
  record: { backgroundColor: colors.surfaceRaised },
  armed: { backgroundColor: colors.accent },
  tempo: { width: 48 },
  pressFill: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceRaised },
  latched: { backgroundColor: colors.surfaceActive },
  labelledMode: { width: 54, gap: SPACING.xxs },
}));
