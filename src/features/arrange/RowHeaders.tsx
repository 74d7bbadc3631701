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
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { HEADER_WIDTH, type TimelineFrame } from './timelineGeometry';
import type { OwnerRow } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';
import type { ViewportControl } from './useTimelineViewport';

const ICON_SIZE = 16;
/** Leaves room for the handle of an automation point on the first visible tick. */
const RIGHT_GAP = 5;

type OwnerHeaderProps = Readonly<{ row: OwnerRow; editor: ArrangeEditor; margin: number }>;

function OwnerHeader({ row, editor, margin }: OwnerHeaderProps): ReactElement {
  const { id, name, stripId, flag, laneCount, isExpanded } = row;
  const isChannel = row.kind === 'channel';
  const color = laneCount > 0 ? 'text' : 'textSecondary';
  return (
    <>
      {isChannel && (
        <Touchable
          accessibilityLabel={`${name} channel${flag ? `, ${flag}` : ''}`}
          onPress={() => editor.setSheet({ kind: 'channel', channelId: id })}
          style={[styles.name, { paddingLeft: margin }]}
        >
          <Text variant="smallName" color={flag === 'mute' ? 'textDisabled' : 'text'} numberOfLines={1}>
            {name}
          </Text>
        </Touchable>
      )}
      <Touchable
        accessibilityLabel={`${name} automation`}
        accessibilityHint={formatCount(laneCount, 'lane')}
        aria-expanded={isExpanded}
        onPress={() =>
          laneCount > 0 ? editor.toggleLanes(id) : editor.setSheet({ kind: 'parameter', stripId })
        }
        style={[isChannel ? styles.lanes : styles.stripLanes, { paddingLeft: margin }]}
      >
        {!isChannel && (
          <Text variant="button" color="textSecondary" numberOfLines={1}>
            {name.replace(/ return$/, '')}
          </Text>
        )}
        <View style={styles.icons}>
          <Icon name="automation" size={ICON_SIZE} color={color} />
          <Icon
            name={laneCount === 0 ? 'add' : isExpanded ? 'up' : 'down'}
            size={ICON_SIZE - 2}
            color={color}
          />
          {flag && (
            <Text variant="button" weight="bold">
              {flag.charAt(0)}
            </Text>
          )}
        </View>
      </Touchable>
    </>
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
        <Animated.View style={scrollStyle}>
          {editor.rows.map((row) => (
            <View key={row.id} style={{ height: row.height }}>
              {row.kind === 'lane' ? (
                <LaneHeader row={row} editor={editor} frame={frame} shownTick={shownTick} />
              ) : (
                <OwnerHeader row={row} editor={editor} margin={frame.margin} />
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', left: 0, bottom: 0, width: HEADER_WIDTH - RIGHT_GAP, overflow: 'hidden' },
  name: { flex: 1, justifyContent: 'flex-end' },
  lanes: { height: 29, justifyContent: 'center' },
  stripLanes: { flex: 1, justifyContent: 'center', gap: SPACING.xxs },
  icons: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
