// The sixteen pattern slots. A tap selects one and, during playback, queues it.
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { TICKS_PER_QUARTER } from '../../core/ticks';
import { PATTERN_COUNT } from '../../project/limits';
import { getPattern, getPatternTicks, isPatternEmpty } from '../../project/lookups';
import { getThumbnailVoices, type ThumbnailVoices } from '../../project/summary';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { EDGE_FADE_WIDTH, RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { EdgeFade } from '../controls/EdgeFade';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { usePlayhead } from '../studio/Playhead';
import { useDerivedProjectData } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';

const SLOTS = Array.from({ length: PATTERN_COUNT }, (_, index) => index + 1);
const SLOT_SIZE = TOUCH_TARGET;
const SLOT_GAP = 3;
const PREVIEW_INSET = 6;
const DASH_LENGTH = 4;
/** Three rows of six fit beside the overview in landscape. */
const GRID_COLUMN_COUNT = 6;
export const PATTERN_GRID_WIDTH = GRID_COLUMN_COUNT * (SLOT_SIZE + SLOT_GAP) - SLOT_GAP;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

function buildPreviewPath({ kick, snare, hat }: ThumbnailVoices): string {
  const pitch = (SLOT_SIZE - 2 * PREVIEW_INSET) / kick.length;
  return [hat, snare, kick]
    .flatMap((voice, row) =>
      voice.map((velocity, index) =>
        velocity > 0 ? `M${PREVIEW_INSET + (index + 0.5) * pitch} ${23 + row * 5}v3.5` : '',
      ),
    )
    .join('');
}

function ProgressLine({ lengthTicks }: Readonly<{ lengthTicks: number }>): ReactElement {
  const playhead = usePlayhead();
  const progress = useAnimatedStyle(() => ({ transform: [{ scaleX: (playhead.get() ?? 0) / lengthTicks }] }));
  return <Animated.View style={[useStyles().progress, progress]} />;
}

function QueuedOutline(): ReactElement {
  const styles = useStyles();
  const { text } = useColors();
  const playhead = usePlayhead(!useReducedMotion());
  const beat = useDerivedValue(() => Math.floor((playhead.get() ?? 0) / TICKS_PER_QUARTER));
  const dashProps = useAnimatedProps(() => ({ strokeDashoffset: (beat.get() % 2) * DASH_LENGTH }));
  return (
    <>
      <Svg width={SLOT_SIZE} height={SLOT_SIZE} style={styles.layer} aria-hidden>
        <AnimatedRect
          animatedProps={dashProps}
          x={0.75}
          y={0.75}
          width={SLOT_SIZE - 1.5}
          height={SLOT_SIZE - 1.5}
          fill="none"
          stroke={text}
          strokeWidth={1.5}
          strokeDasharray={[DASH_LENGTH, DASH_LENGTH - 1]}
        />
      </Svg>
      <View style={styles.playMark}>
        <Icon name="play" size={13} />
      </View>
    </>
  );
}

type SlotProps = Readonly<{ slot: number; onShowActions: (slot: number) => void }>;

const PatternSlot = memo(function PatternSlot({ slot, onShowActions }: SlotProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { session } = useRuntime();
  const { id, lengthTicks, previewPath } = useDerivedProjectData((project) => {
    const pattern = getPattern(project, slot);
    const path = isPatternEmpty(pattern) ? undefined : buildPreviewPath(getThumbnailVoices(project, pattern));
    return { id: pattern.id, lengthTicks: getPatternTicks(pattern), previewPath: path };
  });
  const isSelected = useSelection((selection) => selection.patternSlot === slot);
  const isQueued = usePlayback((state) => state.queuedPatternId === id);
  const isPlaying = usePlayback(
    (state) => state.phase !== 'stopped' && state.mode === 'pattern' && state.playingPatternId === id,
  );
  const isInverted = isPlaying || (isSelected && !isQueued);
  const restingColor = isQueued ? 'text' : 'textSecondary';
  const color = isInverted ? 'background' : restingColor;
  const states = [previewPath === undefined && 'empty', isPlaying && 'playing', isQueued && 'queued'].filter(
    Boolean,
  );

  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={[`Pattern ${slot}`, ...states].join(', ')}
      aria-checked={isSelected}
      pressedColor={isInverted ? 'textSecondary' : 'surfaceRaised'}
      onPress={() => session.select({ patternSlot: slot })}
      longPress={{ label: 'Copy, paste or clear', onPress: () => onShowActions(slot) }}
      style={[styles.slot, previewPath !== undefined && styles.filled, isInverted && styles.inverted]}
    >
      {previewPath === undefined && !isInverted && !isQueued && (
        <View style={[styles.layer, styles.outline]} />
      )}
      <Text variant="smallValue" weight="bold" color={color} allowFontScaling={false} style={styles.number}>
        {slot}
      </Text>
      <Svg width={SLOT_SIZE} height={SLOT_SIZE} style={styles.layer} aria-hidden>
        <Path d={previewPath ?? ''} stroke={colors[color]} strokeWidth={1.4} />
      </Svg>
      {isPlaying && <ProgressLine lengthTicks={lengthTicks} />}
      {isQueued && <QueuedOutline />}
    </Touchable>
  );
});

/** A scrolling row, or a grid in landscape. */
export function PatternSelector({ onShowActions }: Pick<SlotProps, 'onShowActions'>): ReactElement {
  const styles = useStyles();
  const { isLandscape, margin } = useLayout();
  const slots = SLOTS.map((slot) => <PatternSlot key={slot} slot={slot} onShowActions={onShowActions} />);
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel="Patterns" style={isLandscape && styles.column}>
      {isLandscape ? (
        <ScrollView contentContainerStyle={styles.grid}>{slots}</ScrollView>
      ) : (
        <>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.row, { paddingLeft: margin }]}
          >
            {slots}
          </ScrollView>
          <EdgeFade />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SLOT_GAP, paddingRight: EDGE_FADE_WIDTH },
  column: { flex: 1, width: PATTERN_GRID_WIDTH },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SLOT_GAP },
  slot: { width: SLOT_SIZE, height: SLOT_SIZE },
  filled: { backgroundColor: colors.surface },
  inverted: { backgroundColor: colors.text },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { borderWidth: RULE_WIDTH, borderColor: colors.divider },
  number: { marginLeft: PREVIEW_INSET, marginTop: SPACING.xs },
  playMark: { position: 'absolute', top: 5, right: 5 },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
    transformOrigin: 'left',
  },
}));
