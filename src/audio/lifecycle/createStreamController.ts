// Opens and closes the device's streams, one change at a time, until they match what is required.
import { shallow } from 'zustand/vanilla/shallow';
import { createSerialQueue } from '../../core/serialQueue';
import type { AudioDevice, StreamSettings } from '../../platform/AudioDevice';

/** Attempts follow each other at once, because Android stops timers in the background. */
const OPEN_ATTEMPT_COUNT = 3;

export type StreamController = Readonly<{
  /** Never rejects. Calls that find nothing left to change cost no device call. */
  updateStreams(): Promise<void>;
  /** Makes the next update replace the open streams. */
  invalidateStreams(): void;
  /** Some Android versions keep a stream open on a route that has gone. */
  invalidateIfRouteChanged(): Promise<void>;
  isOpen(): boolean;
}>;

type Callbacks = Readonly<{
  getRequiredStreams(): StreamSettings | undefined;
  onOpenFailed(settings: StreamSettings): void;
}>;

export function createStreamController(
  device: AudioDevice,
  { getRequiredStreams, onOpenFailed }: Callbacks,
): StreamController {
  const enqueue = createSerialQueue();
  let openSettings: StreamSettings | undefined;
  let openRouteId: string | undefined;
  let isInvalid = false;

  async function openStreams(settings: StreamSettings): Promise<boolean> {
    for (let attempt = 0; attempt < OPEN_ATTEMPT_COUNT; attempt += 1) {
      const isOpened = await device.openStreams(settings).then(
        () => true,
        () => false,
      );
      if (isOpened) return true;
    }
    return false;
  }

  async function applyRequiredStreams(): Promise<void> {
    if (!isInvalid && shallow(getRequiredStreams(), openSettings)) return;
    if (openSettings) await device.closeStreams();
    openSettings = undefined;
    isInvalid = false;
    const settings = getRequiredStreams();
    if (!settings) return;
    if (!(await openStreams(settings))) return onOpenFailed(settings);
    openSettings = settings;
    openRouteId = (await device.getRoute()).id;
  }

  return {
    updateStreams: () => enqueue(applyRequiredStreams).catch(console.warn),
    invalidateStreams() {
      isInvalid = true;
    },
    invalidateIfRouteChanged: () =>
      enqueue(async () => {
        if ((await device.getRoute()).id !== openRouteId) isInvalid = true;
      }),
    isOpen: () => openSettings !== undefined,
  };
}
