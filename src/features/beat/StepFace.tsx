// The drawing of one step: its number, a fill as high as its velocity, and marks for its other settings.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { clampNumber } from '../../core/numbers';
import { formatPitch } from '../../core/pitches';
import type { Step } from '../../project/schema';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import { SPACING } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { formatNumber, formatParameterValue } from '../controls/parameterText';
import type { ReadableValue } from '../controls/ReadableValue';
import { Text } from '../controls/Text';
import { NUDGE, PITCH, PROBABILITY, VELOCITY } from './beatParameters';

/** The room that the number at the top, and the velocity at the bottom, each need. */
const CAPTION_HEIGHT = 18;

export function getStepFillHeight(velocity: number, cellHeight: number): number {
  'worklet';
  return Math.max(CAPTION_HEIGHT, (velocity / VELOCITY.maximum) * (cellHeight - CAPTION_HEIGHT));
}

/** Returns text such as "step 7, on, velocity 80, 2 repeats". */
export function describeStep({ index, on, velocity, repeat, pitch, nudge, probability }: Step): string {
  if (!on) return `step ${index + 1}, off`;
  const details = [
    repeat > 1 && `${repeat} repeats`,
    pitch !== 0 && `pitch ${formatParameterValue(PITCH, pitch)}`,
    nudge !== 0 && `nudge ${formatParameterValue(NUDGE, nudge)}`,
    probability < 1 && `chance ${formatParameterValue(PROBABILITY, probability)}`,
  ];
  return [`step ${index + 1}, on, velocity ${velocity}`, ...details.filter(Boolean)].join(', ');
}

/** Returns the note that the step plays on an instrument, such as "A2". */
export function formatStepNote({ pitch }: Step): string {
  return formatPitch(ROOT_PITCH + pitch);
}

type CornerMarkProps = Readonly<{ step: Step; showsPitch: boolean }>;

function CornerMark({
  step: { pitch, nudge, probability },
  showsPitch,
}: CornerMarkProps): ReactElement | null {
  const styles = useStyles();
  if (showsPitch && pitch !== 0)
    return (
      <Text variant="scale" allowFontScaling={false}>
        {formatNumber(pitch, 0, true)}
      </Text>
    );
  if (nudge !== 0)
    return (
      <View style={nudge < 0 && styles.mirrored}>
        <Icon name="nudge" size={14} />
      </View>
    );
  return probability < 1 ? <Icon name="generate" size={13} /> : null;
}

type StepFaceProps = Readonly<{
  step: Step;
  height: number;
  isBeatStart?: boolean;
  /** A step that is on then shows its note's name in place of its number. */
  hasNoteName?: boolean;
  playingStep: ReadableValue<number>;
}>;

export function StepFace({
  step,
  height,
  isBeatStart,
  hasNoteName,
  playingStep,
}: StepFaceProps): ReactElement {
  const styles = useStyles();
  const { index, on, velocity, repeat } = step;
  const fillHeight = getStepFillHeight(velocity, height);
  const isPlaying = useDerivedValue(() => playingStep.get() === index);
  const liveStyle = useAnimatedStyle(() => ({
    opacity: isPlaying.get() ? 1 : withTiming(0, TIMINGS.release),
  }));
  return (
    <View style={[styles.face, on && styles.activeFace, { height }]}>
      <View style={styles.caption}>
        <Text
          variant="scale"
          weight={isBeatStart ? 'bold' : undefined}
          color={on || isBeatStart ? 'text' : 'textSecondary'}
          allowFontScaling={false}
        >
          {on && hasNoteName ? formatStepNote(step) : index + 1}
        </Text>
        {on && <CornerMark step={step} showsPitch={!hasNoteName} />}
      </View>
      {on && (
        <View style={[styles.fill, { height: fillHeight }]}>
          <Animated.View style={[styles.live, liveStyle]} />
          <View
            style={[styles.notches, { height: clampNumber(fillHeight - CAPTION_HEIGHT, 3, CAPTION_HEIGHT) }]}
          >
            {Array.from({ length: repeat - 1 }, (_, notch) => (
              <View key={notch} style={styles.notch} />
            ))}
          </View>
          <Text
            variant="scale"
            weight="bold"
            color="background"
            allowFontScaling={false}
            style={styles.velocity}
          >
            {velocity}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { justifyContent: 'space-between', backgroundColor: colors.surfaceRaised, pointerEvents: 'none' },
  activeFace: { backgroundColor: colors.border },
  caption: {
    height: CAPTION_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingLeft: 5,
    paddingRight: 3,
    paddingBottom: 1,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
  fill: { backgroundColor: colors.text },
  live: { position: 'absolute', inset: 0, backgroundColor: colors.accent },
  notches: { flexDirection: 'row', justifyContent: 'space-evenly' },
  notch: { width: 2, backgroundColor: colors.border },
  velocity: { position: 'absolute', left: 5, bottom: SPACING.xxs },
}));
