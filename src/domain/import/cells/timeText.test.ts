import { extractTime, parseOffsetMinutes, parseTime } from './timeText';

test.each([
  ['7', 7, 0, 0],
  ['ore 8', 8, 0, 0],
  ['10.45', 10, 45, 0],
  ['7.45.59', 7, 45, 59],
  ['0.999999', 23, 59, 59],
  ['0.15 am', 0, 15, 0],
  ['19:30 pm', 19, 30, 0],
  ['about 7:30', 7, 30, 0],
  ["'730 ", 7, 30, 0],
  ['\u200e730', 7, 30, 0],
  ['ore 8:30', 8, 30, 0],
  ['8h30min pm', 20, 30, 0],
  ['8h30 min pm', 20, 30, 0],
  ['7:30p 2h', 19, 30, 0],
])('%j is hour %d, minute %d and second %d', (text, hour, minute, second) => {
  expect(parseTime(text)).toMatchObject({ hour, minute, second });
});

test.each(['24:30', '7:30:60', '13:30 am', '7:30 or 8', 'before 8', '2h30min after lunch'])(
  '%s is not a time',
  (text) => {
    expect(parseTime(text)).toBeUndefined();
  },
);

test.each([
  ['12:30', true],
  ['07:30', false],
  ['13:30', false],
  ['7h30', false],
  ['7:30 am', false],
  ['7:30 utc', false],
  ['0.3125', false],
])('%s lacks a meridiem: %s', (text, isExpected) => {
  expect(parseTime(text).lacksMeridiem).toBe(isExpected);
});

test.each([
  ['07:30-08:00', undefined],
  ['07:30:00-08:00', -480],
  ['at 07:30-08:00', -480],
  ['07:30 GMT-8', -480],
])('%s has the offset %s', (text, expectedMinutes) => {
  expect(parseTime(text)?.offsetMinutes).toBe(expectedMinutes);
});

test.each([
  ['GMT+05:30', 330],
  ['+14:00', 840],
  ['+15:00', undefined],
  ['Europe/Berlin', undefined],
])('the zone %s has the offset %s', (text, expectedMinutes) => {
  expect(parseOffsetMinutes(text)).toBe(expectedMinutes);
});

test('extracting the time leaves the date without surrounding spaces', () => {
  expect(extractTime('14 march 7:30 pm utc').rest).toBe('14 march');
});
