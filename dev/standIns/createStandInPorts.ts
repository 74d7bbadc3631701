// Every port but the audio engine, as stand-ins over one FileStore.
import type { Ports } from '../../src/platform/Ports';
import { createFileSystem } from '../storage/createFileSystem';
import { createZipArchive } from '../storage/createZipArchive';
import type { FileStore } from '../storage/FileStore';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';
import { createRecordingAppWindow, type RecordingAppWindow } from './createRecordingAppWindow';
import { createRecordingHaptics, type RecordingHaptics } from './createRecordingHaptics';
import { createRecordingShareSheet, type RecordingShareSheet } from './createRecordingShareSheet';
import { createScriptedAppLifecycle, type ScriptedAppLifecycle } from './createScriptedAppLifecycle';
import { createScriptedAudioDecoder, type ScriptedAudioDecoder } from './createScriptedAudioDecoder';
import { createScriptedAudioInput, type ScriptedAudioInput } from './createScriptedAudioInput';
import { createScriptedAudioOutput, type ScriptedAudioOutput } from './createScriptedAudioOutput';
import { createScriptedFilePicker, type ScriptedFilePicker } from './createScriptedFilePicker';
import { createScriptedIncomingFiles, type ScriptedIncomingFiles } from './createScriptedIncomingFiles';
import { createScriptedMidiPort, type ScriptedMidiPort } from './createScriptedMidiPort';

export type StandInPorts = Omit<Ports, 'audioEngine'> &
  Readonly<{
    appLifecycle: ScriptedAppLifecycle;
    appWindow: RecordingAppWindow;
    audioDecoder: ScriptedAudioDecoder;
    audioInput: ScriptedAudioInput;
    audioOutput: ScriptedAudioOutput;
    filePicker: ScriptedFilePicker;
    haptics: RecordingHaptics;
    incomingFiles: ScriptedIncomingFiles;
    midiPort: ScriptedMidiPort;
    shareSheet: RecordingShareSheet;
  }>;

export function createStandInPorts(fileStore: FileStore, storedItems?: Map<string, string>): StandInPorts {
  return {
    appLifecycle: createScriptedAppLifecycle(),
    appWindow: createRecordingAppWindow(),
    audioDecoder: createScriptedAudioDecoder(fileStore),
    audioInput: createScriptedAudioInput(),
    audioOutput: createScriptedAudioOutput(),
    filePicker: createScriptedFilePicker(fileStore),
    fileSystem: createFileSystem(fileStore),
    haptics: createRecordingHaptics(),
    incomingFiles: createScriptedIncomingFiles(),
    keyValueStore: createMemoryKeyValueStore(storedItems),
    midiPort: createScriptedMidiPort(),
    shareSheet: createRecordingShareSheet(fileStore),
    zipArchive: createZipArchive(fileStore),
  };
}
