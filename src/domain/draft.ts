import { millisecondsInMinute } from 'date-fns/constants';
import { isNoteWithinLimit, normalizeNote } from './note';
import { getOriginTime, getUtcOffsetMinutes } from './originTime';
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
import { findValueQuestion, type ValueQuestion } from './valueQuestion';

// A key pressed later than this belongs to a new attempt, which gets a new timing guess.
const GUESS_TIMEOUT_MS = 5 * millisecondsInMinute;

/** An unsaved entry or edit. An undefined field has not been touched. */
export interface Draft {
  original?: Reading;
  valueText?: string;
  timing?: Timing;
  takenAtMs?: number;
  noteText?: string;
  /** Pins the timing guess, so that it cannot change between typing and saving. */
  guessedAtMs?: number;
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
  const valueText = applyValueKey(text, key);
  if (valueText === '') return clearDraftValue(draft);
  const { guessedAtMs = context.nowMs } = draft;
  const isGuessStale = context.nowMs - guessedAtMs > GUESS_TIMEOUT_MS;
  return { ...draft, valueText, guessedAtMs: isGuessStale ? context.nowMs : guessedAtMs };
}

export function clearDraftValue(draft: Draft): Draft {
  return { ...draft, valueText: '', guessedAtMs: undefined };
}

export function getDraftTiming(draft: Draft, context: DraftContext): Timing {
  const guessAtMs = draft.takenAtMs ?? draft.guessedAtMs ?? context.nowMs;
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

export function findDraftQuestion(
  draft: Draft,
  unit: Unit,
  canOfferOtherUnit: boolean,
): ValueQuestion | undefined {
  if (!draft.valueText) return undefined;
  const isNewValue = getDraftValueMgdl(draft, unit) !== draft.original?.valueMgdl;
  return findValueQuestion({ text: draft.valueText, unit }, { canOfferOtherUnit, isNewValue });
}

/** Correcting the time of a reading from another zone does not change where it was taken. */
export function getDraftTimeFields(
  { original, takenAtMs }: Draft,
  nowMs: number,
): Pick<ReadingFields, 'takenAt' | 'utcOffsetMinutes'> {
  if (original && (takenAtMs === undefined || takenAtMs === getTakenAtMs(original))) {
    return { takenAt: original.takenAt, utcOffsetMinutes: original.utcOffsetMinutes };
  }
  const epochMs = takenAtMs ?? nowMs;
  const isFromOtherZone = original && getOriginTime(original);
  return {
    takenAt: toTimestamp(epochMs),
    utcOffsetMinutes: isFromOtherZone ? original.utcOffsetMinutes : getUtcOffsetMinutes(epochMs),
  };
}

export function resolveDraft(draft: Draft, context: DraftContext): DraftResolution {
  const { original, takenAtMs, noteText } = draft;
  const valueMgdl = getDraftValueMgdl(draft, context.unit);
  if (valueMgdl === undefined) return { error: 'invalidValue' };
  if (takenAtMs !== undefined && isTooFarInFuture(takenAtMs, context.nowMs)) {
    return { error: 'futureTime' };
  }
  if (noteText !== undefined && !isNoteWithinLimit(noteText)) return { error: 'noteTooLong' };

  return {
    fields: {
      valueMgdl,
      timing: getDraftTiming(draft, context),
      ...getDraftTimeFields(draft, context.nowMs),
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

/** A note or a chosen time takes effort to enter again, unlike a number. */
export function hasNoteOrChosenTime({ noteText = '', takenAtMs }: Draft): boolean {
  return normalizeNote(noteText) !== undefined || takenAtMs !== undefined;
}

export function hasUnsavedEdits(draft: Draft, context: DraftContext): boolean {
  if (!draft.original) return Boolean(draft.valueText) || hasNoteOrChosenTime(draft);
  const resolution = resolveDraft(draft, context);
  if ('error' in resolution) return true;
  return Object.keys(getChangedFields(draft.original, resolution.fields)).length > 0;
}
