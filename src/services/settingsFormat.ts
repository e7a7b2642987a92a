import * as v from 'valibot';
import { timestampSchema } from '../domain/reading';
import { reportPreferencesSchema } from '../domain/reportPreferences';
import { targetsSchema } from '../domain/targets';
import { MEAL_TIMINGS } from '../domain/timingGuess';
import { UNIT_MODES } from '../domain/units';
import { parseVersionedJson, serializeVersionedJson, STORAGE_KEYS, StorageError } from './storage';

const SETTINGS_FORMAT_VERSION = 1;

const settingsSchema = v.object({
  unitMode: v.picklist(UNIT_MODES),
  largeText: v.boolean(),
  lastTiming: v.picklist(MEAL_TIMINGS),
  syncEnabled: v.boolean(),
  lastSyncAt: v.nullable(timestampSchema),
  /** Null until `initializeTypedReadingFlag` has run. */
  hasTypedReading: v.nullable(v.boolean()),
  targets: v.nullable(targetsSchema),
  reportPreferences: reportPreferencesSchema,
  /** Set when neither copy was valid, until the user dismisses the notice or sets `syncEnabled`. */
  isResetNoticePending: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

/** Stored settings, including fields and values that this release does not know. */
export type SettingsDocument = Record<string, unknown>;

export const DEFAULT_SETTINGS: Settings = {
  unitMode: 'auto',
  largeText: false,
  lastTiming: 'BeforeMeal',
  // An unreadable choice must not start uploads that the user had switched off.
  syncEnabled: false,
  lastSyncAt: null,
  hasTypedReading: null,
  targets: null,
  reportPreferences: {},
  isResetNoticePending: false,
};

const objectSchema = v.looseObject({});

/** A missing or corrupt value has no fields. Throws for a newer format version. */
export function parseSettingsDocument(json: string | null | undefined): SettingsDocument {
  const document = parseVersionedJson(json ?? '', SETTINGS_FORMAT_VERSION);
  if (document.status === 'newerVersion') {
    throw new StorageError('newerVersion', `${STORAGE_KEYS.settings} has a newer format version`);
  }
  return document.status === 'current' ? document.content : {};
}

export function serializeSettingsDocument(document: SettingsDocument): string {
  return serializeVersionedJson(document, SETTINGS_FORMAT_VERSION);
}

export function isCompleteDocument(document: SettingsDocument): boolean {
  return v.is(settingsSchema, document);
}

/** Returns the known fields with a valid value, as stored. */
export function selectValidFields(document: SettingsDocument): SettingsDocument {
  return Object.fromEntries(
    Object.entries(settingsSchema.entries)
      .filter(([name, schema]) => v.is(schema, document[name]))
      .map(([name]) => [name, document[name]]),
  );
}

export function toSettings(document: SettingsDocument): Settings {
  return v.parse(settingsSchema, { ...DEFAULT_SETTINGS, ...selectValidFields(document) });
}

/** Returns `newValue` with the nested fields that parsing dropped from `storedValue`. */
function keepUnknownFields(newValue: unknown, storedValue: unknown, parsedValue: unknown): unknown {
  if (
    !v.is(objectSchema, newValue) ||
    !v.is(objectSchema, storedValue) ||
    !v.is(objectSchema, parsedValue)
  ) {
    return newValue;
  }
  const unknownEntries = Object.entries(storedValue).filter(([name]) => !(name in parsedValue));
  return { ...Object.fromEntries(unknownEntries), ...newValue };
}

export function applySettingsChanges(
  document: SettingsDocument,
  changes: Partial<Settings>,
): SettingsDocument {
  const parsedValues: SettingsDocument = toSettings(document);
  const changedEntries = Object.entries(changes).map(([name, newValue]) => [
    name,
    keepUnknownFields(newValue, document[name], parsedValues[name]),
  ]);
  return { ...document, ...Object.fromEntries(changedEntries) };
}
