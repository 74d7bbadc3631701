// The recording services, put together.
import type { LibraryService } from '../library/createLibrary';
import type { Playback } from '../playback/createPlayback';
import type { Projects } from '../projects/createProjects';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';
import { calibrateInput } from './calibrateInput';
import { createInput, type Input } from './createInput';
import { createPadRecorder, type PadRecorder } from './createPadRecorder';
import { createRecorder, type Recorder } from './createRecorder';
import { createTakeSender, type TakeSender } from './createTakeSender';
import { createTakeStore } from './createTakeStore';

export type Recording = Readonly<{
  input: Input & Readonly<{ calibrateLatency(): Promise<number> }>;
  recorder: Recorder & TakeSender & Readonly<{ recoverRecordings(): Promise<void> }>;
  padRecorder: PadRecorder;
}>;

type Services = Readonly<{
  session: Session;
  playback: Playback;
  projects: Projects;
  library: LibraryService;
}>;

export function createRecording(context: ServiceContext, services: Services): Recording {
  const input = createInput(context);
  const takeStore = createTakeStore(context, services.projects, services.library);
  return {
    input: { ...input, calibrateLatency: () => calibrateInput(context, services.session, input) },
    recorder: {
      ...createRecorder(context, { ...services, input, takeStore }),
      ...createTakeSender(context, services),
      recoverRecordings: takeStore.recoverRecordings,
    },
    padRecorder: createPadRecorder(context, { ...services, input }),
  };
}
