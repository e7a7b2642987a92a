import { createTimeDraft, resolveTimeDraft, selectMeridiem } from './timeDraft';

const NOW_MS = Date.parse('2027-01-07T12:00:00Z');
const YESTERDAY_MS = Date.parse('2027-01-06T08:00:00Z');

function resolveDigits(digits, meridiem, dayMs = YESTERDAY_MS) {
  return resolveTimeDraft({ ...createTimeDraft(dayMs, !meridiem), digits, meridiem }, NOW_MS);
}

test.each([
  ['7', 'AM', '07:00'],
  ['730', 'PM', '19:30'],
  ['0730', 'AM', '07:30'],
  ['1205', 'AM', '00:05'],
  ['1205', 'PM', '12:05'],
  ['2230', 'AM', '22:30'],
  ['0005', 'PM', '00:05'],
  ['1205', undefined, '12:05'],
  ['22', undefined, '22:00'],
])('digits %s with %s resolve to %s', (digits, meridiem, expectedTime) => {
  expect(resolveDigits(digits, meridiem)).toEqual({
    takenAtMs: Date.parse(`2027-01-06T${expectedTime}Z`),
  });
});

test.each(['', '24', '760', '2400', '07300', '00730'])('digits "%s" are invalid', (digits) => {
  expect(resolveDigits(digits, undefined)).toEqual({ error: 'invalidTime' });
});

test('the limit for future times is five minutes', () => {
  expect(resolveDigits('1205', undefined, NOW_MS)).toEqual({ takenAtMs: NOW_MS + 300_000 });
  expect(resolveDigits('1206', undefined, NOW_MS)).toEqual({ error: 'futureTime' });
});

test('choosing AM overrides a time typed in 24-hour form', () => {
  const draft = selectMeridiem({ ...createTimeDraft(YESTERDAY_MS, false), digits: '2230' }, 'AM');
  expect(resolveTimeDraft(draft, NOW_MS)).toEqual({ takenAtMs: Date.parse('2027-01-06T10:30Z') });
});

test.each(['2026-11-01T01:30:27-04:00', '2026-11-01T01:30:27-05:00'])(
  'an untouched %s keeps its exact instant',
  (timestamp) => {
    setTimeZone('America/New_York');
    const takenAtMs = Date.parse(timestamp);
    expect(resolveTimeDraft(createTimeDraft(takenAtMs, false), NOW_MS)).toEqual({ takenAtMs });
  },
);

test('a time skipped at midnight is refused', () => {
  setTimeZone('America/Santiago');
  expect(resolveDigits('0030', undefined, Date.parse('2026-09-06T15:00Z'))).toEqual({
    error: 'skippedTime',
  });
});
