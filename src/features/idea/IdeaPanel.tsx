// The detected events over the recording's waveform. A tap selects an event, and a long idea scrolls.
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber, getHighestPeak, wrapNumber } from '../../core/numbers';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import type { ReadableValue } from '../controls/ReadableValue';
import { SkiaPanel, useSkiaFont } from '../controls/SkiaPanel';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { buildWaveformPath } from '../controls/Waveform';
import { useOpenProject } from '../studio/useOpenProject';
import { useSamplePeaks } from '../studio/useSamplePeaks';
import { describeEvent } from './EventTools';
import { IdeaDrawing } from './IdeaDrawing';
import { findEventId, LABEL_WIDTH, layOutIdea, WAVEFORM_HEIGHT, type IdeaLayout } from './ideaLayout';
import { useIdeaRecorder, type IdeaResult } from './useIdeaDraft';

const PEAK_BINS_PER_SECOND = 80;
const WAVEFORM_FILL_RATIO = 0.8;
const DRAG_DISTANCE = 10;

type IdeaPanelProps = Readonly<{
  result: IdeaResult | undefined;
  heardSeconds: ReadableValue<number | undefined>;
  selectedId: number | undefined;
  onSelect: (eventId: number | undefined) => void;
  /** Shown across the grid while there is no result. */
  children: ReactNode;
}>;

function useWaveformPath(
  result: IdeaResult | undefined,
  { originSeconds, endSeconds, pointsPerSecond }: IdeaLayout,
): string {
  const sample = result?.idea.sample;
  const sampleSeconds = sample ? sample.frameCount / sample.sampleRate : 1;
  const shownSeconds = Math.max(0, endSeconds - originSeconds);
  const range = {
    start: clampNumber(originSeconds / sampleSeconds, 0, 1),
    end: Math.min(1, endSeconds / sampleSeconds),
  };
  const peaks = useSamplePeaks(sample, Math.max(2, Math.ceil(shownSeconds * PEAK_BINS_PER_SECOND)), range);
  return useMemo(() => {
    if (!peaks) return 'M0 0';
    const highestPeak = Math.max(Number.EPSILON, getHighestPeak(peaks));
    return buildWaveformPath(
      peaks,
      shownSeconds * pointsPerSecond,
      WAVEFORM_HEIGHT,
      WAVEFORM_FILL_RATIO / highestPeak,
    );
  }, [peaks, pointsPerSecond, shownSeconds]);
}

/** A screen reader's swipe selects the next or the previous event, which EventTools then edits. */
function getAccessibilityProps({ result, selectedId, onSelect }: IdeaPanelProps): ViewProps {
  if (!result) return { 'aria-hidden': true };
  const events = result.shownEvents;
  const selectedIndex = events.findIndex(({ id }) => id === selectedId);
  const selectedEvent = events[selectedIndex];
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: 'Detected events',
    'aria-valuetext': selectedEvent
      ? `${describeEvent(result, selectedEvent)}, ${selectedIndex + 1} of ${events.length}`
      : `${events.length} events`,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      onSelect(
        events[
          wrapNumber(
            actionName === 'increment' ? selectedIndex + 1 : Math.max(0, selectedIndex) - 1,
            events.length,
          )
        ]?.id,
      ),
  };
}

export function IdeaPanel(props: IdeaPanelProps): ReactElement {
  const { result, heardSeconds, selectedId, onSelect, children } = props;
  const styles = useStyles();
  const colors = useColors();
  const font = useSkiaFont('mono', 10);
  const mode = useIdeaRecorder((state) => state.mode);
  const timeSig = useOpenProject((project) => project.timeSig);
  const [size, handleLayout] = useMeasuredSize();
  const layout = useMemo(() => layOutIdea(size, mode, timeSig, result), [size, mode, timeSig, result]);
  const waveformPath = useWaveformPath(result, layout);
  const { originSeconds, pointsPerSecond, viewWidth } = layout;
  const maximumScrollX = Math.max(0, layout.contentWidth - viewWidth);

  const requestedScrollX = useSharedValue(0);
  const scrollX = useDerivedValue(() => clampNumber(requestedScrollX.get(), 0, maximumScrollX));
  const playheadX = useDerivedValue(() => {
    const seconds = heardSeconds.get();
    return seconds === undefined ? undefined : (seconds - originSeconds) * pointsPerSecond;
  });
  useAnimatedReaction(
    () => playheadX.get(),
    (x) => {
      if (x !== undefined) requestedScrollX.set(Math.floor(x / viewWidth) * viewWidth);
    },
  );

  const selectAtPoint = (x: number, y: number): void => onSelect(findEventId(layout, x, y));
  const tap = useTapGesture({
    maxDistance: DRAG_DISTANCE,
    onActivate: ({ x, y }) => scheduleOnRN(selectAtPoint, x - LABEL_WIDTH + scrollX.get(), y),
  });
  const pan = usePanGesture({
    activeOffsetX: [-DRAG_DISTANCE, DRAG_DISTANCE],
    onUpdate: ({ changeX }) =>
      requestedScrollX.set(clampNumber(requestedScrollX.get(), 0, maximumScrollX) - changeX),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <SkiaPanel {...getAccessibilityProps(props)} onLayout={handleLayout} style={styles.fill}>
          {() => (
            <IdeaDrawing
              layout={layout}
              waveformPath={waveformPath}
              selectedId={selectedId}
              scrollX={scrollX}
              playheadX={playheadX}
              colors={colors}
              font={font}
            />
          )}
        </SkiaPanel>
      </GestureDetector>
      <View style={styles.microphone}>
        <Icon name="microphone" size={18} color="textSecondary" />
      </View>
      {!result && (
        <View style={styles.overlay}>
          <View accessibilityLiveRegion="polite" style={styles.message}>
            {children}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  microphone: { position: 'absolute', bottom: 0, height: WAVEFORM_HEIGHT, justifyContent: 'center' },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: WAVEFORM_HEIGHT,
    left: LABEL_WIDTH + 1,
    justifyContent: 'center',
  },
  message: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.md,
    marginRight: 1,
    backgroundColor: colors.background,
  },
}));
