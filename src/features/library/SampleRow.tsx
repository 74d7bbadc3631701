// One sample of a list. The selected row opens to show its waveform, its playhead and its actions.
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { updateSample } from '../../library/edits';
import type { Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CELL_GAP, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { AxisRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { Waveform } from '../controls/Waveform';
import { useSamplePeaks } from '../studio/useSamplePeaks';
import { describeSample } from './sampleText';
import type { AudioPreview } from './useAudioPreview';

const THUMBNAIL_BIN_COUNT = 80;
const PREVIEW_BIN_COUNT = 240;
const ROW_HEIGHT = 58;
const PREVIEW_HEIGHT = 48;

type PreviewProps = Readonly<{ sample: Sample; preview: AudioPreview }>;

function PreviewWaveform({ sample, preview: { positionSeconds } }: PreviewProps): ReactElement {
  const styles = useStyles();
  const peaks = useSamplePeaks(sample, PREVIEW_BIN_COUNT);
  const [{ width }, handleLayout] = useMeasuredSize();
  const seconds = sample.frameCount / sample.sampleRate;
  const playedStyle = useAnimatedStyle(() => ({
    opacity: positionSeconds.get() < 0 ? 0 : 1,
    width: (width * Math.max(0, positionSeconds.get())) / seconds,
  }));
  return (
    <View onLayout={handleLayout} style={styles.preview}>
      <Waveform peaks={peaks} color="textSecondary" style={{ height: PREVIEW_HEIGHT }} />
      <Animated.View style={[styles.played, playedStyle]}>
        <Waveform peaks={peaks} color="accent" style={{ width, height: PREVIEW_HEIGHT }} />
      </Animated.View>
    </View>
  );
}

function FavoriteButton({ sample: { id, name, favorite } }: Readonly<{ sample: Sample }>): ReactElement {
  const { library } = useRuntime();
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={`Favorite ${name}`}
      aria-checked={favorite}
      onPress={() => library.applyEdit((draft) => updateSample(draft, id, { favorite: !favorite }))}
      style={useStyles().favorite}
    >
      <Icon name={favorite ? 'favoriteFilled' : 'favorite'} color={favorite ? 'text' : 'textDisabled'} />
    </Touchable>
  );
}

/** The width of what stands left of the axis. */
function useLeadingWidth(): number {
  const { axis, margin } = useLayout();
  return axis - margin - SPACING.md;
}

/** It loads its own peaks, so that their arrival does not render the row again. */
function Thumbnail({ sample }: Readonly<{ sample: Sample }>): ReactElement {
  const styles = useStyles();
  const width = useLeadingWidth();
  const peaks = useSamplePeaks(sample, THUMBNAIL_BIN_COUNT);
  // A new style would make Waveform build its path again.
  const style = useMemo(() => [styles.thumbnail, { width }], [styles, width]);
  return <Waveform peaks={peaks} style={style} />;
}

type SampleDetailsProps = PreviewProps &
  Readonly<{
    /** ToolButtons. */
    actions?: ReactNode;
  }>;

export function SampleDetails({ sample, preview, actions }: SampleDetailsProps): ReactElement {
  const styles = useStyles();
  const width = useLeadingWidth();
  const isPlaying = preview.playing !== undefined;
  return (
    <AxisRow
      leading={
        <ToolRow style={[styles.transport, { width }]}>
          <ToolButton
            label={isPlaying ? 'Stop preview' : 'Preview'}
            icon={isPlaying ? 'stop' : 'play'}
            isIconOnly
            isLatched={isPlaying}
            onPress={isPlaying ? preview.stopPreview : () => preview.playPreview({ path: sample.filePath })}
            style={!isPlaying && styles.raised}
          />
        </ToolRow>
      }
    >
      <PreviewWaveform sample={sample} preview={preview} />
      {actions && <ToolRow style={styles.actions}>{actions}</ToolRow>}
    </AxisRow>
  );
}

type SampleRowProps = Readonly<{
  sample: Sample;
  onPress: (sample: Sample) => void;
  onShowOptions?: (sample: Sample) => void;
  /** SampleDetails, for the selected row only. */
  details?: ReactElement;
}>;

export const SampleRow = memo(function SampleRow({
  sample,
  onPress,
  onShowOptions,
  details,
}: SampleRowProps): ReactElement {
  const styles = useStyles();
  const lineCount = useLayout().hasLargeText ? 2 : 1;
  const description = describeSample(sample);
  return (
    <View style={details && styles.selected}>
      <Touchable
        accessibilityLabel={sample.name}
        accessibilityHint={description}
        longPress={onShowOptions && { label: 'Sample options', onPress: () => onShowOptions(sample) }}
        onPress={() => onPress(sample)}
      >
        <AxisRow leading={<Thumbnail sample={sample} />}>
          <View style={styles.textBlock}>
            <Text variant="item" numberOfLines={lineCount}>
              {sample.name}
            </Text>
            <Text variant="label" color="textSecondary" numberOfLines={lineCount}>
              {description}
            </Text>
          </View>
        </AxisRow>
      </Touchable>
      <FavoriteButton sample={sample} />
      {details}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.surface },
  thumbnail: { height: ROW_HEIGHT - 2 * SPACING.md, marginTop: SPACING.md },
  textBlock: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xxl,
  },
  favorite: {
    position: 'absolute',
    right: SPACING.xs,
    width: TOUCH_TARGET,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  transport: { height: PREVIEW_HEIGHT },
  raised: { backgroundColor: colors.surfaceActive },
  preview: { marginBottom: SPACING.sm },
  played: { position: 'absolute', overflow: 'hidden', borderRightWidth: 1.5, borderColor: colors.accent },
  actions: { marginBottom: CELL_GAP },
}));
