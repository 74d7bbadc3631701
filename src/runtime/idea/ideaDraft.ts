// The idea that is not accepted yet, on disk: its recording, its mode and the user's fixes.
import { z } from 'zod';
import { createId } from '../../core/ids';
import { createSample } from '../../library/sampleRecords';
import { sampleSchema } from '../../project/schema';
import { discardPath, listFiles } from '../../storage/files';
import { IDEA_DIRECTORY } from '../../storage/layout';
import type { ServiceContext } from '../ServiceContext';

const DRAFT_PATH = `${IDEA_DIRECTORY}/draft.json`;

const eventSchema = z.object({
  id: z.int(),
  onsetSeconds: z.number(),
  durationSeconds: z.number(),
  row: z.int(),
  velocity: z.number(),
});

const draftSchema = z.object({
  mode: z.enum(['drums', 'melody']),
  recording: z
    .object({
      sample: sampleSchema.extend({ filePath: z.string() }),
      metronomeTiming: z.object({ originSeconds: z.number(), tempoBpm: z.number() }).optional(),
    })
    .optional(),
  /** Replaces the detected events. Absent until the user changes one. */
  editedEvents: z.array(eventSchema).readonly().optional(),
});

export type StoredIdeaDraft = Readonly<z.infer<typeof draftSchema>>;

export function createIdeaAudioPath(): string {
  return `${IDEA_DIRECTORY}/idea-${createId()}.wav`;
}

export async function writeIdeaDraft(
  { audioEngine, fileSystem }: ServiceContext,
  draft: StoredIdeaDraft,
): Promise<void> {
  await fileSystem.makeDirectory(IDEA_DIRECTORY);
  await audioEngine.writeTextFileAtomically(DRAFT_PATH, JSON.stringify(draft));
}

/** A missing or damaged file gives an empty draft. */
async function parseDraftFile({ audioEngine }: ServiceContext): Promise<StoredIdeaDraft> {
  try {
    return draftSchema.parse(JSON.parse(await audioEngine.readTextFile(DRAFT_PATH)));
  } catch {
    return { mode: 'melody' };
  }
}

/** Audio that the draft does not name was being recorded when the app closed, and replaces the draft's own. */
export async function readIdeaDraft(context: ServiceContext): Promise<StoredIdeaDraft | undefined> {
  const { audioEngine, fileSystem } = context;
  const files = await listFiles(fileSystem, IDEA_DIRECTORY);
  if (files.length === 0) return undefined;
  const draft = await parseDraftFile(context);
  const draftAudioPath = draft.recording?.sample.filePath;
  for (const { path } of files) {
    if (!path.endsWith('.wav') || path === draftAudioPath) continue;
    const info = await audioEngine.runJob('readAudioInfo', { path }).catch(() => undefined);
    if (info?.frameCount) {
      await discardIdeaAudio(context, draftAudioPath);
      const recovered = { mode: draft.mode, recording: { sample: createSample('Idea', path, info) } };
      await writeIdeaDraft(context, recovered);
      return recovered;
    }
    await discardPath(fileSystem, path);
  }
  return draftAudioPath !== undefined && (await fileSystem.exists(draftAudioPath)) ? draft : undefined;
}

/** Leaves a Library sample or a take alone. */
export async function discardIdeaAudio(
  { fileSystem }: ServiceContext,
  path: string | undefined,
): Promise<void> {
  if (path?.startsWith(`${IDEA_DIRECTORY}/`)) await discardPath(fileSystem, path);
}
