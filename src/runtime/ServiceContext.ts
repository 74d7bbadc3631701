// What every service is built from.
import type { TaskRunner } from '../core/slicing';
import type { Ports } from '../platform/Ports';
import type { AudioSweeper } from '../storage/audioSweeper';
import type { Messages } from './messages';
import type { Settings } from './settings';

export type ServiceContext = Ports &
  Readonly<{ messages: Messages; settings: Settings; sweeper: AudioSweeper; taskRunner: TaskRunner }>;
