// The WAV files of the factory kits, which the engine synthesizes on first use.
import type { AudioFileInfo } from '../audio/engineJobs';
import { findById } from '../core/arrays';
import { createSerialQueue } from '../core/serialQueue';
import type { DrumRecipe } from '../instruments/kits/drumRecipe';
import { FACTORY_KITS } from '../instruments/kits/factoryKits';
import { createEmptyKitTemplate } from '../project/edits/kits';
import { requireEntity } from '../project/lookups';
import type { KitTemplate, Sample } from '../project/schema';
import type { StorageContext } from '../storage/documentStore';
import { getAudioPath } from '../storage/layout';
import { createSample } from './sampleRecords';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

export type FactorySounds = Readonly<{
  /** Pass the result to addKit or swapKit. Without `kitId`, loads the kit of a new project. */
  loadKit(kitId?: string): Promise<KitTemplate>;
  /** Writes again whichever of these samples are factory sounds with a missing file. */
  restoreSamples(samples: readonly Sample[]): Promise<void>;
  listPaths(): string[];
}>;

/** A changed recipe gets a new file, so projects that use the old sound keep it. */
function getSoundPath(recipe: DrumRecipe): string {
  const text = JSON.stringify(recipe);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return getAudioPath(`factory-${(hash >>> 0).toString(16)}`);
}

export function createFactorySounds({ fileSystem, audioEngine }: StorageContext): FactorySounds {
  const enqueue = createSerialQueue();
  const recipesByPath = new Map(
    FACTORY_KITS.flatMap((kit) => kit.pads).map(({ recipe }) => [getSoundPath(recipe), recipe]),
  );

  function ensureSound(path: string, recipe: DrumRecipe): Promise<AudioFileInfo> {
    return enqueue(async () =>
      (await fileSystem.exists(path))
        ? audioEngine.runJob('readAudioInfo', { path }).catch(() => synthesizeSound(path, recipe))
        : synthesizeSound(path, recipe),
    );
  }

  function synthesizeSound(outputPath: string, recipe: DrumRecipe): Promise<AudioFileInfo> {
    return audioEngine.runJob('synthesizeDrum', { recipe, outputPath });
  }

  return {
    async loadKit(kitId) {
      const kit = requireEntity(kitId === undefined ? FACTORY_KITS[0] : findById(FACTORY_KITS, kitId), 'kit');
      const template = { ...createEmptyKitTemplate(), name: kit.name };
      for (const pad of template.pads) {
        const factoryPad = kit.pads[pad.index];
        if (!factoryPad) continue;
        const { name, role, chokeGroup, gainDb, recipe } = factoryPad;
        const path = getSoundPath(recipe);
        const sample = createSample(name, path, await ensureSound(path, recipe));
        template.samples.push(sample);
        Object.assign(pad, { sampleId: sample.id, role, chokeGroup, gainDb });
      }
      return template;
    },
    async restoreSamples(samples) {
      for (const { filePath } of samples) {
        const recipe = recipesByPath.get(filePath);
        if (recipe) await ensureSound(filePath, recipe);
      }
    },
    listPaths: () => [...recipesByPath.keys()],
  };
}
