// Creates the app's stores and services from its ports.
import { createTaskRunner } from '../core/slicing';
import { createFactorySounds, type FactorySounds } from '../library/factorySounds';
import { createPeakReader, type PeakReader } from '../library/peaks';
import type { Ports } from '../platform/Ports';
import { createAudioSweeper, type AudioSweeper } from '../storage/audioSweeper';
import { discardPath, listTemporaryPaths } from '../storage/files';
import { followAudioDemand } from './audioLifecycle/followAudioDemand';
import { createAutomation, type Automation } from './automation/createAutomation';
import { suggestBufferOnUnderrun } from './bufferSuggestion';
import { createExports, type Exports } from './export/createExports';
import { createPackages, type Packages } from './export/createPackages';
import { createIdeaRecorder, type IdeaRecorder } from './idea/createIdeaRecorder';
import { importIncomingFiles } from './importIncomingFiles';
import { createImporter, type Importer } from './library/createImporter';
import { createLibrary, type LibraryService } from './library/createLibrary';
import { createMessages, type Messages } from './messages';
import { createMidi, type Midi } from './midi/createMidi';
import { createPerformance, type Performance } from './performance/createPerformance';
import { createPlayback, type Playback } from './playback/createPlayback';
import { manageDerivedAudio } from './playback/manageDerivedAudio';
import { createProjects, type Projects } from './projects/createProjects';
import { createRecording, type Recording } from './recording/createRecording';
import { createSession, type Session } from './session/createSession';
import { createSettings, type Settings } from './settings';
import { createRecentlyDeleted, type RecentlyDeleted } from './storage/createRecentlyDeleted';
import { createStorageUsage, type StorageUsage } from './storage/createStorageUsage';

export type Runtime = Recording &
  Readonly<{
    ports: Ports;
    messages: Messages;
    settings: Settings;
    session: Session;
    playback: Playback;
    performance: Performance;
    automation: Automation;
    midi: Midi;
    ideaRecorder: IdeaRecorder;
    projects: Projects;
    factorySounds: FactorySounds;
    library: LibraryService;
    importer: Importer;
    peaks: PeakReader;
    exports: Exports;
    packages: Packages;
    storageUsage: StorageUsage;
    recentlyDeleted: RecentlyDeleted;
    sweeper: AudioSweeper;
    /** Loads the settings, the projects and the library, and reopens the last project. Never rejects. */
    start(): Promise<void>;
    /** Writes every unsaved document. Never rejects; resolves with whether all were written. */
    saveNow(): Promise<boolean>;
    /** Ends timers and subscriptions without saving. */
    dispose(): void;
  }>;

export function createRuntime(ports: Ports): Runtime {
  const { appLifecycle, audioEngine, fileSystem, haptics, keyValueStore } = ports;
  const taskRunner = createTaskRunner();
  const messages = createMessages();
  const settings = createSettings(keyValueStore, messages);
  const sweeper = createAudioSweeper({ ...ports, taskRunner });
  const context = { ...ports, taskRunner, messages, settings, sweeper };

  const session = createSession(messages, haptics);
  const playback = createPlayback(context, session);
  const performance = createPerformance(context, session, playback);
  const automation = createAutomation(messages, session, playback);
  const factorySounds = createFactorySounds(context);
  const projects = createProjects(context, session, factorySounds);
  const library = createLibrary(context);
  const recentlyDeleted = createRecentlyDeleted(context, { session, projects, library });
  const recording = createRecording(context, { session, playback, projects, library });
  const midi = createMidi(context, { session, performance, automation });
  const ideaRecorder = createIdeaRecorder(context, {
    session,
    playback,
    factorySounds,
    input: recording.input,
  });
  const importer = createImporter(context, library);
  const exportService = createExports(context, session);
  const packages = createPackages(context, projects, library);
  const autosaves = [projects.autosave, library.autosave];

  sweeper.addRoots(session.listAudioPaths);
  sweeper.addRoots(factorySounds.listPaths);
  const subscriptions = [
    playback.dispose,
    recording.input.dispose,
    performance.dispose,
    automation.dispose,
    manageDerivedAudio(context, { session, playback, exports: exportService }),
    suggestBufferOnUnderrun(audioEngine, settings, messages),
    appLifecycle.subscribe((state) => {
      [taskRunner, ...autosaves].forEach((worker) => worker.setBackgrounded(state === 'background'));
    }),
  ];

  return {
    ...recording,
    ports,
    messages,
    settings,
    session,
    playback,
    performance,
    automation,
    projects,
    factorySounds,
    library,
    midi,
    ideaRecorder,
    importer,
    peaks: createPeakReader(audioEngine),
    exports: exportService,
    storageUsage: createStorageUsage(context, { session, projects, library }),
    packages,
    recentlyDeleted,
    sweeper,
    async start() {
      const [stalePaths] = await Promise.all([listTemporaryPaths(fileSystem), settings.load()]);
      await Promise.all([
        messages.reportRejection(projects.load(), 'Your projects could not be read.'),
        library.load(),
        ideaRecorder.loadDraft(),
      ]);
      await recording.recorder.recoverRecordings();
      midi.startListening();
      subscriptions.push(
        followAudioDemand(context, { playback, performance, midi, exports: exportService }),
        importIncomingFiles(context, { importer, packages }),
      );
      // An interrupted export can leave gigabytes, so start-up does not wait for their deletion.
      stalePaths.forEach((path) => void discardPath(fileSystem, path));
      void messages.reportRejection(
        recentlyDeleted.deleteExpiredItems(),
        'Recently deleted could not be cleaned up.',
      );
    },
    saveNow: async () => (await Promise.all(autosaves.map((autosave) => autosave.flush()))).every(Boolean),
    dispose() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      autosaves.forEach((autosave) => autosave.stopTimers());
    },
  };
}
