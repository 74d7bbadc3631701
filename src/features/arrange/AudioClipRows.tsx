// The inspector's rows for an audio clip: its take, fades, level, stretch and pitch.
import type { ReactElement } from 'react';
import {
  defineExponential,
  defineInteger,
  defineLinear,
  defineQuadratic,
} from '../../core/parameterBuilders';
import type { ParameterDefinition } from '../../core/parameters';
import { setClipStretch, setClipValue, type ClipValueField } from '../../project/edits/audioClips';
import { PITCH_RANGE_SEMITONES, TRIM_RANGE_DB } from '../../project/limits';
import type { Clip } from '../../project/schema';
import { getTakeSample, listClipTakes, switchClipTake } from '../../recording/takeEdits';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getBarMs } from '../../sequencer/clipTiming';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { useEditHandlers } from '../studio/useEditHandlers';
import { useOpenProject } from '../studio/useOpenProject';

const GAIN = defineLinear('gainDb', 'Gain', 'dB', TRIM_RANGE_DB, 0);
const STRETCH = { ...defineExponential('stretch', 'Stretch', 'percent', [0.25, 4], 1), step: 0.01 };
const PITCH = defineInteger('pitchSemis', 'Pitch', 'semitones', PITCH_RANGE_SEMITONES, 0);

export function AudioClipRows({ clip }: Readonly<{ clip: Clip }>): ReactElement {
  const { session } = useRuntime();
  const getEditHandlers = useEditHandlers();
  const project = useOpenProject((openProject) => openProject);
  const takes = listClipTakes(project, clip);
  const clipMs = clip.lengthBars * getBarMs(project);

  const renderSlider = (field: ClipValueField, definition: ParameterDefinition): ReactElement => (
    <PropertyRow label={definition.label}>
      <Slider
        definition={definition}
        value={clip[field]}
        {...getEditHandlers((draft, value) => setClipValue(draft, clip.id, field, value))}
      />
    </PropertyRow>
  );

  // Stretch and pitch have no preview, since each of their values is rendered to a file.
  return (
    <>
      {takes.length > 1 && (
        <PropertyRow label="Take">
          <SegmentedControl
            label="Take"
            choices={takes.map((take) => ({ value: take.id, label: getTakeSample(project, take).name }))}
            value={takes.find((take) => take.sampleId === clip.refId)?.id}
            onChange={(takeId) => session.applyEdit((draft) => switchClipTake(draft, clip.id, takeId))}
          />
        </PropertyRow>
      )}
      {renderSlider('fadeInMs', defineQuadratic('fadeInMs', 'Fade in', 'ms', [0, clipMs], 0))}
      {renderSlider('fadeOutMs', defineQuadratic('fadeOutMs', 'Fade out', 'ms', [0, clipMs], 0))}
      <PropertyRow label="Stretch">
        <Slider
          definition={STRETCH}
          value={clip.stretch}
          onCommit={(stretch) => session.applyEdit((draft) => setClipStretch(draft, clip.id, stretch))}
        />
      </PropertyRow>
      <PropertyRow label="Pitch">
        <Slider
          definition={PITCH}
          value={clip.pitchSemis}
          onCommit={(pitch) =>
            session.applyEdit((draft) => setClipValue(draft, clip.id, 'pitchSemis', pitch))
          }
        />
      </PropertyRow>
      {renderSlider('gainDb', GAIN)}
    </>
  );
}
