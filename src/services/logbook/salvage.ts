import * as v from 'valibot';

// Bounds the scan of an unterminated object. A record with the longest note is under 4,000.
const MAX_ENTRY_LENGTH = 10_000;

const entrySchema = v.pipe(v.string(), v.parseJson(), v.looseObject({ id: v.string() }));

/** Returns the text of the object that opens at `startIndex`, or "" if it does not close. */
function sliceObject(text: string, startIndex: number): string {
  const endIndex = Math.min(text.length, startIndex + MAX_ENTRY_LENGTH);
  let depth = 0;
  let isInString = false;
  for (let index = startIndex; index < endIndex; index += 1) {
    const character = text[index];
    if (character === '\\') index += 1;
    else if (character === '"') isInString = !isInString;
    else if (character === '{' && !isInString) depth += 1;
    else if (character === '}' && !isInString) depth -= 1;
    if (depth === 0) return text.slice(startIndex, index + 1);
  }
  return '';
}

/**
 * Returns every complete object with an `id` in malformed JSON. It never completes a truncated
 * object, as a JSON repair library would, because that can turn 112 into 11 or shorten a note.
 */
export function salvageEntries(text: string): { id: string }[] {
  const entries: { id: string }[] = [];
  let startIndex = text.indexOf('{"');
  while (startIndex !== -1) {
    const objectText = sliceObject(text, startIndex);
    const result = v.safeParse(entrySchema, objectText);
    if (result.success) entries.push(result.output);
    startIndex = text.indexOf('{"', startIndex + (result.success ? objectText.length : 1));
  }
  return entries;
}
