// One visit to the Sample Editor: its undo history, and the saving of each step.
// A pad is changed in its project. A Library sample or a take keeps its audio, and edits of that go to a Library copy.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { findById, removeWhere } from '../../core/arrays';
import { getFrameRange } from '../../core/frameRange';
import { createId } from '../../core/ids';
import { editSampleRange, stretchSample, type RangeEdit } from '../../library/audioEdits';
import { setPadSound, type PadSound } from '../../project/edits/pads';
import { createHistory, recordEdit, redoEdit, undoEdit, type History } from '../../project/history';
import { findPad } from '../../project/lookups';
import { fitName } from '../../project/names';
import type { Sample } from '../../project/schema';
import { setTakeSourceTempo } from '../../recording/takeEdits';
import type { Runtime } from '../createRuntime';

/** `id` is that of a pad, a Library sample or a take. */
export type EditorTarget = Readonly<{ kind: 'pad' | 'library' | 'take'; id: string }>;

/** `runningEdit` is set while a file is being written, and other changes are then ignored. */
type EditorState = Readonly<{ history: History<PadSound>; runningEdit: RangeEdit | 'stretch' | undefined }>;

export type SampleEditor = Readonly<{
  target: EditorTarget;
  store: StoreApi<EditorState>;
  /** One undo step that writes no audio. */
  changeSound(changes: Partial<PadSound>): void;
  /** The calls that write audio show a failure as a message, and never reject. */
  editRange(edit: RangeEdit): Promise<void>;
  /** Writes the sample at another pitch, or at `tempoBpm` instead of its source tempo. */
  stretchAudio(options: Readonly<{ semitones?: number; tempoBpm?: number }>): Promise<void>;
  undo(): void;
  redo(): void;
  /** The audio of every undo and redo step, to keep from clean-up. */
  listAudioPaths(): string[];
}>;

function findSound({ session, library }: Runtime, { kind, id }: EditorTarget): PadSound | undefined {
  const { project } = session.store.getState();
  const pad = kind === 'pad' && project ? findPad(project, id) : undefined;
  const sample =
    kind === 'library'
      ? findById(library.store.getState().library.samples, id)
      : findById(project?.samples ?? [], (pad ?? findById(project?.takes ?? [], id))?.sampleId);
  if (!sample) return undefined;
  if (!pad) return { sample, start: 0, end: 1, pitch: 0, warp: false };
  const { start, end, pitch, warp, sourceTempoBpm = sample.sourceTempoBpm } = pad;
  return { sample: { ...sample, sourceTempoBpm }, start, end, pitch, warp };
}

/** Returns undefined when the target has no sample. */
export function createSampleEditor(runtime: Runtime, target: EditorTarget): SampleEditor | undefined {
  const { session, library, messages, sweeper, ports } = runtime;
  const initialSound = findSound(runtime, target);
  if (!initialSound) return undefined;
  const original = initialSound.sample;
  const projectId = session.store.getState().project?.id;
  const copyId = createId();
  const store = createStore<EditorState>(() => ({
    history: createHistory(initialSound),
    runningEdit: undefined,
  }));
  const getSound = (): PadSound => store.getState().history.present;

  function saveToLibrary(sample: Sample): boolean {
    return library.applyEdit((draft) => {
      removeWhere(draft.samples, ({ id }) => id === copyId);
      const originalRecord = findById(draft.samples, original.id);
      if (sample.filePath !== original.filePath) {
        const name = fitName(original.name, ' edit');
        draft.samples.push({ ...sample, id: copyId, name, folderId: originalRecord?.folderId });
      } else if (originalRecord) originalRecord.sourceTempoBpm = sample.sourceTempoBpm;
    }).isApplied;
  }

  /** An edit or a recording can finish after the user has left the editor, and changed the pad or the project. */
  function saveToPad(sound: PadSound): boolean {
    const isSamePad =
      session.store.getState().project?.id === projectId &&
      findSound(runtime, target)?.sample.filePath === getSound().sample.filePath;
    if (isSamePad) return session.applyEdit((project) => setPadSound(project, target.id, sound)).isApplied;
    messages.showToast('The pad has changed, so the edit was not applied.');
    return false;
  }

  function saveTakeTempo({ filePath, sourceTempoBpm }: Sample): boolean {
    if (target.kind !== 'take' || filePath !== original.filePath) return true;
    return session.applyEdit((project) => setTakeSourceTempo(project, target.id, sourceTempoBpm)).isApplied;
  }

  function saveSound(sound: PadSound): boolean {
    if (target.kind === 'pad') return saveToPad(sound);
    return sound.sample === getSound().sample || (saveToLibrary(sound.sample) && saveTakeTempo(sound.sample));
  }

  function changeHistory(getNext: (history: History<PadSound>) => History<PadSound>): void {
    const { history, runningEdit } = store.getState();
    const next = runningEdit ? history : getNext(history);
    if (next !== history && saveSound(next.present)) store.setState({ history: next });
  }

  function changeSound(changes: Partial<PadSound>): void {
    changeHistory((history) => recordEdit(history, { ...history.present, ...changes }));
  }

  async function runAudioEdit(
    runningEdit: EditorState['runningEdit'],
    writeAudio: () => Promise<Partial<PadSound>>,
  ): Promise<void> {
    if (store.getState().runningEdit) return;
    store.setState({ runningEdit });
    await sweeper.protectAudio(async () => {
      const changes = await messages.reportRejection(writeAudio(), 'The edit could not be saved.');
      store.setState({ runningEdit: undefined });
      if (changes) changeSound(changes);
    });
  }

  return {
    target,
    store,
    changeSound,
    editRange: (edit) =>
      runAudioEdit(edit, async () => {
        const sample = await editSampleRange(ports, getSound().sample, getFrameRange(getSound()), edit);
        return edit === 'crop' ? { sample, start: 0, end: 1 } : { sample };
      }),
    stretchAudio: ({ semitones = 0, tempoBpm }) =>
      runAudioEdit('stretch', async () => {
        const { sample } = getSound();
        const ratio = tempoBpm && sample.sourceTempoBpm ? sample.sourceTempoBpm / tempoBpm : 1;
        const stretched = await stretchSample(ports, sample, ratio, semitones);
        return { sample: ratio === 1 ? stretched : { ...stretched, sourceTempoBpm: tempoBpm } };
      }),
    undo: () => changeHistory(undoEdit),
    redo: () => changeHistory(redoEdit),
    listAudioPaths() {
      const { past, present, future } = store.getState().history;
      return [...past, present, ...future].map(({ sample }) => sample.filePath);
    },
  };
}
