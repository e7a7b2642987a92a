import * as v from 'valibot';
import { FORMAT_VERSION, serializeVersionedJson } from '../../storage';

const cursorSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    // After a format upgrade the cursor is lost, so files skipped as too new are read again.
    version: v.literal(FORMAT_VERSION),
    files: v.array(v.object({ id: v.string(), isMergeable: v.boolean() })),
  }),
);

/** A file whose records the device has already stored. */
export type CursorEntry = v.InferOutput<typeof cursorSchema>['files'][number];

/** A null or invalid cursor covers no file. */
export function parseCursor(cursor: string | null): CursorEntry[] {
  const result = v.safeParse(cursorSchema, cursor);
  return result.success ? result.output.files : [];
}

export function serializeCursor(files: CursorEntry[]): string {
  return serializeVersionedJson({ files });
}
