import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DEFAULT_LANGUAGE } from '../domain/catalogLocale';
import type { Level } from '../domain/category';
import type { Timing } from '../domain/reading';
import {
  getMeridiem,
  getTimeOfDay,
  splitTimeDigits,
  toTimeDigits,
  type TimeOfDay,
} from '../domain/timeInput';
import { getDayStartMs } from '../domain/timeline';
import { toValueText, type Unit } from '../domain/units';
import type { RegionSettings } from '../services/adapters';
import { createI18n, getEnglishCatalog, type Catalog } from './i18n';
import { LEVEL_LABELS, MERIDIEM_LABELS, TIMING_LABELS, UNIT_NAMES, UNIT_SYMBOLS } from './messages';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { year: 'numeric', month: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { year: 'numeric', month: 'short', day: 'numeric' },
  longMonthDayYear: { year: 'numeric', month: 'long', day: 'numeric' },
  weekdayMonthDay: { weekday: 'long', month: 'long', day: 'numeric' },
  shortWeekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  shortWeekdayMonthDayYear: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

/** These begin a label, and many languages write weekdays and months in lower case. */
const CAPITALIZED_STYLES: readonly DateStyle[] = [
  'weekday',
  'month',
  'weekdayMonthDay',
  'shortWeekdayMonthDay',
  'shortWeekdayMonthDayYear',
];

/** Formats messages, values, dates and times for one unit, locale and current day. */
export class Formatter {
  readonly i18n: I18n;
  readonly isEnglish: boolean;
  readonly unitSymbol: string;
  private readonly dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  private englishFormatter: Formatter | undefined;

  constructor(
    readonly unit: Unit,
    readonly region: RegionSettings,
    readonly todayStartMs: number,
    catalog: Catalog = getEnglishCatalog(),
  ) {
    this.i18n = createI18n(catalog, region.regionCode);
    this.isEnglish = catalog.language === DEFAULT_LANGUAGE;
    this.unitSymbol = UNIT_SYMBOLS[unit];
  }

  /** Keeps the unit and the region. */
  toEnglish(): Formatter {
    if (this.isEnglish) return this;
    this.englishFormatter ??= new Formatter(this.unit, this.region, this.todayStartMs);
    return this.englishFormatter;
  }

  formatMessage(descriptor: MessageDescriptor): string {
    return this.i18n._(descriptor);
  }

  formatTiming(timing: Timing): string {
    return this.formatMessage(TIMING_LABELS[timing]);
  }

  formatLevel(level: Level): string {
    return this.formatMessage(LEVEL_LABELS[level]);
  }

  formatReadingCount(count: number): string {
    return this.formatMessage(msg`${plural(count, { one: '# reading', other: '# readings' })}`);
  }

  localizeDecimal(text: string): string {
    return text.replace('.', this.region.decimalSeparator);
  }

  formatValue(valueMgdl: number): string {
    return this.localizeDecimal(toValueText(valueMgdl, this.unit));
  }

  formatValueWithUnit(valueMgdl: number): string {
    return `${this.formatValue(valueMgdl)} ${this.unitSymbol}`;
  }

  formatValueWithUnitName(valueMgdl: number): string {
    return `${this.formatValue(valueMgdl)} ${this.formatMessage(UNIT_NAMES[this.unit])}`;
  }

  /** Returns the hour and minute without AM or PM. */
  formatClockDigits(time: TimeOfDay): string {
    return splitTimeDigits(toTimeDigits(time, this.region.uses24HourClock)).join(':');
  }

  formatTimeOfDay(time: TimeOfDay): string {
    const digits = this.formatClockDigits(time);
    if (this.region.uses24HourClock) return digits;
    return `${digits} ${this.formatMessage(MERIDIEM_LABELS[getMeridiem(time)])}`;
  }

  formatClockTime(epochMs: number): string {
    return this.formatTimeOfDay(getTimeOfDay(epochMs));
  }

  formatDate(epochMs: number, style: DateStyle): string {
    // A DateTimeFormat keeps the zone it was created in, so it gets the local date as UTC.
    // Hermes on iOS ignores the `calendar` option, but passes on the locale's extension.
    this.dateFormats[style] ??= new Intl.DateTimeFormat(`${this.i18n.locale}-u-ca-gregory`, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    });
    const date = new Date(epochMs);
    const utcDateMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
    const text = this.dateFormats[style].format(utcDateMs);
    return CAPITALIZED_STYLES.includes(style) ? text.charAt(0).toUpperCase() + text.slice(1) : text;
  }

  /** For example "Today, Jan 7" or "Monday, Dec 28, 2026". */
  formatDay(epochMs: number): string {
    const dayName = this.getRelativeDayName(epochMs) ?? this.formatDate(epochMs, 'weekday');
    const date = this.formatMonthDay(epochMs);
    return this.formatMessage(msg`${dayName}, ${date}`);
  }

  /** For example "Yesterday" or "Dec 28, 2026". */
  formatShortDay(epochMs: number): string {
    return this.getRelativeDayName(epochMs) ?? this.formatMonthDay(epochMs);
  }

  /** For example "Today, 7:42 AM" or "Monday, Jan 4, 7:42 AM". */
  formatDayAndTime(epochMs: number): string {
    const day = this.getRelativeDayName(epochMs) ?? this.formatDay(epochMs);
    return `${day}, ${this.formatClockTime(epochMs)}`;
  }

  formatElapsedTime(epochMs: number, nowMs: number): string {
    return this.formatMessage(getElapsedTimeMessage(epochMs, nowMs));
  }

  /** Adds the year unless it is the current one. */
  private formatMonthDay(epochMs: number): string {
    const isThisYear =
      new Date(epochMs).getFullYear() === new Date(this.todayStartMs).getFullYear();
    return this.formatDate(epochMs, isThisYear ? 'monthDay' : 'monthDayYear');
  }

  private getRelativeDayName(epochMs: number): string | undefined {
    const dayStartMs = getDayStartMs(epochMs);
    if (dayStartMs === this.todayStartMs) return this.formatMessage(msg`Today`);
    const isYesterday = dayStartMs === getDayStartMs(this.todayStartMs, -1);
    return isYesterday ? this.formatMessage(msg`Yesterday`) : undefined;
  }
}

function getElapsedTimeMessage(epochMs: number, nowMs: number): MessageDescriptor {
  const elapsedMs = nowMs - epochMs;
  if (elapsedMs < millisecondsInMinute) return msg`Just now`;
  if (elapsedMs < millisecondsInHour) {
    const minuteCount = Math.floor(elapsedMs / millisecondsInMinute);
    return msg`${plural(minuteCount, { one: '# minute ago', other: '# minutes ago' })}`;
  }
  const dayCount = differenceInCalendarDays(nowMs, epochMs);
  if (elapsedMs < millisecondsInDay || dayCount === 0) {
    const hourCount = Math.floor(elapsedMs / millisecondsInHour);
    return msg`${plural(hourCount, { one: '# hour ago', other: '# hours ago' })}`;
  }
  return msg`${plural(dayCount, { one: '# day ago', other: '# days ago' })}`;
}
