// Every port but the audio engine, as stand-ins over one FileStore.
import type { Ports } from '../../src/platform/Ports';
import { createFileSystem } from '../storage/createFileSystem';
import { createZipArchive } from '../storage/createZipArchive';
import type { FileStore } from '../storage/FileStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createRecordingHaptics, type RecordingHaptics } from './createRecordingHaptics';
import { createRecordingShareSheet, type RecordingShareSheet } from './createRecordingShareSheet';
import { createScriptedAppLifecycle, type ScriptedAppLifecycle } from './createScriptedAppLifecycle';
import { createScriptedAudioDecoder, type ScriptedAudioDecoder } from './createScriptedAudioDecoder';
import { createScriptedAudioInput, type ScriptedAudioInput } from './createScriptedAudioInput';
import { createScriptedFilePicker, type ScriptedFilePicker } from './createScriptedFilePicker';

export type StandInPorts = Omit<Ports, 'audioEngine'> &
  Readonly<{
    appLifecycle: ScriptedAppLifecycle;
    audioDecoder: ScriptedAudioDecoder;
    audioInput: ScriptedAudioInput;
    filePicker: ScriptedFilePicker;
    haptics: RecordingHaptics;
    shareSheet: RecordingShareSheet;
  }>;

export function createStandInPorts(fileStore: FileStore, storedItems?: Map<string, string>): StandInPorts {
  return {
    appLifecycle: createScriptedAppLifecycle(),
    audioDecoder: createScriptedAudioDecoder(fileStore),
    audioInput: createScriptedAudioInput(),
    filePicker: createScriptedFilePicker(fileStore),
    fileSystem: createFileSystem(fileStore),
    haptics: createRecordingHaptics(),
    keyValueStore: createMemoryKeyValueStore(storedItems),
    shareSheet: createRecordingShareSheet(fileStore),
    zipArchive: createZipArchive(fileStore),
  };
}
