// The head of a strip: its name over its pan position or its kind. A tap selects it; a second tap folds a bus.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { setStripFlag } from '../../project/edits/mixer';
import { isReturnStrip } from '../../project/lookups';
import type { MixerStrip } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { NAME_HEIGHT } from './mixerMetrics';

const PAN_WIDTH = 42;
const CAPTION_HEIGHT = 14;
const PAN_DOT_RADIUS = 3;
/** Longer names take two lines in a smaller size. */
const LONGEST_SHORT_NAME = 6;

type StripNameProps = Readonly<{
  strip: MixerStrip;
  name: string;
  isSelected: boolean;
  hasSources: boolean;
  onPress: () => void;
  onShowRoute: (stripId: string) => void;
}>;

function PanMark({ pan, color }: Readonly<{ pan: number; color: string }>): ReactElement {
  const [x, y] = [PAN_WIDTH / 2, PAN_DOT_RADIUS + 1];
  const reach = x - PAN_DOT_RADIUS;
  return (
    <Svg width={PAN_WIDTH} height={2 * y} aria-hidden>
      <Path
        d={`M${PAN_DOT_RADIUS} ${y}h${2 * reach}M${x} 1v${2 * PAN_DOT_RADIUS}`}
        stroke={color}
        opacity={0.5}
      />
      <Circle cx={x + pan * reach} cy={y} r={PAN_DOT_RADIUS} fill={color} />
    </Svg>
  );
}

function getKindLabel({ id, type }: MixerStrip): string | undefined {
  if (type === 'master') return 'Out';
  // A channel often has the name of the track that it plays.
  if (type === 'channel') return 'Clips';
  if (type !== 'bus') return undefined;
  return isReturnStrip(id) ? 'Return' : 'Bus';
}

export function StripName({
  strip,
  name,
  isSelected,
  hasSources,
  onPress,
  onShowRoute,
}: StripNameProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { session } = useRuntime();
  const color = isSelected ? 'background' : 'text';
  const kindLabel = getKindLabel(strip);
  const isSum = strip.type === 'bus' || strip.type === 'master';
  const isLong = name.length > LONGEST_SHORT_NAME;

  function handlePress(): void {
    onPress();
    if (isSelected && hasSources)
      session.applyEdit((project) => setStripFlag(project, strip.id, 'folded', !strip.folded));
    else session.select({ stripId: strip.id });
  }

  return (
    <Touchable
      accessibilityLabel={`${name} strip`}
      accessibilityHint={isSelected && hasSources ? 'Folds or unfolds its tracks' : undefined}
      aria-selected={isSelected}
      aria-expanded={hasSources ? !strip.folded : undefined}
      pressedColor={isSelected ? 'textSecondary' : 'border'}
      onPress={handlePress}
      longPress={
        strip.type === 'master' ? undefined : { label: 'Route', onPress: () => onShowRoute(strip.id) }
      }
      style={[styles.head, isSum && styles.busHead, isSelected && styles.selectedHead]}
    >
      <Text
        variant="smallName"
        color={color}
        numberOfLines={isLong ? 2 : 1}
        maxFontSizeMultiplier={1}
        style={isLong ? styles.longName : styles.name}
      >
        {name}
      </Text>
      <View style={[styles.caption, !isLong && styles.roomyCaption]}>
        {hasSources && <Icon name={strip.folded ? 'next' : 'back'} size={12} color={color} />}
        {kindLabel === undefined ? (
          <PanMark pan={strip.pan} color={colors[color]} />
        ) : (
          <Text variant="button" color={color} maxFontSizeMultiplier={1}>
            {kindLabel}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  head: {
    height: NAME_HEIGHT,
    marginHorizontal: 1,
    paddingHorizontal: 1,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  busHead: { backgroundColor: colors.surfaceActive },
  selectedHead: { backgroundColor: colors.text },
  name: { fontSize: 15, lineHeight: 20, textAlign: 'center' },
  longName: { fontSize: 12.5, lineHeight: 14, textAlign: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  roomyCaption: { height: CAPTION_HEIGHT },
}));
