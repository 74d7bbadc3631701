// The names and buttons at the left of the timeline's rows. They scroll with the canvas on the UI thread.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatCount } from '../../core/text';
import { SPACING } from '../../theme/metrics';
import { LaneHeader } from '../automation/LaneHeader';
import { Icon } from '../controls/Icon';
import type { ReadableValue } from '../controls/ReadableValue';
import { DENSE_TEXT_SCALE, Text, TextScaleContext } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { getLanesAction } from './lanesAction';
import { HEADER_WIDTH, type TimelineFrame } from './timelineGeometry';
import type { OwnerRow } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';
import type { ViewportControl } from './useTimelineViewport';

const ICON_SIZE = 16;
/** Leaves room for the handle of an automation point on the first visible tick. */
const RIGHT_GAP = 5;

type OwnerHeaderProps = Readonly<{ row: OwnerRow; editor: ArrangeEditor; margin: number }>;

function LaneIcons({ row: { flag, laneCount, isExpanded } }: Readonly<{ row: OwnerRow }>): ReactElement {
  const color = laneCount > 0 ? 'text' : 'textSecondary';
  return (
    <View style={styles.icons}>
      <Icon name="automation" size={ICON_SIZE} color={color} />
      <Icon name={isExpanded ? 'up' : 'down'} size={ICON_SIZE - 2} color={color} />
      {flag && (
        <Text variant="button" weight="bold">
          {flag.charAt(0)}
        </Text>
      )}
    </View>
  );
}

/** The row is too low for two touch targets, so its lanes open from the channel's sheet or by a long press. */
function ChannelHeader({ row, editor, margin }: OwnerHeaderProps): ReactElement {
  const { id, name, flag, laneCount } = row;
  const { label, onPress } = getLanesAction(editor, row);
  return (
    <Touchable
      accessibilityLabel={`${name} channel${flag ? `, ${flag}` : ''}`}
      accessibilityHint={formatCount(laneCount, 'lane')}
      onPress={() => editor.setSheet({ kind: 'channel', channelId: id })}
      longPress={{ label, onPress }}
      style={[styles.header, { paddingLeft: margin }]}
    >
      <Text
        variant="smallName"
        color={flag === 'mute' ? 'textDisabled' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        {name}
      </Text>
      <LaneIcons row={row} />
    </Touchable>
  );
}

function StripHeader({ row, editor, margin }: OwnerHeaderProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={`${row.name} automation`}
      accessibilityHint={formatCount(row.laneCount, 'lane')}
      aria-expanded={row.isExpanded}
      onPress={getLanesAction(editor, row).onPress}
      style={[styles.header, { paddingLeft: margin }]}
    >
      <Text variant="button" color="textSecondary" numberOfLines={1}>
        {row.name.replace(/ return$/, '')}
      </Text>
      <LaneIcons row={row} />
    </Touchable>
  );
}

type RowHeadersProps = Readonly<{
  editor: ArrangeEditor;
  frame: TimelineFrame;
  control: ViewportControl;
  shownTick: ReadableValue<number>;
}>;

export function RowHeaders({ editor, frame, control, shownTick }: RowHeadersProps): ReactElement {
  const { viewport, scrollBy, startFling } = control;
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -viewport.get().scrollY }] }));
  const scroll = usePanGesture({
    activeOffsetY: [-SPACING.sm, SPACING.sm],
    onUpdate: ({ changeY }) => scrollBy({ x: 0, y: changeY }),
    onDeactivate: ({ velocityY }) => startFling({ x: 0, y: velocityY }),
  });
  return (
    <GestureDetector gesture={scroll}>
      <View collapsable={false} style={[styles.column, { top: frame.rowsTop }]}>
        <TextScaleContext value={DENSE_TEXT_SCALE}>
          <Animated.View style={scrollStyle}>
            {editor.rows.map((row) => (
              <View key={row.id} style={{ height: row.height }}>
                {row.kind === 'channel' && <ChannelHeader row={row} editor={editor} margin={frame.margin} />}
                {row.kind === 'strip' && <StripHeader row={row} editor={editor} margin={frame.margin} />}
                {row.kind === 'lane' && (
                  <LaneHeader row={row} editor={editor} frame={frame} shownTick={shownTick} />
                )}
              </View>
            ))}
          </Animated.View>
        </TextScaleContext>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', left: 0, bottom: 0, width: HEADER_WIDTH - RIGHT_GAP, overflow: 'hidden' },
  header: { flex: 1, justifyContent: 'center', gap: SPACING.xs },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
