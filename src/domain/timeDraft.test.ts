import {
  applyTimeDraftKey,
  getDraftDigits,
  listPossibleTimes,
  resolveTimeDraft,
} from './timeDraft';
import { getDayStartMs } from './timeline';

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');
const YESTERDAY_MS = Date.parse('2027-01-06T22:35:00Z');

function createDraft(initialMs, uses24HourClock = false) {
  return { initialMs, uses24HourClock, dayStartMs: getDayStartMs(initialMs) };
}

function resolveDigits(digits, meridiem, dayMs = YESTERDAY_MS) {
  return resolveTimeDraft({ ...createDraft(dayMs, !meridiem), digits }, meridiem, NOW_MS);
}

test.each([
  ['7', 'AM', '07:00'],
  ['1', 'PM', '13:00'],
  ['730', 'PM', '19:30'],
  ['0730', 'AM', '07:30'],
  ['1205', 'AM', '00:05'],
  ['1205', 'PM', '12:05'],
  ['2359', 'PM', '23:59'],
  ['0015', 'AM', '00:15'],
  ['1210', undefined, '12:10'],
  ['22', undefined, '22:00'],
])('digits %s with %s resolve to %s', (digits, meridiem, expectedTime) => {
  expect(resolveDigits(digits, meridiem)).toEqual({
    status: 'changed',
    takenAtMs: Date.parse(`2027-01-06T${expectedTime}Z`),
  });
});

test.each(['', '24', '760', '2400', '07300', '00730'])('digits "%s" are invalid', (digits) => {
  expect(resolveDigits(digits, undefined)).toEqual({ status: 'invalid', error: 'invalidTime' });
});

test('a time in 24-hour form cannot take the opposite meridiem', () => {
  expect(resolveDigits('2230', 'AM').error).toBe('invalidTime');
});

test('a 12-hour time without a meridiem is refused', () => {
  const draft = { ...createDraft(YESTERDAY_MS), digits: '930' };
  expect(resolveTimeDraft(draft, undefined, NOW_MS)).toEqual({
    status: 'invalid',
    error: 'missingMeridiem',
  });
});

test('the limit for future times is five minutes', () => {
  expect(resolveDigits('1205', undefined, NOW_MS).takenAtMs).toBe(NOW_MS + 300_000);
  expect(resolveDigits('1206', undefined, NOW_MS)).toEqual({
    status: 'invalid',
    error: 'futureTime',
  });
});

test.each([
  ['erase', false, '103'],
  ['erase', true, '223'],
  ['7', false, '7'],
])(
  'a first key %s on 22:35 with uses24HourClock %s leaves "%s"',
  (key, uses24HourClock, digits) => {
    expect(applyTimeDraftKey(createDraft(YESTERDAY_MS, uses24HourClock), key).digits).toBe(digits);
  },
);

test('the other meridiem changes an untouched time', () => {
  const { takenAtMs } = resolveTimeDraft(createDraft(YESTERDAY_MS), 'AM', NOW_MS);
  expect(takenAtMs).toBe(Date.parse('2027-01-06T10:35Z'));
});

describe('in the hour that a clock change repeats', () => {
  const FIRST_MS = Date.parse('2026-11-01T01:30:00-04:00');
  const SECOND_MS = Date.parse('2026-11-01T01:30:00-05:00');
  beforeEach(() => setTimeZone('America/New_York'));

  test('an untouched time is unchanged', () => {
    expect(resolveTimeDraft(createDraft(SECOND_MS), 'AM', NOW_MS)).toEqual({ status: 'unchanged' });
  });

  test('a typed time has two instants', () => {
    expect(resolveDigits('130', 'AM', FIRST_MS)).toEqual({
      status: 'repeated',
      firstMs: FIRST_MS,
      secondMs: SECOND_MS,
    });
  });

  test('an instant that is still ahead is not offered', () => {
    const draft = { ...createDraft(FIRST_MS), digits: '130' };
    expect(resolveTimeDraft(draft, 'AM', FIRST_MS)).toEqual({
      status: 'changed',
      takenAtMs: FIRST_MS,
    });
  });
});

test('a time skipped at midnight is refused', () => {
  setTimeZone('America/Santiago');
  expect(resolveDigits('0030', undefined, Date.parse('2026-09-06T15:00Z'))).toEqual({
    status: 'invalid',
    error: 'skippedTime',
  });
});

test('a draft with a day but no time has no digits', () => {
  expect(getDraftDigits({ ...createDraft(YESTERDAY_MS), initialMs: undefined })).toBe('');
});

test.each([
  ['73', 'decimal'],
  ['12345', '6'],
])('digits %s ignore the key %s', (digits, key) => {
  expect(applyTimeDraftKey({ ...createDraft(YESTERDAY_MS), digits }, key).digits).toBe(digits);
});

test.each([
  ['760', []],
  ['015', [{ hour: 0, minute: 15 }]],
])('on a 12-hour clock, digits %s can mean %j', (digits, expectedTimes) => {
  expect(listPossibleTimes({ ...createDraft(YESTERDAY_MS), digits })).toEqual(expectedTimes);
});

test('another day changes an untouched time', () => {
  const draft = { ...createDraft(YESTERDAY_MS), dayStartMs: Date.parse('2027-01-03T00:00Z') };
  expect(resolveTimeDraft(draft, 'PM', NOW_MS).takenAtMs).toBe(Date.parse('2027-01-03T22:35Z'));
});
