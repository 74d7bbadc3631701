// The drawing of one step: its number, a fill as high as its velocity, and marks for its other settings.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { clampNumber } from '../../core/numbers';
import { formatPitch } from '../../core/pitches';
import type { Step } from '../../project/schema';
import { ROOT_PITCH } from '../../sequencer/trackEvents';
import type { ColorName } from '../../theme/colors';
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

function TimingMark({ step, color }: Readonly<{ step: Step; color: ColorName }>): ReactElement | null {
  const styles = useStyles();
  if (step.nudge !== 0)
    return (
      <View style={step.nudge < 0 && styles.mirrored}>
        <Icon name="nudge" size={14} color={color} />
      </View>
    );
  return step.probability < 1 ? <Icon name="generate" size={13} color={color} /> : null;
}

type StepFaceProps = Readonly<{
  step: Step;
  height: number;
  isBeatStart?: boolean;
  /** Shows the pitch as a note's name, not as semitones. */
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
  const { index, on, velocity, repeat, pitch } = step;
  const hasPitchText = hasNoteName || pitch !== 0;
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
          {index + 1}
        </Text>
        {on && hasPitchText && (
          <Text variant="scale" allowFontScaling={false}>
            {hasNoteName ? formatStepNote(step) : formatNumber(pitch, 0, true)}
          </Text>
        )}
        {on && !hasPitchText && <TimingMark step={step} color="text" />}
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
          {hasPitchText && (
            <View style={styles.lowerMark}>
              <TimingMark step={step} color="background" />
            </View>
          )}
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
  lowerMark: { position: 'absolute', right: SPACING.xxs, bottom: SPACING.xxs },
  velocity: { position: 'absolute', left: 5, bottom: SPACING.xxs },
}));
