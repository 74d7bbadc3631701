// Every setting of one step. Changing a step that is off turns it on.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ParameterDefinition } from '../../core/parameters';
import { getTicksPerBeat, TICKS_PER_STEP } from '../../core/ticks';
import type { StepChanges } from '../../project/edits/steps';
import { findPad, getTrackName } from '../../project/lookups';
import type { Track } from '../../project/schema';
import { SPACING, UNDERLINE_WIDTH } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { Slider } from '../controls/Slider';
import { Switch } from '../controls/Switch';
import { useMeasuredSize } from '../controls/useMeasuredSize';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayingStep, useSelectedPattern, useTrack } from '../studio/useSelectedPattern';
import { getColumnX, layOutColumns, type Bar } from './barLayout';
import { formatStepCount, NUDGE, PITCH, PROBABILITY, STEP_LENGTH, SWING, VELOCITY } from './beatParameters';
import { RepeatPicker } from './RepeatPicker';
import { formatStepNote, StepFace } from './StepFace';
import { TrackStrip } from './TrackStrip';
import { useStepEdits } from './useStepEdits';

const STRIP_HEIGHT = 32;
const STRIP_GROUP_GAP = 4;
const FACE_HEIGHT = 66;

type StepEditorProps = Readonly<{
  trackId: string;
  index: number;
  /** The bar that holds the step. */
  bar: Bar;
  onSelectStep: (index: number) => void;
  onClose: () => void;
}>;

function StepPicker({
  track,
  index,
  bar,
  onSelectStep,
}: Pick<StepEditorProps, 'index' | 'bar' | 'onSelectStep'> & Readonly<{ track: Track }>): ReactElement {
  const styles = useStyles();
  const playingStep = usePlayingStep();
  const [{ width }, handleLayout] = useMeasuredSize();
  const columns = layOutColumns(width, bar.stepsPerBar, bar.groupSize, STRIP_GROUP_GAP);
  return (
    <View onLayout={handleLayout}>
      <TrackStrip
        track={track}
        bar={bar}
        columns={columns}
        height={STRIP_HEIGHT}
        cellColor="surface"
        fillColor="textSecondary"
        playingStep={playingStep}
        onStepPress={onSelectStep}
      />
      <View
        style={[
          styles.underline,
          { left: getColumnX(columns, index - bar.firstStep), width: columns.cellWidth },
        ]}
      />
    </View>
  );
}

export function StepEditorSheet({
  trackId,
  index,
  bar,
  onSelectStep,
  onClose,
}: StepEditorProps): ReactElement | null {
  const styles = useStyles();
  const playingStep = usePlayingStep();
  const { readStep, changeStep, previewStep, clearStep } = useStepEdits(trackId);
  const track = useTrack(trackId, (found) => found);
  const trackName = useTrack(trackId, (found, project) => getTrackName(project, found));
  const isOneShot = useTrack(
    trackId,
    (found, project) => findPad(project, found.sourceId)?.playMode === 'oneShot',
  );
  const lengthSteps = useSelectedPattern((pattern) => pattern.lengthSteps);
  const patternSwing = useSelectedPattern((pattern) => pattern.swing);
  const stepsPerBeat = useOpenProject((project) => getTicksPerBeat(project.timeSig) / TICKS_PER_STEP);
  if (!track) return null;

  const step = readStep(index);
  const hasNoteName = track.kind === 'instrument';
  const position = `Bar ${bar.index + 1} · Beat ${Math.floor((index - bar.firstStep) / stepsPerBeat) + 1}`;
  const canSwing = index % 2 === 1;

  function renderSlider(
    definition: ParameterDefinition,
    value: number,
    getChanges: (value: number) => StepChanges,
  ): ReactElement {
    return (
      <PropertyRow label={definition.label}>
        <Slider
          definition={definition}
          value={value}
          formatValue={definition === STEP_LENGTH ? formatStepCount : undefined}
          onPreview={(next) => previewStep(index, { on: true, ...getChanges(next) })}
          onCommit={(next) => changeStep(index, { on: true, ...getChanges(next) })}
        />
      </PropertyRow>
    );
  }

  return (
    <BottomSheet
      overline={trackName}
      title={`Step ${index + 1}`}
      status={hasNoteName ? `${position} · ${formatStepNote(step)}` : position}
      graphic={
        <View style={styles.face}>
          <StepFace step={step} hasNoteName={hasNoteName} height={FACE_HEIGHT} playingStep={playingStep} />
        </View>
      }
      actions={[
        {
          icon: 'back',
          label: 'Previous step',
          onPress: () => onSelectStep((index + lengthSteps - 1) % lengthSteps),
        },
        { icon: 'next', label: 'Next step', onPress: () => onSelectStep((index + 1) % lengthSteps) },
      ]}
      footer={{
        label: 'Done',
        note: 'Changes play at once',
        icon: 'check',
        secondary: {
          label: 'Clear',
          icon: 'delete',
          onPress: () => clearStep(index),
        },
      }}
      onClose={onClose}
    >
      <PropertyBreak height={SPACING.sm} />
      <PropertyRow label="Steps">
        <StepPicker track={track} index={index} bar={bar} onSelectStep={onSelectStep} />
      </PropertyRow>
      {renderSlider(VELOCITY, step.velocity, (velocity) => ({ velocity }))}
      {renderSlider(PITCH, step.pitch, (pitch) => ({ pitch }))}
      {renderSlider(NUDGE, step.nudge, (nudge) => ({ nudge }))}
      {renderSlider(PROBABILITY, step.probability, (probability) => ({ probability }))}
      {!isOneShot &&
        renderSlider(STEP_LENGTH, step.lengthTicks / TICKS_PER_STEP, (steps) => ({
          lengthTicks: steps * TICKS_PER_STEP,
        }))}
      <PropertyRow label="Repeat">
        <RepeatPicker value={step.repeat} onChange={(repeat) => changeStep(index, { on: true, repeat })} />
      </PropertyRow>
      <PropertyRow label="Swing">
        <Switch
          label="Follow the pattern"
          note={canSwing ? undefined : 'Only steps 2, 4, 6 and so on swing.'}
          isDisabled={!canSwing}
          value={step.swing === undefined}
          onChange={(isFollowing) => changeStep(index, { swing: isFollowing ? undefined : patternSwing })}
        />
      </PropertyRow>
      {canSwing &&
        step.swing !== undefined &&
        renderSlider({ ...SWING, label: 'Step swing' }, step.swing, (swing) => ({ swing }))}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  face: { width: 44 },
  underline: {
    position: 'absolute',
    top: STRIP_HEIGHT + 3,
    height: UNDERLINE_WIDTH,
    backgroundColor: colors.text,
  },
}));
