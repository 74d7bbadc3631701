// Everything that an entry point hands to the app.
import type { AudioEngine } from '../audio/AudioEngine';
import type { AppLifecycle } from './AppLifecycle';
import type { AudioDecoder } from './AudioDecoder';
import type { AudioInput } from './AudioInput';
import type { FilePicker } from './FilePicker';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { ShareSheet } from './ShareSheet';
import type { ZipArchive } from './ZipArchive';

export type Ports = Readonly<{
  appLifecycle: AppLifecycle;
  audioDecoder: AudioDecoder;
  audioEngine: AudioEngine;
  audioInput: AudioInput;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  shareSheet: ShareSheet;
  zipArchive: ZipArchive;
}>;
