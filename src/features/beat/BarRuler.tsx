// The ruler above the overview: beat numbers for a pattern of one bar, otherwise one tab for each bar.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CELL_GAP, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import type { ReadableValue } from '../controls/ReadableValue';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { getColumnX, type Bar, type Columns } from './barLayout';

const RULER_HEIGHT = 24;

type BarRulerProps = Readonly<{
  bar: Bar;
  barCount: number;
  columns: Columns;
  stepsPerBeat: number;
  playingStep: ReadableValue<number>;
  onSelectBar: (index: number) => void;
}>;

function BarTab({
  index,
  bar,
  playingStep,
  onSelectBar,
}: Pick<BarRulerProps, 'bar' | 'playingStep' | 'onSelectBar'> & Readonly<{ index: number }>): ReactElement {
  const styles = useStyles();
  const { stepsPerBar } = bar;
  const isSelected = index === bar.index;
  const liveStyle = useAnimatedStyle(() => ({
    opacity: Math.floor(playingStep.get() / stepsPerBar) === index ? 1 : 0,
  }));
  return (
    <Touchable
      accessibilityRole="radio"
      accessibilityLabel={`Bar ${index + 1}`}
      aria-checked={isSelected}
      hitSlop={{ top: SPACING.sm }}
      onPress={() => onSelectBar(index)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Text
        variant="button"
        weight={isSelected ? 'bold' : undefined}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
      >{`Bar ${index + 1}`}</Text>
      <Animated.View style={[styles.liveDot, liveStyle]} />
    </Touchable>
  );
}

export function BarRuler({ barCount, columns, stepsPerBeat, ...tabProps }: BarRulerProps): ReactElement {
  const styles = useStyles();
  const { stepCount, groupSize } = tabProps.bar;
  const groupStarts = Array.from(
    { length: Math.ceil(stepCount / groupSize) },
    (_, index) => index * groupSize,
  );
  return (
    <View style={styles.ruler}>
      {barCount > 1
        ? Array.from({ length: barCount }, (_, index) => <BarTab key={index} index={index} {...tabProps} />)
        : groupStarts.map((column) => (
            <Text
              key={column}
              aria-hidden
              variant="scale"
              color="textSecondary"
              style={[styles.beatNumber, { left: getColumnX(columns, column) }]}
            >
              {`1.${column / stepsPerBeat + 1}`}
            </Text>
          ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ruler: { height: RULER_HEIGHT, flexDirection: 'row', gap: CELL_GAP, paddingBottom: CELL_GAP },
  beatNumber: { position: 'absolute', bottom: SPACING.xs },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderBottomWidth: 2,
    borderColor: colors.divider,
  },
  selectedTab: { borderColor: colors.text },
  liveDot: { width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.accent },
}));
