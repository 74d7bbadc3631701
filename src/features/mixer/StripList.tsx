// The scrolling strips between the dB scale and the pinned master, under one meter canvas.
import { useEffect, useEffectEvent, useMemo, useRef, type ReactElement } from 'react';
import { View, type FlatList } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';
import { SILENCE_DB } from '../../core/decibels';
import { layOutStrips, type StripColumn } from '../../mixer/stripLayout';
import { MASTER_STRIP_ID } from '../../project/schema';
import { useSelection } from '../../runtime/RuntimeContext';
import { RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { formatNumber } from '../controls/parameterText';
import { ScrollFades } from '../controls/ScrollFades';
import { Text } from '../controls/Text';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { useGestureOverlap } from '../studio/useGestureOverlap';
import { useDerivedProjectData } from '../studio/useOpenProject';
import { LevelMeters } from './LevelMeters';
import {
  BOTTOM_GAP,
  BRACKET_HEIGHT,
  FADER_TOP,
  getFaderHeight,
  getLevelY,
  getRevealingOffset,
  MASTER_GAP,
  SCALE_LEVELS_DB,
  SCALE_WIDTH,
  STRIP_WIDTH,
} from './mixerMetrics';
import { Strip } from './Strip';

const MASTER_COLUMN: StripColumn = { stripId: MASTER_STRIP_ID, hasSources: false, brackets: [] };
const FULL_SCALE_HEIGHT = 165;
const MEDIUM_SCALE_HEIGHT = 100;
const LABEL_HEIGHT = 14;
const RIGHT_PADDING = SPACING.sm;

/** A shorter fader labels fewer levels, so that the labels stay apart. */
function listLabelledLevels(height: number): readonly number[] {
  if (height >= FULL_SCALE_HEIGHT) return SCALE_LEVELS_DB;
  return height >= MEDIUM_SCALE_HEIGHT ? [0, -12, -24, SILENCE_DB] : [0, SILENCE_DB];
}

function LevelScale({ height }: Readonly<{ height: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scale}>
      {listLabelledLevels(height).map((levelDb) => (
        <Text
          key={levelDb}
          variant="scale"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={[styles.scaleLabel, { top: FADER_TOP + getLevelY(levelDb, height) - LABEL_HEIGHT / 2 }]}
        >
          {levelDb === SILENCE_DB ? '−∞' : formatNumber(levelDb, 0, true)}
        </Text>
      ))}
    </View>
  );
}

type StripListProps = Readonly<{ onNamePress: () => void; onShowRoute: (stripId: string) => void }>;

export function StripList(handlers: StripListProps): ReactElement {
  const styles = useStyles();
  const columns = useDerivedProjectData((project) => layOutStrips(project.strips));
  const stripIds = useMemo(() => columns.map((column) => column.stripId), [columns]);
  const selectedIndex = useSelection(({ stripId = '' }) => stripIds.indexOf(stripId));
  const [{ width: listWidth, height }, handleLayout] = useMeasuredSize();
  const faderHeight = getFaderHeight(height);
  const frame = useRef<View>(null);
  const [{ width: frameWidth }, handleFrameLayout] = useMeasuredSize();
  const overlap = useGestureOverlap(frame, frameWidth);
  // The scale takes no touches, so it may lie in the inset.
  const margins = {
    marginLeft: Math.max(0, overlap.left - SCALE_WIDTH),
    marginRight: Math.max(0, overlap.right - RIGHT_PADDING),
  };
  const list = useRef<FlatList<StripColumn>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));

  const revealStrip = useEffectEvent((index: number) => {
    const offset = getRevealingOffset(index, columns.length, scrollX.get(), listWidth);
    if (index >= 0 && listWidth > 0) list.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  });
  useEffect(() => revealStrip(selectedIndex), [selectedIndex, listWidth]);

  return (
    <View
      ref={frame}
      testID="strip-frame"
      collapsable={false}
      onLayout={handleFrameLayout}
      style={styles.fill}
    >
      <View testID="strips" style={[styles.strips, margins]}>
        <LevelScale height={faderHeight} />
        <View testID="strip-list" onLayout={handleLayout} style={styles.fill}>
          <Animated.FlatList
            ref={list}
            horizontal
            data={columns}
            keyExtractor={(column) => column.stripId}
            getItemLayout={(_, index) => ({ index, length: STRIP_WIDTH, offset: index * STRIP_WIDTH })}
            renderItem={({ item }) => <Strip column={item} faderHeight={faderHeight} {...handlers} />}
            windowSize={5}
            onScroll={handleScroll}
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
          />
        </View>
        <View style={styles.rule} />
        <Strip column={MASTER_COLUMN} faderHeight={faderHeight} {...handlers} />
        <LevelMeters stripIds={stripIds} scrollX={scrollX} listWidth={listWidth} height={faderHeight} />
        <ScrollFades
          scrollX={scrollX}
          maximumScrollX={columns.length * STRIP_WIDTH - listWidth}
          style={{ left: SCALE_WIDTH, width: listWidth }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strips: { flex: 1, flexDirection: 'row', paddingRight: RIGHT_PADDING, overflow: 'hidden' },
  scale: { width: SCALE_WIDTH },
  scaleLabel: { position: 'absolute', right: SPACING.xs },
  fill: { flex: 1 },
  scroller: { position: 'absolute', inset: 0 },
  rule: {
    width: RULE_WIDTH,
    marginHorizontal: (MASTER_GAP - RULE_WIDTH) / 2,
    marginTop: BRACKET_HEIGHT,
    marginBottom: BOTTOM_GAP,
    backgroundColor: colors.border,
  },
}));
