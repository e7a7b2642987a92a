import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getMeridiem, getTimeOfDay, type TimeOfDay } from '../domain/timeInput';
import { getDayStartMs } from '../domain/timeline';
import { toValueText, type Unit } from '../domain/units';
import type { RegionSettings } from '../services/adapters';
import { wording } from './wording';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** Formats values, dates and times for one unit, region and current day. */
export class Formatter {
  private readonly dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  constructor(
    readonly unit: Unit,
    readonly region: RegionSettings,
    readonly todayStartMs: number,
  ) {}

  localizeDecimal(text: string): string {
    return text.replace('.', this.region.decimalSeparator);
  }

  formatValue(valueMgdl: number): string {
    return this.localizeDecimal(toValueText(valueMgdl, this.unit));
  }

  formatValueWithUnit(valueMgdl: number): string {
    return `${this.formatValue(valueMgdl)} ${wording.units[this.unit]}`;
  }

  formatSpokenValue(valueMgdl: number): string {
    return `${this.formatValue(valueMgdl)} ${wording.spokenUnits[this.unit]}`;
  }

  /** Returns the hour and minute without AM or PM. */
  formatClockDigits({ hour, minute }: TimeOfDay): string {
    const hourText = this.region.uses24HourClock ? padTwoDigits(hour) : String(hour % 12 || 12);
    return `${hourText}:${padTwoDigits(minute)}`;
  }

  formatClockTime(epochMs: number): string {
    const time = getTimeOfDay(epochMs);
    const digits = this.formatClockDigits(time);
    if (this.region.uses24HourClock) return digits;
    return `${digits} ${wording.meridiems[getMeridiem(time)]}`;
  }

  /** Uses English names, like the rest of the app, in the region's order. */
  formatDate(epochMs: number, style: DateStyle): string {
    const locale = this.region.regionCode ? `en-${this.region.regionCode}` : 'en';
    // A DateTimeFormat keeps the zone it was created in, so it gets the local date as UTC.
    this.dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      ...DATE_STYLES[style],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    const date = new Date(epochMs);
    const utcDateMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
    return this.dateFormats[style].format(utcDateMs);
  }

  /** For example "Today, Jan 7" or "Monday, Dec 28, 2026". */
  formatDay(epochMs: number): string {
    const isThisYear =
      new Date(epochMs).getFullYear() === new Date(this.todayStartMs).getFullYear();
    const dayName = this.getRelativeDayName(epochMs) ?? this.formatDate(epochMs, 'weekday');
    return `${dayName}, ${this.formatDate(epochMs, isThisYear ? 'monthDay' : 'monthDayYear')}`;
  }

  /** For example "Today, 7:42 AM" or "Monday, Jan 4, 7:42 AM". */
  formatDayAndTime(epochMs: number, separator = ', '): string {
    const day = this.getRelativeDayName(epochMs) ?? this.formatDay(epochMs);
    return day + separator + this.formatClockTime(epochMs);
  }

  private getRelativeDayName(epochMs: number): string | undefined {
    const dayStartMs = getDayStartMs(epochMs);
    if (dayStartMs === this.todayStartMs) return wording.today;
    return dayStartMs === getDayStartMs(this.todayStartMs, -1) ? wording.yesterday : undefined;
  }
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatElapsedTime(epochMs: number, nowMs: number): string {
  const elapsedMs = nowMs - epochMs;
  if (elapsedMs < millisecondsInMinute) return wording.justNow;
  if (elapsedMs < millisecondsInHour) {
    return wording.formatAgo(Math.floor(elapsedMs / millisecondsInMinute), 'minute');
  }
  const dayCount = differenceInCalendarDays(nowMs, epochMs);
  if (elapsedMs < millisecondsInDay || dayCount === 0) {
    return wording.formatAgo(Math.floor(elapsedMs / millisecondsInHour), 'hour');
  }
  return wording.formatAgo(dayCount, 'day');
}
