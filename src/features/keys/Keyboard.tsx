// The on-screen keyboard. It takes several fingers, sounds on touch-down and causes no React commit.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';
import {
  formatPitch,
  isBlackKey,
  listScalePitchClasses,
  SEMITONES_PER_OCTAVE,
  snapPitchToScale,
} from '../../core/pitches';
import { DEFAULT_VELOCITY } from '../../project/defaults';
import { useRuntime } from '../../runtime/RuntimeContext';
import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { Text } from '../controls/Text';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { GestureExclusionArea } from '../studio/GestureExclusionArea';
import { useDerivedProjectData } from '../studio/useOpenProject';
import { createHeldKeys } from './heldKeys';
import { findKeyPress, listKeyFrames, type KeyFrame, type KeyPress } from './keyboardLayout';
import { useSoundingPitches } from './useSoundingPitches';

/** How long a screen reader's activation holds a key. */
const ACTIVATION_MS = 400;

type Touches = GestureTouchEvent['changedTouches'];

type KeyProps = Readonly<{
  frame: KeyFrame;
  isOutsideScale: boolean;
  heldPitches: ReadableValue<readonly number[]>;
  soundingPitches: ReadableValue<readonly number[]>;
  onActivate: () => void;
}>;

function Key({ frame, isOutsideScale, heldPitches, soundingPitches, onActivate }: KeyProps): ReactElement {
  const styles = useStyles();
  const { accent, heldKey, blackKey, whiteKey } = useColors();
  const { pitch, left, width, height } = frame;
  const isBlack = isBlackKey(pitch);
  const isLabelled = pitch % SEMITONES_PER_OCTAVE === 0;
  const restingColor = isBlack ? blackKey : whiteKey;
  const fill = useAnimatedStyle(() => {
    const silentColor = heldPitches.get().includes(pitch) ? heldKey : restingColor;
    return { backgroundColor: soundingPitches.get().includes(pitch) ? accent : silentColor };
  });
  const soundingLabel = useAnimatedStyle(() => ({ opacity: soundingPitches.get().includes(pitch) ? 1 : 0 }));
  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={formatPitch(pitch)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      style={[
        styles.key,
        isBlack && styles.blackKey,
        { left: `${100 * left}%`, width: `${100 * width}%`, height: `${100 * height}%` },
      ]}
    >
      <Animated.View style={[styles.face, fill]}>
        {isBlack && <View style={styles.lip} />}
        {isLabelled && (
          <>
            <Text variant="label" weight="bold" style={[styles.name, styles.silentName]}>
              {formatPitch(pitch)}
            </Text>
            <Animated.View aria-hidden style={[styles.soundingLabel, soundingLabel]}>
              <Text variant="label" weight="bold" color="onAccent" style={styles.name}>
                {formatPitch(pitch)}
              </Text>
            </Animated.View>
          </>
        )}
        {isOutsideScale && <View style={styles.dimmed} />}
      </Animated.View>
    </View>
  );
}

type KeyboardProps = Readonly<{ sourceId: string; lowestPitch: number; octaveCount: number; height: number }>;

export function Keyboard({ sourceId, lowestPitch, octaveCount, height }: KeyboardProps): ReactElement {
  const { performance, settings } = useRuntime();
  const isFocused = useIsFocused();
  const [{ width }, handleLayout] = useMeasuredSize();
  const isScaleLocked = useStore(settings.store, (values) => values.isScaleLocked);
  const pitchClasses = useDerivedProjectData(({ key, scale }) =>
    listScalePitchClasses(key, isScaleLocked ? scale : 'chromatic'),
  );
  const soundingPitches = useSoundingPitches(sourceId);
  const heldPitches = useSharedValue<readonly number[]>([]);
  const heldKeys = useMemo(
    () => createHeldKeys(performance, (pitches) => heldPitches.set(pitches)),
    [performance, heldPitches],
  );
  const keys = listKeyFrames(lowestPitch, octaveCount);
  const { releaseAllKeys } = heldKeys;

  useEffect(() => releaseAllKeys, [releaseAllKeys, isFocused]);

  function pressKey(touchId: number, { pitch, velocity }: KeyPress): void {
    heldKeys.pressKey(touchId, { sourceId, pitch: snapPitchToScale(pitch, pitchClasses), velocity });
  }

  function activateKey(pitch: number): void {
    // No finger has a negative id.
    pressKey(-pitch, { pitch, velocity: DEFAULT_VELOCITY });
    setTimeout(() => heldKeys.releaseKey(-pitch), ACTIVATION_MS);
  }

  const followTouches = (touches: Touches): void => {
    for (const { id, x, y } of touches) {
      const press = findKeyPress(keys, x / width, y / height);
      if (press) pressKey(id, press);
    }
  };
  const releaseTouches = (touches: Touches): void => touches.forEach(({ id }) => heldKeys.releaseKey(id));

  // The gesture never activates, since an active one would keep other fingers from the buttons.
  const gesture = usePanGesture({
    testID: 'keyboard',
    manualActivation: true,
    onTouchesDown: ({ changedTouches }) => scheduleOnRN(followTouches, changedTouches),
    onTouchesMove: ({ changedTouches }) => scheduleOnRN(followTouches, changedTouches),
    onTouchesUp: ({ changedTouches }) => scheduleOnRN(releaseTouches, changedTouches),
    onTouchesCancel: ({ changedTouches }) => scheduleOnRN(releaseTouches, changedTouches),
    onFinalize: () => scheduleOnRN(releaseAllKeys),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="keyboard" collapsable={false} onLayout={handleLayout} style={{ height }}>
        <GestureExclusionArea />
        {keys.map((frame) => (
          <Key
            key={frame.pitch - lowestPitch}
            frame={frame}
            isOutsideScale={!pitchClasses.includes(frame.pitch % SEMITONES_PER_OCTAVE)}
            heldPitches={heldPitches}
            soundingPitches={soundingPitches}
            onActivate={() => activateKey(frame.pitch)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

// Keys have the same colours in both themes, so their labels do too.
const useStyles = createThemedStyles((colors) => ({
  key: {
    position: 'absolute',
    paddingVertical: RULE_WIDTH,
    paddingHorizontal: RULE_WIDTH / 2,
    backgroundColor: colors.border,
  },
  blackKey: {
    paddingHorizontal: SPACING.xxs,
    paddingBottom: SPACING.xxs,
    backgroundColor: DARK_COLORS.background,
  },
  face: { flex: 1, justifyContent: 'flex-end' },
  lip: { height: SPACING.sm, backgroundColor: DARK_COLORS.text, opacity: 0.12 },
  name: { marginBottom: SPACING.sm, textAlign: 'center' },
  silentName: { color: LIGHT_COLORS.text },
  soundingLabel: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.accent },
  dimmed: { position: 'absolute', inset: 0, backgroundColor: colors.textDisabled, opacity: 0.55 },
}));
