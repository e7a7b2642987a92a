import { getOriginTime, getUtcOffsetMinutes } from './originTime';

beforeEach(() => setTimeZone('America/New_York'));

test('a reading from India keeps its date and time when seen in New York', () => {
  expect(getOriginTime({ takenAt: '2026-12-20T01:30:00Z', utcOffsetMinutes: 330 })).toEqual({
    dateMs: Date.parse('2026-12-20T12:00:00-05:00'),
    time: { hour: 7, minute: 0 },
  });
});

test.each([
  ['in summer time', { takenAt: '2026-07-01T11:00:00Z', utcOffsetMinutes: -240 }],
  ['in standard time', { takenAt: '2026-12-01T12:00:00Z', utcOffsetMinutes: -300 }],
  ['without an offset', { takenAt: '2026-12-20T01:30:00Z' }],
])('a local reading %s has no origin time', (_name, reading) => {
  expect(getOriginTime(reading)).toBeUndefined();
});

test.each([
  ['Asia/Kolkata', 330],
  ['America/New_York', -300],
  ['UTC', 0],
])('the offset of %s in December is %d minutes', (timeZone, expectedMinutes) => {
  setTimeZone(timeZone);
  expect(getUtcOffsetMinutes(Date.parse('2026-12-20T01:30:00Z'))).toBe(expectedMinutes);
});
