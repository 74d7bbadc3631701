// Sends a take to a pad, the Library, a track or a channel, and lets it be heard in place first.
import { findById } from '../../core/arrays';
import { createId } from '../../core/ids';
import { addLibrarySample } from '../../library/edits';
import { getChannel } from '../../project/edits/channels';
import { reserveEmptyPad } from '../../project/edits/pads';
import { getPad } from '../../project/lookups';
import type { Effect, Project } from '../../project/schema';
import { putRecordingOnPad, sendTakeToChannel, sendTakeToTrack } from '../../recording/destinations';
import {
  createPitchEffect,
  renderCorrectedCopy,
  type PitchSettings,
} from '../../recording/renderCorrectedCopy';
import { findSoundStartMs } from '../../recording/soundStart';
import { getTake, getTakeSample } from '../../recording/takeEdits';
import { assertFreeSpace } from '../../storage/freeSpace';
import { getAudioPath, RECORDING_FILE_PREFIX } from '../../storage/layout';
import type { LibraryService } from '../library/createLibrary';
import type { Playback } from '../playback/createPlayback';
import type { ServiceContext } from '../ServiceContext';
import type { Session } from '../session/createSession';

/** `channelId` is absent for a new channel, and `pitch` while correction is off. */
export type TakeDestination = Readonly<{
  kind: 'pad' | 'library' | 'track' | 'channel';
  channelId?: string;
  pitch?: PitchSettings;
}>;

export type TakeSender = Readonly<{
  /** One undo step. Resolves with where the take went, in the user's words, or undefined when it was refused. */
  sendTake(takeId: string, destination: TakeDestination): Promise<string | undefined>;
  /** Plays the song from the take's start with the take on its channel, without changing the project. */
  auditionTake(takeId: string, destination: TakeDestination): void;
  /** Stops playback if it is auditioning this take. */
  endAudition(takeId: string): void;
}>;

type Services = Readonly<{ session: Session; playback: Playback; library: LibraryService }>;

const createOptionalEffect = ({ pitch }: TakeDestination): Effect | undefined =>
  pitch && createPitchEffect(pitch);

export function createTakeSender(
  { audioEngine, fileSystem, sweeper }: ServiceContext,
  { session, playback, library }: Services,
): TakeSender {
  let auditionedTakeId: string | undefined;

  async function sendToLibrary(
    project: Project,
    takeId: string,
    pitch: PitchSettings | undefined,
  ): Promise<string | undefined> {
    const dry = getTakeSample(project, getTake(project, takeId));
    const sample = {
      ...dry,
      id: createId(),
      filePath: pitch ? getAudioPath(RECORDING_FILE_PREFIX + createId()) : dry.filePath,
    };
    if (pitch) {
      await assertFreeSpace(fileSystem, await fileSystem.getFileSize(dry.filePath));
      await renderCorrectedCopy(audioEngine, dry, pitch, sample.filePath);
    }
    return library.applyEdit((draft) => void addLibrarySample(draft, sample)).isApplied
      ? 'the Library'
      : undefined;
  }

  async function sendTake(takeId: string, destination: TakeDestination): Promise<string | undefined> {
    const project = session.getProject();
    const { kind, channelId } = destination;
    if (kind === 'library')
      return sweeper.protectAudio(() => sendToLibrary(project, takeId, destination.pitch));
    const sample = getTakeSample(project, getTake(project, takeId));
    const startMs = kind === 'pad' ? await findSoundStartMs(audioEngine, sample) : 0;
    const { kitId, patternSlot } = session.selection.getState();
    const effect = createOptionalEffect(destination);
    const result = session.applyEdit((draft) => {
      getTake(draft, takeId);
      if (kind === 'channel')
        return {
          text: `the channel “${getChannel(draft, sendTakeToChannel(draft, takeId, channelId, effect)).name}”`,
        };
      const padId = reserveEmptyPad(draft, kitId);
      if (kind === 'track')
        return {
          text: `a track of pattern ${patternSlot}`,
          selection: { padId, trackId: sendTakeToTrack(draft, takeId, patternSlot, padId, effect) },
        };
      putRecordingOnPad(draft, padId, sample, startMs, effect);
      return { text: `pad ${getPad(draft, padId).index + 1}`, selection: { padId } };
    });
    if (!result.isApplied) return undefined;
    if ('selection' in result.value) session.select(result.value.selection ?? {});
    return result.value.text;
  }

  function previewTake(takeId: string, destination: TakeDestination): void {
    const channelId = destination.kind === 'channel' ? destination.channelId : undefined;
    session.previewEdit((draft) => {
      const { recordingSessionId } = getTake(draft, takeId);
      draft.clips = draft.clips.filter((clip) => clip.recordingSessionId !== recordingSessionId);
      sendTakeToChannel(draft, takeId, channelId, createOptionalEffect(destination));
    });
  }

  /** Every edit ends the preview, also one of the take's own timing. */
  function restorePreview(takeId: string, destination: TakeDestination): void {
    const project = session.getProject();
    if (session.audibleProject.getState().project !== project) return;
    if (findById(project.takes, takeId)) previewTake(takeId, destination);
    else playback.stop();
  }

  return {
    sendTake,
    endAudition: (takeId) => (takeId === auditionedTakeId ? playback.stop() : undefined),
    auditionTake(takeId, destination) {
      playback.stop();
      previewTake(takeId, destination);
      const { mode, startTick } = playback.store.getState();
      playback.setMode('song');
      playback.seek(getTake(session.getProject(), takeId).startTick);
      playback.play();
      auditionedTakeId = takeId;
      const unsubscribeFromEdits = session.audibleProject.subscribe(() =>
        restorePreview(takeId, destination),
      );
      const unsubscribe = playback.store.subscribe(({ phase }) => {
        if (phase !== 'stopped') return;
        unsubscribe();
        unsubscribeFromEdits();
        auditionedTakeId = undefined;
        session.clearPreview();
        playback.setMode(mode);
        playback.seek(startTick);
      });
    },
  };
}
