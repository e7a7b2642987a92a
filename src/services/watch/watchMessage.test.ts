import { parseWatchReading } from './watchMessage';

const TAKEN_AT = '2027-01-07T21:30:00.000Z';
const RECEIVED_AT = '2027-01-07T22:00:00.000Z';

function parseFields(overrides = {}, receivedAt = RECEIVED_AT) {
  const fields = { version: 1, id: 'a', value: 130, unit: 'mgdl', timing: 'Bedtime' };
  const json = JSON.stringify({ ...fields, takenAt: TAKEN_AT, ...overrides });
  return parseWatchReading({ key: 'key', json, receivedAtMs: Date.parse(receivedAt) });
}

test('builds an unsynced watch reading timestamped with the time it was taken', () => {
  expect(parseFields()).toEqual({
    id: 'a',
    valueMgdl: 130,
    timing: 'Bedtime',
    takenAt: TAKEN_AT,
    source: 'watch',
    createdAt: TAKEN_AT,
    updatedAt: TAKEN_AT,
    deleted: false,
    syncState: 'local',
  });
});

test.each([
  [1.1, 19.8],
  [9.2, 165.6],
  [33.3, 599.4],
])('converts %d mmol/L to %d mg/dL', (value, expectedMgdl) => {
  expect(parseFields({ value, unit: 'mmol' }).valueMgdl).toBe(expectedMgdl);
});

test('clamps the time of a watch clock that is up to a day fast to the arrival time', () => {
  expect(parseFields({ takenAt: '2027-01-08T22:00:00.000Z' }).takenAt).toBe(RECEIVED_AT);
});

test('keeps the time of the watch when the phone clock is a year behind', () => {
  expect(parseFields({}, '2026-01-07T22:00:00.000Z').takenAt).toBe(TAKEN_AT);
});

test.each([
  { version: 2 },
  { id: '' },
  { value: 19 },
  { value: 601 },
  { value: 33.4, unit: 'mmol' },
  { value: '130' },
  { unit: 'g/L' },
  { timing: 'Lunch' },
  { takenAt: 'yesterday' },
  { takenAt: '0000-01-01T00:00:00.000+14:00' },
])('rejects %j', (overrides) => {
  expect(parseFields(overrides)).toBeUndefined();
});
