import { isNoteWithinLimit, normalizeNote } from './note';
import {
  getTakenAtMs,
  toTimestamp,
  type Reading,
  type ReadingFields,
  type Timing,
} from './reading';
import { isTooFarInFuture } from './timeInput';
import { guessTiming, type MealTiming } from './timingGuess';
import { fromMgdl, toValueText, type Unit } from './units';
import {
  applyValueKey,
  parseCompleteValueInput,
  parseValueInput,
  type KeypadKey,
} from './valueInput';

/** An unsaved entry or edit. An undefined field has not been touched. */
export interface Draft {
  original?: Reading;
  valueText?: string;
  timing?: Timing;
  takenAtMs?: number;
  noteText?: string;
  /** Pins the timing guess, so that it cannot change between typing and saving. */
  firstKeyAtMs?: number;
}

export interface DraftContext {
  unit: Unit;
  nowMs: number;
  lastMealTiming: MealTiming;
}

export type DraftError = 'invalidValue' | 'futureTime' | 'noteTooLong';
export type DraftResolution = { error: DraftError } | { fields: ReadingFields };

export function getDraftValueText({ valueText, original }: Draft, unit: Unit): string {
  return valueText ?? (original ? toValueText(original.valueMgdl, unit) : '');
}

/** The first digit replaces a stored value, while Erase edits it. */
export function applyDraftKey(draft: Draft, key: KeypadKey, context: DraftContext): Draft {
  const text = key === 'erase' ? getDraftValueText(draft, context.unit) : (draft.valueText ?? '');
  const firstKeyAtMs = draft.firstKeyAtMs ?? context.nowMs;
  return { ...draft, valueText: applyValueKey(text, key), firstKeyAtMs };
}

export function getDraftTiming(draft: Draft, context: DraftContext): Timing {
  const guessAtMs = draft.takenAtMs ?? draft.firstKeyAtMs ?? context.nowMs;
  const guess = guessTiming(new Date(guessAtMs).getHours(), context.lastMealTiming);
  return draft.timing ?? draft.original?.timing ?? guess;
}

/** Undefined means the moment of saving. */
export function getDraftTakenAtMs({ takenAtMs, original }: Draft): number | undefined {
  return takenAtMs ?? (original && getTakenAtMs(original));
}

export function getDraftNoteText({ noteText, original }: Draft): string {
  return noteText ?? original?.note ?? '';
}

function getDraftValueMgdl({ valueText, original }: Draft, unit: Unit): number | undefined {
  if (valueText === undefined) return original?.valueMgdl;
  const valueMgdl = parseValueInput({ text: valueText, unit });
  if (valueMgdl === undefined || !original) return valueMgdl;
  // Retyping the displayed 6.2 mmol/L must not turn a stored 112 into 111.6.
  const isRetyped = fromMgdl(valueMgdl, unit) === fromMgdl(original.valueMgdl, unit);
  return isRetyped ? original.valueMgdl : valueMgdl;
}

/** Returns the value to categorize while typing, or undefined while it may be incomplete. */
export function getPreviewValueMgdl(draft: Draft, unit: Unit): number | undefined {
  const { valueText: text } = draft;
  if (text !== undefined && parseCompleteValueInput({ text, unit }) === undefined) return undefined;
  return getDraftValueMgdl(draft, unit);
}

export function resolveDraft(draft: Draft, context: DraftContext): DraftResolution {
  const { original, takenAtMs, noteText } = draft;
  const valueMgdl = getDraftValueMgdl(draft, context.unit);
  if (valueMgdl === undefined) return { error: 'invalidValue' };
  if (takenAtMs !== undefined && isTooFarInFuture(takenAtMs, context.nowMs)) {
    return { error: 'futureTime' };
  }
  if (noteText !== undefined && !isNoteWithinLimit(noteText)) return { error: 'noteTooLong' };

  const untouchedTakenAt = original?.takenAt ?? toTimestamp(context.nowMs);
  const isTimeUnchanged = takenAtMs === undefined || takenAtMs === Date.parse(untouchedTakenAt);
  return {
    fields: {
      valueMgdl,
      timing: getDraftTiming(draft, context),
      takenAt: isTimeUnchanged ? untouchedTakenAt : toTimestamp(takenAtMs),
      note: noteText === undefined ? original?.note : normalizeNote(noteText),
    },
  };
}

/** An edit stores only these, so that it keeps concurrent changes to the other fields. */
export function getChangedFields(original: Reading, fields: ReadingFields): Partial<ReadingFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName, value]) => value !== original[fieldName as keyof ReadingFields],
    ),
  );
}

export function hasUnsavedEdits(draft: Draft, context: DraftContext): boolean {
  if (!draft.original) return Boolean(draft.valueText || draft.noteText);
  const resolution = resolveDraft(draft, context);
  if ('error' in resolution) return true;
  return Object.keys(getChangedFields(draft.original, resolution.fields)).length > 0;
}
