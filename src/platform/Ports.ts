// Everything that an entry point hands to the app.
import type { AudioEngine } from '../audio/AudioEngine';
import type { MidiPort } from '../midi/MidiPort';
import type { AppLifecycle } from './AppLifecycle';
import type { AppWindow } from './AppWindow';
import type { AudioDecoder } from './AudioDecoder';
import type { AudioInput } from './AudioInput';
import type { AudioOutput } from './AudioOutput';
import type { FilePicker } from './FilePicker';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { IncomingFiles } from './IncomingFiles';
import type { KeyValueStore } from './KeyValueStore';
import type { ShareSheet } from './ShareSheet';
import type { ZipArchive } from './ZipArchive';

export type Ports = Readonly<{
  appLifecycle: AppLifecycle;
  appWindow: AppWindow;
  audioDecoder: AudioDecoder;
  audioEngine: AudioEngine;
  audioInput: AudioInput;
  audioOutput: AudioOutput;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  midiPort: MidiPort;
  shareSheet: ShareSheet;
  zipArchive: ZipArchive;
}>;
