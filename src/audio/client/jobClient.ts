// Engine jobs as promises.
import type { EngineBinding } from '../EngineBinding';
import { EngineError } from '../EngineError';
import type { JobControls } from '../engineJobs';
import type { JobNotification } from './protocol';

export type StartJob = <Result extends object>(
  type: string,
  request: object,
  controls?: JobControls,
) => Promise<Result & { values: Float32Array }>;

export type JobClient = Readonly<{
  startJob: StartJob;
  handleNotification(notification: JobNotification, values: Float32Array): void;
}>;

export function createJobClient(binding: EngineBinding): JobClient {
  const listeners = new Map<number, JobClient['handleNotification']>();
  let lastJobId = 0;

  const startJob: StartJob = (type, request, { onProgress, signal } = {}) =>
    new Promise((resolve, reject) => {
      if (signal?.aborted) throw new EngineError('cancelled', `job '${type}' was cancelled before its start`);
      const jobId = (lastJobId += 1);
      const cancelJob = (): void => binding.cancelJob(jobId);
      signal?.addEventListener('abort', cancelJob);
      listeners.set(jobId, (notification, values) => {
        if (notification.type === 'jobProgress') return onProgress?.(notification.ratio);
        listeners.delete(jobId);
        signal?.removeEventListener('abort', cancelJob);
        if (notification.type === 'jobFailed')
          return reject(new EngineError(notification.code, notification.message));
        onProgress?.(1);
        // The engine's job of this type defines the result's fields.
        return resolve({ ...notification.result, values } as never);
      });
      binding.startJob(jobId, JSON.stringify({ ...request, type }));
    });

  return {
    startJob,
    handleNotification: (notification, values) => listeners.get(notification.jobId)?.(notification, values),
  };
}
