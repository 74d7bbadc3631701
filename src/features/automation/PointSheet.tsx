// One automation point: its position and value, and the shape of the segment that follows it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { defineLinear } from '../../core/parameterBuilders';
import { convertPositionToValue, convertValueToPosition } from '../../core/parameters';
import { getTicksPerBar } from '../../core/ticks';
import { getParameterName, getTargetName } from '../../mixer/parameterGroups';
import { findParameterDefinition } from '../../mixer/parameterTargets';
import { updatePoint } from '../../project/edits/automation';
import type { AutomationLane, AutomationPoint } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getLanePosition } from '../../sequencer/automationCurves';
import { useColors } from '../../theme/useColors';
import { BarField } from '../arrange/BarField';
import type { ArrangeEditor } from '../arrange/useArrangeEditor';
import { BottomSheet } from '../controls/BottomSheet';
import { IconButton } from '../controls/IconButton';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { useEditHandlers } from '../studio/useEditHandlers';
import { useOpenProject } from '../studio/useOpenProject';

const SHAPES = [
  { value: 'linear', label: 'Linear' },
  { value: 'curved', label: 'Curved' },
  { value: 'stepped', label: 'Stepped' },
] as const;
const BEND = defineLinear('curvature', 'Bend', 'percent', [-1, 1], 0.5);
const FIGURE_SIZE = 60;

function SegmentFigure({
  point,
  next,
}: Readonly<{ point: AutomationPoint; next: AutomationPoint }>): ReactElement {
  const colors = useColors();
  const segment = [
    { ...point, tick: 0 },
    { ...next, tick: FIGURE_SIZE - 2 },
  ];
  const corners = Array.from(
    { length: FIGURE_SIZE },
    (_, x) => `${x} ${2 + (FIGURE_SIZE - 4) * (1 - (getLanePosition(segment, x) ?? 0))}`,
  );
  return (
    <Svg width={FIGURE_SIZE} height={FIGURE_SIZE} aria-hidden>
      <Path d={`M${corners.join('L')}V${FIGURE_SIZE}H0Z`} fill={colors.surfaceRaised} />
      <Path d={`M${corners.join('L')}`} fill="none" stroke={colors.text} strokeWidth={1.5} />
    </Svg>
  );
}

type PointSheetProps = Readonly<{
  lane: AutomationLane;
  index: number;
  point: AutomationPoint;
  editor: ArrangeEditor;
  onClose: () => void;
}>;

export function PointSheet({ lane, index, point, editor, onClose }: PointSheetProps): ReactElement {
  const { session } = useRuntime();
  const getEditHandlers = useEditHandlers();
  const project = useOpenProject((openProject) => openProject);
  const definition = findParameterDefinition(project, lane);
  const ticksPerBar = getTicksPerBar(project.timeSig);
  const next = lane.points[index + 1];
  const getPointHandlers = (
    getChanges: (value: number) => Partial<AutomationPoint>,
  ): ReturnType<typeof getEditHandlers> =>
    getEditHandlers((draft, value) => updatePoint(draft, lane.id, index, getChanges(value)));

  function showPoint(shownIndex: number): void {
    const shown = { laneId: lane.id, index: shownIndex };
    editor.selectPoint(shown);
    editor.setSheet({ kind: 'point', point: shown });
  }

  return (
    <BottomSheet
      overline={getTargetName(project, lane.targetId)}
      title={getParameterName(project, lane)}
      status={`Point ${index + 1} of ${lane.points.length}`}
      graphic={<SegmentFigure point={point} next={next ?? point} />}
      footer={{
        label: 'Done',
        icon: 'check',
        secondary: {
          label: 'Delete',
          icon: 'delete',
          onPress: () => {
            onClose();
            editor.removeSelection();
          },
        },
      }}
      onClose={onClose}
    >
      <PropertyRow label="Position">
        <View style={styles.position}>
          <BarField
            label="Bar"
            bar={point.tick / ticksPerBar}
            {...getPointHandlers((bar) => ({ tick: bar * ticksPerBar }))}
          />
          <IconButton
            icon="back"
            label="Previous point"
            isDisabled={index === 0}
            onPress={() => showPoint(index - 1)}
          />
          <IconButton
            icon="next"
            label="Next point"
            isDisabled={!next}
            onPress={() => showPoint(index + 1)}
          />
        </View>
      </PropertyRow>
      {definition && (
        <PropertyRow label="Value">
          <Slider
            definition={definition}
            value={convertPositionToValue(definition, point.value)}
            {...getPointHandlers((value) => ({ value: convertValueToPosition(definition, value) }))}
          />
        </PropertyRow>
      )}
      <PropertyRow label="To next">
        <SegmentedControl
          label="Shape of the segment to the next point"
          choices={SHAPES}
          value={point.shape ?? 'linear'}
          onChange={(shape) =>
            session.applyEdit((draft) =>
              updatePoint(draft, lane.id, index, { shape, curvature: point.curvature ?? BEND.defaultValue }),
            )
          }
        />
      </PropertyRow>
      <PropertyRow label="Bend">
        <Slider
          definition={BEND}
          value={point.curvature ?? BEND.defaultValue}
          isDisabled={point.shape !== 'curved'}
          {...getPointHandlers((curvature) => ({ curvature }))}
        />
      </PropertyRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ position: { flexDirection: 'row', alignItems: 'center' } });
