// One sample of a list. The selected row opens to show its waveform, its playhead and its actions.
import type { ReactElement, ReactNode } from 'react';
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
import { Touchable, type LongPressAction } from '../controls/Touchable';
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

type SampleRowProps = PreviewProps &
  Readonly<{
    isSelected: boolean;
    onSelect: () => void;
    longPress?: LongPressAction;
    /** ToolButtons, shown while the row is selected. */
    actions?: ReactNode;
  }>;

export function SampleRow({
  sample,
  preview,
  isSelected,
  onSelect,
  longPress,
  actions,
}: SampleRowProps): ReactElement {
  const styles = useStyles();
  const { axis, margin, hasLargeText } = useLayout();
  const peaks = useSamplePeaks(sample, THUMBNAIL_BIN_COUNT);
  const isPlaying = isSelected && preview.playing !== undefined;
  const playSample = (): void => preview.playPreview({ path: sample.filePath });
  const leadingStyle = { width: axis - margin - SPACING.md };

  return (
    <View style={isSelected && styles.selected}>
      <Touchable
        accessibilityLabel={sample.name}
        accessibilityHint={describeSample(sample)}
        longPress={longPress}
        onPress={() => {
          onSelect();
          playSample();
        }}
      >
        <AxisRow leading={<Waveform peaks={peaks} style={[styles.thumbnail, leadingStyle]} />}>
          <View style={styles.textBlock}>
            <Text variant="item" numberOfLines={hasLargeText ? 2 : 1}>
              {sample.name}
            </Text>
            <Text variant="label" color="textSecondary" numberOfLines={hasLargeText ? 2 : 1}>
              {describeSample(sample)}
            </Text>
          </View>
        </AxisRow>
      </Touchable>
      <FavoriteButton sample={sample} />
      {isSelected && (
        <AxisRow
          leading={
            <ToolRow style={[styles.transport, leadingStyle]}>
              <ToolButton
                label={isPlaying ? 'Stop preview' : 'Preview'}
                icon={isPlaying ? 'stop' : 'play'}
                isIconOnly
                isLatched={isPlaying}
                onPress={isPlaying ? preview.stopPreview : playSample}
                style={!isPlaying && styles.raised}
              />
            </ToolRow>
          }
        >
          <PreviewWaveform sample={sample} preview={preview} />
          {actions && <ToolRow style={styles.actions}>{actions}</ToolRow>}
        </AxisRow>
      )}
    </View>
  );
}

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
