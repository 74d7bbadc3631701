// The user's settings, which belong to the phone and not to a project.
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSerialQueue } from '../core/serialQueue';
import { NOTE_RATES } from '../core/ticks';
import type { KeyValueStore } from '../platform/KeyValueStore';
import type { Messages } from './messages';

const SETTINGS_KEY = 'settings';

export const BUFFER_FRAME_COUNTS = [64, 128, 256, 512, 1024] as const;

/** Added to the latency that the device reports. `calibrationMs` is absent until a loopback has measured it. */
const recordingOffsetSchema = z.object({ manualMs: z.number(), calibrationMs: z.number().optional() });
export type RecordingOffset = Readonly<z.infer<typeof recordingOffsetSchema>>;

const spectrumSchema = z.array(z.number()).readonly();

/** `catch` gives the default, which also replaces a stored value that is not valid. */
const settingsSchema = z.object({
  bufferFrameCount: z.literal(BUFFER_FRAME_COUNTS).catch(256),
  hasSuggestedLargerBuffer: z.boolean().catch(false),
  exportBitDepth: z.literal([16, 24]).catch(24),
  exportSampleRate: z.literal([44100, 48000]).catch(48000),
  isMetronomeOn: z.boolean().catch(false),
  countInBars: z.literal([0, 1, 2]).catch(1),
  isRecordQuantized: z.boolean().catch(true),
  isScaleLocked: z.boolean().catch(false),
  isPadVelocityFixed: z.boolean().catch(true),
  noteRepeatRate: z.enum(NOTE_RATES).catch('1/16'),
  /** By audio route id. */
  recordingOffsets: z.record(z.string(), recordingOffsetSchema).catch({}),
  disabledMidiDeviceNames: z.array(z.string()).catch([]),
  /** What Idea Rec has learned of the user's beatbox sounds. */
  taughtDrumSounds: z
    .object({ kick: spectrumSchema, snare: spectrumSchema, hihat: spectrumSchema })
    .optional()
    .catch(undefined),
  seenHintIds: z.array(z.string()).catch([]),
  lastProjectId: z.string().optional().catch(undefined),
});

export type SettingValues = Readonly<z.infer<typeof settingsSchema>>;

export type Settings = Readonly<{
  store: StoreApi<SettingValues>;
  load(): Promise<void>;
  /** Applies at once and saves in the background. */
  update(changes: Partial<SettingValues>): void;
}>;

export function createSettings(keyValueStore: KeyValueStore, messages: Messages): Settings {
  const store = createStore<SettingValues>(() => settingsSchema.parse({}));
  const enqueue = createSerialQueue();

  return {
    store,
    async load() {
      try {
        store.setState(settingsSchema.parse(JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}')));
      } catch {
        messages.showToast('Your settings could not be read, so the defaults are in use.');
      }
    },
    update(changes) {
      store.setState(changes);
      const text = JSON.stringify(store.getState());
      void messages.reportRejection(
        enqueue(() => keyValueStore.setItem(SETTINGS_KEY, text)),
        'Your settings could not be saved.',
      );
    },
  };
}
