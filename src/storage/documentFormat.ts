// Turns parsed JSON into a valid document of the current format version: migration, schema, then repairs.
import type { z } from 'zod';
import { UserError } from '../core/errors';
import { parseWithSchema, SchemaError } from '../core/slicedSchema';
import type { SlicedTask } from '../core/slicing';

/** Turns a document of one version into one of the next. */
export type Migration = (document: Readonly<Record<string, unknown>>) => Record<string, unknown>;

export type DocumentFormat<Document> = Readonly<{
  /** The user's word for the document, such as "project". */
  label: string;
  version: number;
  schema: z.ZodObject & z.ZodType<Document>;
  /** By the version that each one reads. */
  migrations: Readonly<Record<number, Migration>>;
  /** Changes the document in place and returns a sentence for each repair. Throws a UserError to refuse it. */
  repairDocument?(document: Document): SlicedTask<string[]>;
}>;

export type DecodedDocument<Document> = Readonly<{
  document: Document;
  sourceVersion: number;
  repairs: readonly string[];
}>;

export class NewerFormatError extends UserError {
  constructor(label: string) {
    super(`This ${label} was made by a newer version of Tactus. Update Tactus to open it.`);
  }
}

/** `cause` completes the sentence "This project is damaged: ...". */
export class DamagedDocumentError extends UserError {
  constructor(label: string, cause: string) {
    super(`This ${label} is damaged: ${cause}.`);
  }
}

function describeSchemaError({ path }: SchemaError): string {
  return /effects\.\d+\.type$/.test(path) ? 'it uses an unknown effect' : `the value at ${path} is not valid`;
}

export function* decodeDocument<Document>(
  format: DocumentFormat<Document>,
  value: unknown,
): SlicedTask<DecodedDocument<Document>> {
  let fields: Record<string, unknown> = typeof value === 'object' ? { ...value } : {};
  const sourceVersion = fields.version;
  if (typeof sourceVersion !== 'number') throw new DamagedDocumentError(format.label, 'it has no version');
  if (sourceVersion > format.version) throw new NewerFormatError(format.label);
  for (let version = sourceVersion; version < format.version; version += 1) {
    const migration = format.migrations[version];
    if (!migration) throw new DamagedDocumentError(format.label, 'its version is unknown');
    fields = { ...migration(fields), version: version + 1 };
  }
  try {
    const document = (yield* parseWithSchema(format.schema, fields)) as Document;
    return {
      document,
      sourceVersion,
      repairs: format.repairDocument ? yield* format.repairDocument(document) : [],
    };
  } catch (error) {
    throw error instanceof SchemaError
      ? new DamagedDocumentError(format.label, describeSchemaError(error))
      : error;
  }
}
