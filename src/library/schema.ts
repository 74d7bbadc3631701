// The library document: the user's samples, folders, kits and presets. No project depends on it.
import { z } from 'zod';
import {
  arpSchema,
  idSchema,
  kitTemplateSchema,
  nameSchema,
  sampleSchema,
  soundSchema,
} from '../project/schema';

export const LIBRARY_FORMAT_VERSION = 1;

const folderSchema = z.object({ id: idSchema, name: nameSchema, parentId: idSchema.optional() });
/** A saved kit holds its own copies of the sample records. */
const savedKitSchema = kitTemplateSchema.extend({ id: idSchema });
const userPresetSchema = soundSchema.extend({
  id: idSchema,
  name: nameSchema,
  user: z.literal(true),
  arp: arpSchema.optional(),
});

export const librarySchema = z.object({
  version: z.literal(LIBRARY_FORMAT_VERSION),
  folders: z.array(folderSchema),
  samples: z.array(sampleSchema),
  kits: z.array(savedKitSchema),
  presets: z.array(userPresetSchema),
});

export type Library = z.infer<typeof librarySchema>;
export type Folder = z.infer<typeof folderSchema>;
export type UserPreset = z.infer<typeof userPresetSchema>;

export type LibraryItemKind = 'sample' | 'folder' | 'kit' | 'preset';

export function createEmptyLibrary(): Library {
  return { version: LIBRARY_FORMAT_VERSION, folders: [], samples: [], kits: [], presets: [] };
}
