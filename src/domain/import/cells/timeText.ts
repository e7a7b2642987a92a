import { secondsInDay } from 'date-fns/constants';
import { applyMeridiem, type TimeOfDay } from '../../timeInput';
import { MEAL_INTERVAL_PATTERN } from '../vocabulary/textAnalysis';
import { TIMING_WORDS } from '../vocabulary/timingWords';
import { normalizeCell, parseNumber } from './numberText';

export interface WrittenTime extends TimeOfDay {
  second: number;
  /** True for "7:30", and false for "07:30", "7h30", "19:30" and "7:30 AM". */
  lacksMeridiem: boolean;
  offsetMinutes?: number;
}

function toAlternatives(lines: string[]): string {
  return lines.join(', ').replace(/, /g, '|').replace(/ /g, '\\.? ?');
}

const MERIDIEM = `(?:(${toAlternatives(TIMING_WORDS.am)}|a$)|${toAlternatives(TIMING_WORDS.pm)}|p$)(?![a-z])\\.?`;
const MERIDIEM_PATTERN = new RegExp(`^ ?${MERIDIEM}`);
/** 7:30, 07:30:15.250, 7h30, 7u30 */
const CLOCK_PATTERN =
  /(^|[^\d:+])(\d\d?)(?::| ?h ?|u)(\d\d)(?::(\d\d)(?:[.,]\d+)?)?(?![\d:])(?: ?min\b)?/;
/** 7 am, 730pm, 7.30 pm, 7.30 Uhr, 7h */
const SUFFIXED_CLOCK_PATTERN = new RegExp(
  `(^|[ (@])(\\d\\d?)(?:\\.?(\\d\\d))?(?:\\.(\\d\\d))?(?: ?(?:uhr|uur|hr?s?)\\b|(?= ?${MERIDIEM}))`,
);
const OFFSET_PATTERN =
  /^ ?(?:(?:utc|gmt)? ?([+-])(\d\d|\d(?!\d))(?::?(\d\d))?|z|utc|gmt)(?![a-z\d])/;
const MAX_OFFSET_HOURS = 14;

function matchOffset(text: string): { minutes: number; length: number } | undefined {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return undefined;
  const [matchedText, sign, hours = '0', minutes = '0'] = match;
  if (Number(hours) > MAX_OFFSET_HOURS) return undefined;
  const magnitude = Number(hours) * 60 + Number(minutes);
  return { minutes: sign === '-' ? 0 - magnitude : magnitude, length: matchedText.length };
}

/** Parses a cell such as "GMT+02:00". */
export function parseOffsetMinutes(text: string): number | undefined {
  return matchOffset(normalizeCell(text))?.minutes;
}

/** Finds a clock time in normalized text, and returns it with the text around it. */
export function extractTime(text: string): { time: WrittenTime; rest: string } | undefined {
  const match = CLOCK_PATTERN.exec(text) ?? SUFFIXED_CLOCK_PATTERN.exec(text);
  if (!match) return undefined;
  const [matchedText, separator = '', hourText = '', minuteText = '0', secondText] = match;
  const before = text.slice(0, match.index) + separator;
  let after = text.slice(match.index + matchedText.length);
  let clock = { hour: Number(hourText), minute: Number(minuteText) };
  const second = Number(secondText ?? 0);
  if (clock.hour > 23 || clock.minute > 59 || second > 59) return undefined;

  const meridiemMatch = MERIDIEM_PATTERN.exec(after);
  if (meridiemMatch) {
    const meridiem = meridiemMatch[1] ? 'AM' : 'PM';
    if (meridiem === 'AM' && clock.hour > 12) return undefined;
    clock = applyMeridiem(clock, meridiem);
    after = after.slice(meridiemMatch[0].length);
  }
  // "07:30-08:00" is a span of time, not an offset.
  const isTimeSpan = before === '' && secondText === undefined && /^ ?-/.test(after);
  const offset = isTimeSpan ? undefined : matchOffset(after);
  const is24HourNotation = hourText[0] === '0' || /\d ?[hu]/.test(matchedText);
  const lacksMeridiem = !meridiemMatch && !offset && clock.hour <= 12 && !is24HourNotation;
  return {
    time: {
      hour: clock.hour,
      minute: clock.minute,
      second,
      lacksMeridiem,
      offsetMinutes: offset?.minutes,
    },
    rest: `${before} ${after.slice(offset?.length)}`.trim(),
  };
}

export function toTimeFromSeconds(secondOfDay: number): WrittenTime {
  return {
    hour: Math.floor(secondOfDay / 3600),
    minute: Math.floor(secondOfDay / 60) % 60,
    second: secondOfDay % 60,
    lacksMeridiem: false,
  };
}

/** Parses a cell that cannot be mistaken for a number. Words around the time are ignored. */
export function parseClockTime(text: string): WrittenTime | undefined {
  // The Portuguese "8h30min" is no meal interval, and the Italian "ore 8" has its suffix in front.
  const cell = normalizeCell(text)
    .replace(/(\dh ?\d\d) ?min$/, '$1')
    .replace(/^ore (\d\d?)$/, '$1:00');
  const extracted = extractTime(cell.replace(MEAL_INTERVAL_PATTERN, ''));
  return extracted && !/\d/.test(extracted.rest) ? extracted.time : undefined;
}

/** Also accepts "7", "730", "7.30" and a spreadsheet's fraction of a day. */
export function parseTime(text: string): WrittenTime | undefined {
  const cell = normalizeCell(text);
  if (/^0[.,]\d+$/.test(cell)) {
    const secondOfDay = Math.round((parseNumber(cell) ?? 0) * secondsInDay);
    return toTimeFromSeconds(Math.min(secondOfDay, secondsInDay - 1));
  }
  const digits = /^(\d\d?)(?:(\d\d)|[.,](\d\d?)(?:\.(\d\d))?)?$/.exec(cell);
  if (!digits) return parseClockTime(cell);
  // A spreadsheet shortens the number 7.30 to 7.3.
  const minuteText = (digits[2] ?? digits[3] ?? '').padEnd(2, '0');
  return parseClockTime(`${digits[1]}:${minuteText}:${digits[4] ?? '00'}`);
}
