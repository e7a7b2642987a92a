import { buildReading } from '../../test/support/buildReading';
import {
  compareVersions,
  getNextTimestamp,
  isExpiredTombstone,
  mergeVersions,
  toPurgedRecord,
} from './versioning';

const LATER = '2027-01-08T09:00:00.000Z';
/** What release 1.0 keeps of `reading`. */
const strippedReading = buildReading({ note: 'Walk' });
const reading = { ...strippedReading, utcOffsetMinutes: -300, carbGrams: 45 };

test('a stripped copy is the same version, so it causes no upload', () => {
  expect(compareVersions(reading, strippedReading)).toBe(0);
});

test('a stripped copy changes nothing in the complete one', () => {
  expect(mergeVersions(reading, strippedReading)).toBe(reading);
});

test('a stripped copy regains its fields from the complete one', () => {
  expect(mergeVersions(strippedReading, reading)).toEqual(reading);
});

test('an edit from release 1.0 keeps the offset, in either merge order', () => {
  const edit = { ...strippedReading, note: undefined, updatedAt: LATER };
  const expectedRecord = { ...edit, utcOffsetMinutes: -300 };
  expect([mergeVersions(reading, edit), mergeVersions(edit, reading)]).toEqual([
    expectedRecord,
    expectedRecord,
  ]);
});

test('an edit of the time does not inherit the offset', () => {
  const edit = { ...strippedReading, takenAt: '2026-07-01T12:00:00.000Z', updatedAt: LATER };
  expect(mergeVersions(reading, edit)).toBe(edit);
});

test('a purge with the same timestamp inherits nothing', () => {
  const purgedRecord = toPurgedRecord(reading.id, reading.updatedAt);
  expect(mergeVersions(reading, purgedRecord)).toBe(purgedRecord);
});

test('an edit keeps its own offset', () => {
  const edit = { ...reading, utcOffsetMinutes: 60, updatedAt: LATER };
  expect(mergeVersions(reading, edit).utcOffsetMinutes).toBe(60);
});

test('two edits with the same timestamp have one winner, in either merge order', () => {
  const edit = { ...reading, note: 'Yoga' };
  expect([mergeVersions(reading, edit), mergeVersions(edit, reading)]).toEqual([edit, edit]);
});

test('the next timestamp supersedes a version from a faster clock', () => {
  const nowMs = Date.parse('2027-01-08T08:00Z');
  expect(getNextTimestamp({ ...reading, updatedAt: LATER }, nowMs)).toBe(
    '2027-01-08T09:00:00.001Z',
  );
});

test('a live reading never expires', () => {
  expect(isExpiredTombstone(reading, Date.parse('2037-01-01T00:00Z'))).toBe(false);
});
