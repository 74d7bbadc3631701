// The state of the Export screen: its options, their check, and the open project's job.
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import type { ExportOptions } from '../../export/exportPlan';
import { useAppNavigation } from '../../navigation/routes';
import type { ExportCheck, ExportJob, Exports } from '../../runtime/export/createExports';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useOpenProject } from '../studio/useOpenProject';

type Destination = Parameters<Exports['sendFiles']>[0];

export type ExportState = Readonly<{
  options: ExportOptions;
  /** Undefined until the first check ends. */
  check: ExportCheck | undefined;
  job: ExportJob | undefined;
  isRunning: boolean;
  /** Set while the files are packed and handed over. */
  activeDestination: Destination | undefined;
  changeOptions(changes: Partial<ExportOptions>): void;
  startExport(): Promise<void>;
  cancelExport(): void;
  sendFiles(destination: Destination): Promise<void>;
}>;

function isJobRunning(job: ExportJob | undefined): boolean {
  return job?.state === 'queued' || job?.state === 'rendering';
}

/** The result of `shownJobId` is shown even if the project has changed since. */
export function useExport(shownJobId: string | undefined): ExportState {
  const { exports, messages, ports, session, settings } = useRuntime();
  const navigation = useAppNavigation();
  const projectId = useOpenProject((project) => project.id);
  // A job that ended while the screen was closed may be older than the project.
  const [staleJobId] = useState(() => {
    const { job } = exports.store.getState();
    const isStale = !isJobRunning(job) && job?.projectUpdatedAt !== session.getProject().updatedAt;
    return isStale && job?.id !== shownJobId ? job?.id : undefined;
  });
  const job = useStore(exports.store, ({ job: latest }) =>
    latest?.projectId === projectId && latest.state !== 'cancelled' && latest.id !== staleJobId
      ? latest
      : undefined,
  );
  const [options, setOptions] = useState(() => job?.plan.options ?? exports.getDefaultOptions());
  const [check, setCheck] = useState<ExportCheck>();
  const [activeDestination, setActiveDestination] = useState<Destination>();

  useEffect(() => {
    let isCurrent = true;
    const runCheck = (): void =>
      void messages
        .reportRejection(exports.checkExport(options), 'The free space could not be checked.')
        .then((result) => isCurrent && setCheck(result));
    runCheck();
    // The user may have left to clear some space.
    const unsubscribe = ports.appLifecycle.subscribe((state) => state === 'foreground' && runCheck());
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [exports, messages, options, ports]);

  // A running job outlives the screen; an ended one does not, as later edits would make it stale.
  useEffect(() => exports.clearJob, [exports]);

  return {
    options,
    check,
    job,
    isRunning: isJobRunning(job),
    activeDestination,
    cancelExport: exports.cancelExport,
    changeOptions(changes) {
      exports.clearJob();
      setOptions({ ...options, ...changes });
      if (changes.sampleRate) settings.update({ exportSampleRate: changes.sampleRate });
    },
    async startExport() {
      const endedJob = await messages.reportRejection(exports.startExport(options));
      if (!endedJob || endedJob.state === 'cancelled') return;
      const text = endedJob.state === 'failed' ? endedJob.message : 'Export finished';
      if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(text);
      else
        messages.showToast(text, {
          label: 'Show',
          run: () => navigation.navigate('Export', { jobId: endedJob.id }),
        });
    },
    async sendFiles(destination) {
      setActiveDestination(destination);
      await messages.reportRejection(exports.sendFiles(destination), 'The export could not be sent.');
      setActiveDestination(undefined);
    },
  };
}
