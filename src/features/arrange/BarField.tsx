// A position in the song as a ValueField. It shows bars from 1, and its props count them from 0.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { defineLinear } from '../../core/parameterBuilders';
import type { ParameterDefinition } from '../../core/parameters';
import { getStepsPerBar, getTicksPerBar } from '../../core/ticks';
import type { Notation } from '../controls/NumberEntrySheet';
import { ValueField } from '../controls/ValueField';
import { formatPosition } from '../studio/TransportPosition';
import { useOpenProject } from '../studio/useOpenProject';
import { parsePosition } from './positionText';
import { getScrollableBarCount } from './timelineRows';

type BarFieldProps = Readonly<{
  label: string;
  bar: number;
  /** Without it the field moves in steps, and reads bar.beat.step. */
  isWholeBars?: boolean;
  hasDivider?: boolean;
  onPreview?: (bar: number) => void;
  onCommit: (bar: number) => void;
}>;

export function BarField({
  label,
  bar,
  isWholeBars,
  hasDivider,
  onPreview,
  onCommit,
}: BarFieldProps): ReactElement {
  const timeSig = useOpenProject((project) => project.timeSig);
  const barCount = useOpenProject(getScrollableBarCount);
  const divisionCount = isWholeBars ? 1 : getStepsPerBar(timeSig);
  const definition = { ...defineLinear(label, label, 'none', [1, barCount + 1], 1), step: 1 / divisionCount };
  const convertToBar = (value: number): number => Math.round((value - 1) * divisionCount) / divisionCount;
  const formatValue = (_: ParameterDefinition, value: number): string => {
    'worklet';
    return isWholeBars
      ? String(Math.round(value))
      : formatPosition(Math.round((value - 1) * getTicksPerBar(timeSig)), timeSig);
  };
  const positionNotation: Notation = {
    format: (value) => formatValue(definition, value),
    parse(text) {
      const tick = parsePosition(text, timeSig);
      const ticksPerBar = getTicksPerBar(timeSig);
      return tick === undefined || tick > barCount * ticksPerBar ? undefined : 1 + tick / ticksPerBar;
    },
    range: `1.1.1 to ${formatValue(definition, definition.maximum)}`,
  };
  return (
    <ValueField
      definition={definition}
      value={bar + 1}
      formatValue={formatValue}
      notation={isWholeBars ? undefined : positionNotation}
      hasDivider={hasDivider}
      onPreview={(value) => onPreview?.(convertToBar(value))}
      onCommit={(value) => onCommit(convertToBar(value))}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
