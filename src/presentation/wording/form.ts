import type { Level } from '../../domain/category';
import { MAX_NOTE_LENGTH } from '../../domain/note';
import type { Timing } from '../../domain/reading';
import type { Unit } from '../../domain/units';
import { common, formatCount } from './common';

const FUTURE_TIME = 'That time is in the future. Choose an earlier time or day.';
const PRECISION_PHRASES: Record<Unit, string> = {
  mgdl: 'in whole numbers',
  mmol: 'with one decimal',
};

export const form = {
  decimalKey: 'Decimal point',
  eraseKey: 'Erase',
  timingGroup: 'Meal timing',
  now: 'Now',
  addNote: 'Add note',
  editNote: 'Edit note',
  note: 'Note',
  retypeValue: 'Type it again',
  saved: 'Saved',
  duplicateTitle: 'Save again?',
  duplicateConfirm: 'Save again',
  discardTitle: 'Leave without saving?',
  discardMessage: 'What you entered has not been saved yet.',
  discardConfirm: 'Discard changes',
  discardCancel: 'Keep editing',
  errors: {
    invalidValue: 'Check the number on your meter.',
    futureTime: FUTURE_TIME,
    noteTooLong: `The note is too long. Shorten it to ${MAX_NOTE_LENGTH} characters.`,
    writeFailed:
      'This could not be saved. Your device’s storage may be full. What you typed is still here: free some space, then try again.',
    unreadable:
      'This could not be saved, because that month’s readings could not be opened. What you typed is still here. Please try again.',
    newerVersion:
      'This could not be saved, because that month was stored by a newer Tallydrop. Please update the app.',
    capacityExceeded:
      'This could not be saved, because the logbook is full. Delete a reading to make room.',
  },
  formatValuePlaceholder: (unit: string) => `Type the number in ${unit}`,
  formatValidRange: (range: string, unit: Unit) =>
    `Readings in ${common.units[unit]} go from ${range}, ${PRECISION_PHRASES[unit]}.`,
  formatCorrection: (value: string) => `Use ${value}`,
  formatUnitSwitch: (value: string) => `Switch to ${value}`,
  formatTakenAtLabel: (takenAt: string) => `Time taken: ${takenAt}`,
  formatNoteLabel: (note: string) => `Note: ${note}`,
  formatNoteCounter: (length: number) => `${length} of ${MAX_NOTE_LENGTH}`,
  formatNoteExcess: (count: number) => `${formatCount(count, 'character')} too many`,
  formatDuplicateMessage: (summary: string) => `You already logged ${summary}.`,
};

export const timeEditor = {
  title: 'Time taken',
  dayGroup: 'Day',
  dayEarlier: 'Day earlier',
  dayLater: 'Day later',
  pickDate: 'Pick a date',
  dateField: 'Date',
  meridiemGroup: 'AM or PM',
  timeHint: 'Type the time',
  repeatedTime: 'The clocks went back, so this time came twice. Which one was it?',
  occurrences: { first: 'The first', second: 'The second' },
  errors: {
    invalidTime: 'That is not a time of day. Type the hour, then the minutes: 730 for 7:30.',
    skippedTime: 'The clocks went forward that day and skipped this time. Choose another time.',
    futureTime: FUTURE_TIME,
  },
};

const TIMING_PHRASES: Record<Timing, string> = {
  Fasting: 'For a fasting reading',
  BeforeMeal: 'Before a meal',
  AfterMeal: 'After a meal',
  Bedtime: 'At bedtime',
};

const LEVEL_PHRASES: Record<Level, string> = {
  Low: 'the low range',
  Normal: 'the normal range',
  PreDiabetic: 'the pre-diabetic range',
  Diabetic: 'the diabetic range',
};

export const reading = {
  title: 'Reading',
  changeValue: 'Change',
  loggedOnWatch: 'Logged on the watch',
  delete: 'Delete',
  deleteTitle: 'Delete this reading?',
  deleteFailed: 'The reading could not be deleted. Please try again.',
  missingTitle: 'This reading is no longer here',
  missingHint: 'It may have been deleted, on this device or another one.',
  formatExplanation: (timing: Timing, range: string, level: Level) =>
    `${TIMING_PHRASES[timing]}, ${range} is ${LEVEL_PHRASES[level]}.`,
  formatRoundedExplanation: (timing: Timing, value: string, level: Level) =>
    `${TIMING_PHRASES[timing]}, this is the top of ${LEVEL_PHRASES[level]}: it is just under ${value} before rounding.`,
};
