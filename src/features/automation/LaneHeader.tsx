// A lane's parameter and its value at the playhead.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { findById } from '../../core/arrays';
import { convertPositionToValue } from '../../core/parameters';
import { getOwnerName, getParameterName, getTargetName } from '../../mixer/parameterGroups';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import { getTargetStripId } from '../../project/edits/automation';
import { getLanePosition } from '../../sequencer/automationCurves';
import { SPACING } from '../../theme/metrics';
import type { TimelineFrame } from '../arrange/timelineGeometry';
import type { LaneRow } from '../arrange/timelineRows';
import type { ArrangeEditor } from '../arrange/useArrangeEditor';
import { IconButton } from '../controls/IconButton';
import { formatParameterValue } from '../controls/parameterText';
import type { ReadableValue } from '../controls/ReadableValue';
import { SharedText } from '../controls/SharedText';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useOpenProject } from '../studio/useOpenProject';

type LaneHeaderProps = Readonly<{
  row: LaneRow;
  editor: ArrangeEditor;
  frame: TimelineFrame;
  shownTick: ReadableValue<number>;
}>;

export function LaneHeader({ row, editor, frame, shownTick }: LaneHeaderProps): ReactElement {
  const { points, staticPosition } = row;
  const project = useOpenProject((openProject) => openProject);
  const lane = findById(project.automationLanes, row.id);
  const definition = lane && findParameterDefinition(project, lane);
  const name = lane ? getParameterName(project, lane) : '';
  // Under a channel, a lane of one of its tracks says whose it is.
  const isOfTrack = lane !== undefined && getTargetStripId(project, lane.targetId) !== row.stripId;
  const valueText = useDerivedValue(() => {
    const position = getLanePosition(points, shownTick.get()) ?? staticPosition;
    return definition ? formatParameterValue(definition, convertPositionToValue(definition, position)) : '';
  });
  return (
    <>
      <Touchable
        accessibilityLabel={`${name} lane`}
        accessibilityHint={lane && getTargetName(project, lane.targetId)}
        onPress={() => editor.setSheet({ kind: 'lane', laneId: row.id })}
        style={[styles.textBlock, { paddingLeft: frame.margin }]}
      >
        <Text variant="button" weight="medium" numberOfLines={2}>
          {isOfTrack ? `${getOwnerName(project, lane.targetId)} ${name}` : name}
        </Text>
        <SharedText text={valueText} variant="scale" color="textSecondary" />
      </Touchable>
      <IconButton
        icon="add"
        label="Add lane"
        size={16}
        color="textSecondary"
        onPress={() => editor.setSheet({ kind: 'parameter', stripId: row.stripId })}
        style={[styles.add, { paddingLeft: frame.margin }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  textBlock: { flex: 1, paddingTop: SPACING.xs },
  add: { width: '100%', alignItems: 'flex-start' },
});
