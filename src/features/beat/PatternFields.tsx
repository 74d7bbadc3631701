// The selected pattern's swing, length and launch quantization.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStepsPerBar } from '../../core/ticks';
import { setLaunchQuantize, setPatternLength, setPatternSwing } from '../../project/edits/patterns';
import { LAUNCH_QUANTIZE_MODES } from '../../project/schema';
import { ValueField } from '../controls/ValueField';
import { useEditHandlers } from '../studio/useEditHandlers';
import { useOpenProject } from '../studio/useOpenProject';
import { usePatternSlot, useSelectedPattern } from '../studio/useSelectedPattern';
import { formatStepCount, LAUNCH, PATTERN_LENGTH, SWING } from './beatParameters';

const LISTED_SWINGS = [0, 0.1, 0.2, 0.33, 0.5, 0.66, 0.75];

function listWholeBarLengths(stepsPerBar: number): number[] {
  const barCount = Math.floor(PATTERN_LENGTH.maximum / stepsPerBar);
  return Array.from({ length: barCount }, (_, index) => (index + 1) * stepsPerBar).filter(
    (length) => length >= PATTERN_LENGTH.minimum,
  );
}

export function PatternFields(): ReactElement {
  const slot = usePatternSlot();
  const getEditHandlers = useEditHandlers();
  const swing = useSelectedPattern((pattern) => pattern.swing);
  const lengthSteps = useSelectedPattern((pattern) => pattern.lengthSteps);
  const launchIndex = useSelectedPattern((pattern) => LAUNCH_QUANTIZE_MODES.indexOf(pattern.launchQuantize));
  const stepsPerBar = useOpenProject((project) => getStepsPerBar(project.timeSig));
  return (
    <View style={styles.fields}>
      <ValueField
        definition={SWING}
        value={swing}
        listedValues={LISTED_SWINGS}
        {...getEditHandlers((project, value) => setPatternSwing(project, slot, value))}
      />
      <ValueField
        hasDivider
        definition={PATTERN_LENGTH}
        value={lengthSteps}
        listedValues={listWholeBarLengths(stepsPerBar)}
        formatValue={formatStepCount}
        {...getEditHandlers((project, value) => setPatternLength(project, slot, value))}
      />
      <ValueField
        hasDivider
        definition={LAUNCH}
        value={launchIndex}
        {...getEditHandlers((project, value) =>
          setLaunchQuantize(project, slot, LAUNCH_QUANTIZE_MODES[value] ?? 'bar'),
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row' } });
