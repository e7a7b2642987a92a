import * as v from 'valibot';
import { isoDateSchema } from './isoDate';
import { reportRangeSchema } from './reportRange';

/** In code points. */
export const MAX_NAME_LENGTH = 80;

export function isNameWithinLimit(name: string): boolean {
  return Array.from(name).length <= MAX_NAME_LENGTH;
}

export function normalizeName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** An invalid value becomes undefined, so that it does not invalidate the other fields. */
function createOptionalField<T>(
  schema: v.GenericSchema<T>,
): v.OptionalSchema<v.GenericSchema<T | undefined>, undefined> {
  return v.optional(v.fallback(v.optional(schema), undefined));
}

/** What the Report screen remembers, on this device only. */
export const reportPreferencesSchema = v.object({
  patientName: createOptionalField(v.pipe(v.string(), v.check(isNameWithinLimit))),
  birthDate: createOptionalField(isoDateSchema),
  range: createOptionalField(reportRangeSchema),
  isInEnglish: createOptionalField(v.boolean()),
  /** The last two days on which a report was shared, newest first. */
  reportDates: createOptionalField(v.array(isoDateSchema)),
});

export type ReportPreferences = v.InferOutput<typeof reportPreferencesSchema>;
export type PatientDetails = Pick<ReportPreferences, 'patientName' | 'birthDate'>;
