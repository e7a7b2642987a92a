import { MIN_A1C_DAY_COUNT, MIN_A1C_READING_COUNT } from '../../domain/a1c';
import type { TimingFilter } from '../../domain/period';
import type { Timing } from '../../domain/reading';
import { common, formatCount } from './common';

function getReadingNoun(timing: TimingFilter): string {
  return timing === 'Any' ? 'reading' : `${common.timings[timing]} reading`;
}

export const trends = {
  title: 'Trends',
  allTimings: 'All timings',
  tooFewReadings: 'Log a few more readings to see trends.',
  formatTooFewHint: (missingCount: number, timing: TimingFilter, dayCount: number) =>
    `The chart for the last ${dayCount} days needs ${formatCount(missingCount, `more ${getReadingNoun(timing)}`)}.`,
};

export const statistics = {
  rangeGroup: 'Days to show',
  average: 'Average',
  noAverage: 'None',
  readings: 'Readings',
  categories: 'By category',
  timings: 'By meal timing',
  a1c: 'Estimated A1C',
  a1cOfAllTimings: 'Estimated A1C, all timings',
  a1cDisclaimer: 'estimate, not a lab result',
  noA1c: 'Not enough readings yet.',
  formatDayCount: (dayCount: number) => formatCount(dayCount, 'day'),
  formatWithinDays: (dayCount: number) => `in ${formatCount(dayCount, 'day')}`,
  formatFilteredTitle: (title: string, timing: TimingFilter) =>
    timing === 'Any' ? title : `${title}, ${common.timings[timing]}`,
  formatPercent: (value: string) => `${value}%`,
  formatLowCount: (lowCount: number) => `${lowCount} of these`,
  formatA1cRangeTooShort: (dayCount: number) =>
    `It takes at least ${MIN_A1C_DAY_COUNT} days of readings, so ${formatCount(dayCount, 'day')} is too short.`,
  formatA1cShortfall: (missingReadingCount: number, missingDayCount: number) => {
    const missing = [
      missingReadingCount > 0 && formatCount(missingReadingCount, 'more reading'),
      missingDayCount > 0 && formatCount(missingDayCount, 'more day'),
    ].filter(Boolean);
    return `It takes ${MIN_A1C_READING_COUNT} readings spread over ${MIN_A1C_DAY_COUNT} days. Still needed: ${missing.join(' and ')}.`;
  },
};

export const chart = {
  title: 'Blood sugar',
  formatNormalRange: (range: string) => `Normal: ${range}`,
  formatLowRange: (range: string) => `Low: ${range}`,
  formatTimings: (timings: readonly Timing[]) =>
    timings.map((timing) => common.timings[timing]).join(', '),
  formatSpokenScope: (count: number, timing: TimingFilter, dates: string) =>
    `Line chart of ${formatCount(count, getReadingNoun(timing))}, ${dates}.`,
  formatSpokenValues: (lowest: string, highest: string, average: string) =>
    `Lowest ${lowest}, highest ${highest}, average ${average}.`,
};
