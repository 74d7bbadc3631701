// Validates a large document against a zod object schema in slices: one list item at a time.
import { z } from 'zod';
import type { SlicedTask } from './slicing';

/** The first value that a schema refused. `path` reads like "patterns.0.swing". */
export class SchemaError extends Error {
  override readonly name = 'SchemaError';

  constructor(readonly path: string) {
    super(`Invalid value at ${path}`);
  }
}

type SplitSchema = Readonly<{
  /** Checks everything but the items of the lists. */
  shallowSchema: z.ZodType<Record<string, unknown>>;
  itemSchemas: readonly (readonly [key: string, itemSchema: z.ZodObject])[];
}>;

const splitSchemas = new Map<z.ZodObject, SplitSchema>();

function splitSchema(schema: z.ZodObject): SplitSchema {
  const cached = splitSchemas.get(schema);
  if (cached) return cached;
  const shape = { ...schema.shape };
  const itemSchemas: [string, z.ZodObject][] = [];
  for (const [key, field] of Object.entries(shape)) {
    if (field instanceof z.ZodArray && field.element instanceof z.ZodObject) {
      itemSchemas.push([key, field.element]);
      shape[key] = field.clone({ ...field.def, element: z.unknown() });
    }
  }
  const split = { shallowSchema: z.object(shape), itemSchemas };
  splitSchemas.set(schema, split);
  return split;
}

function* parseObject(schema: z.ZodObject, value: unknown, path: string): SlicedTask<unknown> {
  const { shallowSchema, itemSchemas } = splitSchema(schema);
  const result = shallowSchema.safeParse(value);
  if (!result.success) throw new SchemaError(path + (result.error.issues[0]?.path.join('.') ?? ''));
  yield;
  for (const [key, itemSchema] of itemSchemas) {
    const items = result.data[key] as unknown[];
    for (let index = 0; index < items.length; index += 1) {
      items[index] = yield* parseObject(itemSchema, items[index], `${path}${key}.${index}.`);
    }
  }
  return result.data;
}

/** Gives the result of `schema.parse(value)`. Throws a SchemaError. */
export function* parseWithSchema<Schema extends z.ZodObject>(
  schema: Schema,
  value: unknown,
): SlicedTask<z.infer<Schema>> {
  return (yield* parseObject(schema, value, '')) as z.infer<Schema>;
}
