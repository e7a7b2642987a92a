export const MAX_NOTE_LENGTH = 280;

/** Counts the Unicode code points that would be stored. */
export function getNoteLength(text: string): number {
  return Array.from(text.trim()).length;
}

export function isNoteWithinLimit(text: string): boolean {
  return getNoteLength(text) <= MAX_NOTE_LENGTH;
}

export function normalizeNote(text: string): string | undefined {
  return text.trim() || undefined;
}
