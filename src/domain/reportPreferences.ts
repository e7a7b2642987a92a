import * as v from 'valibot';

/** What the Report screen remembers, on this device only. */
export const reportPreferencesSchema = v.object({
  patientName: v.optional(v.string()),
});

export type ReportPreferences = v.InferOutput<typeof reportPreferencesSchema>;
