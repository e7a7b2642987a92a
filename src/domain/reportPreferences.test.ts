import * as v from 'valibot';
import { isNameWithinLimit, normalizeName, reportPreferencesSchema } from './reportPreferences';

const PREFERENCES = {
  patientName: 'Ada Okafor',
  birthDate: '1946-03-04',
  range: { type: 'sinceDate', date: '2026-10-01' },
  reportDates: ['2026-12-01'],
};

test.each([
  ['patientName', 5],
  ['patientName', 'a'.repeat(81)],
  ['birthDate', '1946-02-31'],
  ['birthDate', null],
  ['range', { type: 'preset', dayCount: 7 }],
  ['range', { type: 'unknown' }],
  ['reportDates', ['yesterday']],
])('an invalid %s of %j leaves the other fields intact', (fieldName, value) => {
  expect(v.parse(reportPreferencesSchema, { ...PREFERENCES, [fieldName]: value })).toStrictEqual({
    ...PREFERENCES,
    [fieldName]: undefined,
  });
});

test('normalizeName collapses whitespace', () => {
  expect(normalizeName(' Ada \n Okafor\t')).toBe('Ada Okafor');
});

test('the name limit counts code points', () => {
  expect([80, 81].map((count) => isNameWithinLimit('𠮷'.repeat(count)))).toEqual([true, false]);
});

test.each([
  { type: 'preset', dayCount: 90 },
  { type: 'dayCount', text: '45' },
  { type: 'sinceLastReport' },
])('the stored range %j is kept', (range) => {
  expect(v.parse(reportPreferencesSchema, { range }).range).toEqual(range);
});
