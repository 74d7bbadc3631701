// The 4 x 4 pads. They take several fingers, sound on touch-down and light up without a React commit.
import { useIsFocused } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Kit, PadSlot } from '../../project/schema';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { TIMINGS } from '../../theme/motion';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { GestureExclusionArea } from '../studio/GestureExclusionArea';
import { useOpenProject } from '../studio/useOpenProject';
import { OptionsHint } from './OptionsHint';
import { describePad, PadFace } from './PadFace';
import { findPadPress, PAD_ROWS } from './padLayout';
import { createPadTouches, type PadTouches } from './padTouches';

/** How long a screen reader's activation holds a pad. */
const ACTIVATION_MS = 300;
const PAD_ACTIONS = [{ name: 'activate' }, { name: 'longpress', label: 'Pad options' }];

type Touches = GestureTouchEvent['changedTouches'];
type PadProps = Readonly<{
  pad: PadSlot;
  touches: PadTouches;
  hasSlideHint: boolean;
  onShowOptions: (padId: string) => void;
}>;

const Pad = memo(function Pad({ pad, touches, hasSlideHint, onShowOptions }: PadProps): ReactElement {
  const { audioEngine } = useRuntime().ports;
  const isFocused = useIsFocused();
  const label = useOpenProject((project) => describePad(project, pad));
  const isSelected = useSelection(({ padId }) => padId === pad.id);
  const glow = useSharedValue(0);
  const glowStyle = useAnimatedStyle(() => ({ opacity: glow.get() }));

  useEffect(() => {
    glow.set(0);
    if (!isFocused) return;
    return audioEngine.subscribe((event) => {
      if (event.type === 'reset') glow.set(0);
      if (event.type !== 'notes') return;
      for (const { sourceId, velocity } of event.notes)
        if (sourceId === pad.id) glow.set(velocity > 0 ? 1 : withTiming(0, TIMINGS.release));
    });
  }, [audioEngine, isFocused, glow, pad.id]);

  function activatePad(): void {
    // No finger has a negative id.
    const touchId = -1 - pad.index;
    touches.pressPad(touchId, pad);
    setTimeout(() => touches.releasePad(touchId, true), ACTIVATION_MS);
  }

  return (
    <View
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={PAD_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'activate' ? activatePad() : onShowOptions(pad.id)
      }
      style={styles.pad}
    >
      <PadFace pad={pad} tone={isSelected ? 'selected' : 'resting'} />
      {pad.sampleId !== undefined && (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, glowStyle]}>
          <PadFace pad={pad} tone="sounding" />
        </Animated.View>
      )}
      {hasSlideHint && <OptionsHint />}
    </View>
  );
});

/** `onShowOptions` must keep its identity between renders. */
type PadGridProps = Readonly<{ kit: Kit; onShowOptions: (padId: string) => void }>;

export const PadGrid = memo(function PadGrid({ kit, onShowOptions }: PadGridProps): ReactElement {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  const [hintedPadId, setHintedPadId] = useState<string>();
  const touches = useMemo(
    () => createPadTouches(runtime, onShowOptions, setHintedPadId),
    [runtime, onShowOptions],
  );
  const { releaseAllPads } = touches;
  useEffect(() => releaseAllPads, [releaseAllPads, isFocused]);

  const pressPads = (changedTouches: Touches): void => {
    for (const { id, x, y } of changedTouches) {
      const { index, velocity } = findPadPress(x / width, y / height);
      const pad = kit.pads[index];
      if (pad) touches.pressPad(id, pad, velocity);
    }
  };
  const moveTouches = (changedTouches: Touches): void =>
    changedTouches.forEach((touch) => touches.moveTouch(touch.id, touch));
  const releasePads = (changedTouches: Touches, isLifted: boolean): void =>
    changedTouches.forEach(({ id }) => touches.releasePad(id, isLifted));
  // The gesture never activates, since an active one would keep other fingers from the buttons.
  const gesture = usePanGesture({
    testID: 'pads',
    manualActivation: true,
    onTouchesDown: ({ changedTouches }) => scheduleOnRN(pressPads, changedTouches),
    onTouchesMove: ({ changedTouches }) => {
      if (hintedPadId !== undefined) scheduleOnRN(moveTouches, changedTouches);
    },
    onTouchesUp: ({ changedTouches }) => scheduleOnRN(releasePads, changedTouches, true),
    onTouchesCancel: ({ changedTouches }) => scheduleOnRN(releasePads, changedTouches, false),
    onFinalize: () => scheduleOnRN(releaseAllPads),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View testID="pads" collapsable={false} onLayout={handleLayout} style={styles.grid}>
        <GestureExclusionArea />
        {PAD_ROWS.map((indexes) => (
          <View key={indexes[0]} style={styles.row}>
            {indexes.map((index) => {
              const pad = kit.pads[index];
              return (
                pad && (
                  <Pad
                    key={index}
                    pad={pad}
                    touches={touches}
                    hasSlideHint={pad.id === hintedPadId}
                    onShowOptions={onShowOptions}
                  />
                )
              );
            })}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1, gap: SPACING.xs },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
  // Touches then always target the pad, whose face is redrawn while a finger is down.
  pad: { flex: 1, pointerEvents: 'box-only' },
});
