// The inspector's rows that fit an audio clip and the song's grid to each other.
import { useState, type ReactElement } from 'react';
import { UserError } from '../../core/errors';
import { getTicksPerBar } from '../../core/ticks';
import { detectOnsets, selectOnsets, type Onset } from '../../library/onsets';
import { estimateTempo } from '../../library/tempoEstimation';
import { alignClipToBar, setClipSourceTempo, setTempoFromClip } from '../../project/edits/audioClips';
import { getClip, getClipSample, isInsideClip } from '../../project/edits/clips';
import type { Clip } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getEndBar, getSampleMs, getSourceMsPerBar } from '../../sequencer/clipTiming';
import { ActionRow } from '../controls/ActionList';
import { formatNumber } from '../controls/parameterText';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { Switch } from '../controls/Switch';
import { ValueField } from '../controls/ValueField';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';
import { useUndoToast } from '../studio/useUndoToast';
import { SOURCE_TEMPO } from '../tempo/sourceTempo';

type TaskName = 'follow' | 'tempo' | 'firstHit';

export function ClipTempoRows({
  clip,
  onSeek,
}: Readonly<{ clip: Clip; onSeek: (bar: number) => void }>): ReactElement {
  const { session, messages, ports } = useRuntime();
  const showUndoToast = useUndoToast();
  const project = useOpenProject((openProject) => openProject);
  const playheadBar = usePlayback(({ startTick }) => startTick) / getTicksPerBar(project.timeSig);
  const [runningTask, setRunningTask] = useState<TaskName>();
  const sample = getClipSample(project, clip);
  const isBusy = runningTask !== undefined;
  const hasPlayhead = isInsideClip(clip, playheadBar);

  function runTask(name: TaskName, task: () => Promise<void>): void {
    setRunningTask(name);
    void messages
      .reportRejection(task(), 'This audio could not be analysed.')
      .then(() => setRunningTask(undefined));
  }

  const readOnsets = async (): Promise<Onset[]> =>
    selectOnsets(await detectOnsets(ports.audioEngine, sample.filePath));
  const findSourceTempo = async (): Promise<number | undefined> =>
    clip.sourceTempoBpm ??
    sample.sourceTempoBpm ??
    estimateTempo(await readOnsets(), getSampleMs(sample) / 1000);
  const setSourceTempo = (tempoBpm: number | undefined): void =>
    void session.applyEdit((draft) => setClipSourceTempo(draft, clip.id, tempoBpm));

  async function followTempo(): Promise<void> {
    const isTake = clip.recordingSessionId !== undefined;
    setSourceTempo((isTake ? undefined : await findSourceTempo()) ?? project.tempo);
  }

  async function setProjectTempo(): Promise<void> {
    const tempoBpm = await findSourceTempo();
    if (tempoBpm === undefined) throw new UserError('No steady beat was found in this audio.');
    if (session.applyEdit((draft) => setTempoFromClip(draft, clip.id, tempoBpm)).isApplied)
      showUndoToast(`Tempo set to ${formatNumber(tempoBpm, 2)} BPM`);
  }

  function alignToBar(bar: number): void {
    if (!session.applyEdit((draft) => alignClipToBar(draft, clip.id, bar)).isApplied) return;
    const alignedBar = Math.round(bar + getClip(session.getProject(), clip.id).startBar - clip.startBar);
    onSeek(alignedBar);
    showUndoToast(`Lined up with bar ${alignedBar + 1}`);
  }

  async function alignFirstHit(): Promise<void> {
    const bars = (await readOnsets()).map(
      ({ seconds }) => clip.startBar + (1000 * seconds - clip.offsetMs) / getSourceMsPerBar(clip, project),
    );
    const firstBar = bars.find((bar) => bar >= clip.startBar && bar < getEndBar(clip));
    if (firstBar === undefined) throw new UserError('No hit was found in this clip.');
    alignToBar(firstBar);
  }

  return (
    <>
      <PropertyBreak />
      <PropertyRow label="Tempo">
        <Switch
          label="Follow tempo"
          note={runningTask === 'follow' ? 'Finding its tempo' : undefined}
          value={clip.sourceTempoBpm !== undefined}
          isDisabled={isBusy}
          onChange={(isOn) => (isOn ? runTask('follow', followTempo) : setSourceTempo(undefined))}
        />
      </PropertyRow>
      {clip.sourceTempoBpm !== undefined && (
        <PropertyRow>
          <ValueField definition={SOURCE_TEMPO} value={clip.sourceTempoBpm} onCommit={setSourceTempo} />
        </PropertyRow>
      )}
      <ActionRow
        icon="metronome"
        label="Set project tempo from this"
        isDisabled={isBusy}
        isBusy={runningTask === 'tempo'}
        onPress={() => runTask('tempo', setProjectTempo)}
      />
      <ActionRow
        icon="nudge"
        label="First hit to a bar line"
        note={clip.reversed ? 'Not while reversed' : undefined}
        isDisabled={isBusy || clip.reversed}
        isBusy={runningTask === 'firstHit'}
        onPress={() => runTask('firstHit', alignFirstHit)}
      />
      <ActionRow
        icon="song"
        label="Marked point to a bar line"
        note={hasPlayhead ? 'The audio under the playhead' : 'Tap the waveform to mark one'}
        isDisabled={isBusy || !hasPlayhead}
        onPress={() => alignToBar(playheadBar)}
      />
    </>
  );
}
