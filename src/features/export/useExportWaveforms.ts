// The waveform of each file of an export job: estimated while it renders, then read from the files.
import { useEffect, useState } from 'react';
import { buildRenderGraph } from '../../audio/graph/buildRenderGraph';
import type { ExportPlan } from '../../export/exportPlan';
import type { Runtime } from '../../runtime/createRuntime';
import type { ExportedFile } from '../../runtime/export/createExports';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { Peaks } from '../controls/Waveform';
import { estimateWaveforms, WAVEFORM_BIN_COUNT } from './estimateWaveforms';

const SAMPLE_BIN_COUNT = 64;

/** `seconds` is the length that the peaks cover. */
type ExportWaveforms = Readonly<{ peaks: readonly Peaks[]; seconds: number }>;

async function loadEstimates({ session, peaks, ports }: Runtime, plan: ExportPlan): Promise<ExportWaveforms> {
  const project = session.getProject();
  const [notes, samplePeaks] = await Promise.all([
    ports.audioEngine.listEvents(buildRenderGraph(project), {
      scope: plan.renderScope,
      includesArpeggiator: true,
    }),
    Promise.all(
      plan.samples.map(async (sample) => {
        // A missing sample exports as silence.
        const values: Peaks = await peaks.readPeaks({ sample, binCount: SAMPLE_BIN_COUNT }).catch(() => []);
        return [sample.id, values] as const;
      }),
    ),
  ]);
  return {
    peaks: estimateWaveforms(project, plan, notes, new Map(samplePeaks)),
    seconds: plan.durationSeconds,
  };
}

async function readFiles({ ports }: Runtime, files: readonly ExportedFile[]): Promise<ExportWaveforms> {
  const { audioEngine } = ports;
  const { frameCount, sampleRate } = await audioEngine.runJob('readAudioInfo', {
    path: files[0]?.path ?? '',
  });
  const results = await Promise.all(
    files.map(({ path }) =>
      audioEngine.runJob('readPeaks', {
        path,
        startFrame: 0,
        endFrame: frameCount,
        binCount: WAVEFORM_BIN_COUNT,
      }),
    ),
  );
  return { peaks: results.map(({ values }) => values), seconds: frameCount / sampleRate };
}

/** `files` is undefined until the job is done. */
export function useExportWaveforms(
  plan: ExportPlan,
  files: readonly ExportedFile[] | undefined,
): ExportWaveforms | undefined {
  const runtime = useRuntime();
  const [waveforms, setWaveforms] = useState<ExportWaveforms>();
  useEffect(() => {
    let isCurrent = true;
    (files ? readFiles(runtime, files) : loadEstimates(runtime, plan)).then(
      (loaded) => isCurrent && setWaveforms(loaded),
      () => isCurrent && setWaveforms(undefined),
    );
    return () => {
      isCurrent = false;
    };
  }, [runtime, plan, files]);
  return waveforms;
}
