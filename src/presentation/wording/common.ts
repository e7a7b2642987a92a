import type { Level } from '../../domain/category';
import type { Timing } from '../../domain/reading';
import type { Meridiem } from '../../domain/timeInput';
import type { Unit } from '../../domain/units';

const countFormat = new Intl.NumberFormat('en');

export function formatCount(count: number, noun: string): string {
  return `${countFormat.format(count)} ${count === 1 ? noun : `${noun}s`}`;
}

export const common = {
  appName: 'Tallydrop',
  back: 'Back',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  logReading: 'Log reading',
  goHome: 'Go to Home',
  loading: 'Opening your older readings…',
  today: 'Today',
  yesterday: 'Yesterday',
  justNow: 'Just now',
  on: 'On',
  off: 'Off',
  units: { mgdl: 'mg/dL', mmol: 'mmol/L' } satisfies Record<Unit, string>,
  unitNames: {
    mgdl: 'milligrams per deciliter',
    mmol: 'millimoles per liter',
  } satisfies Record<Unit, string>,
  timings: {
    Fasting: 'Fasting',
    BeforeMeal: 'Before Meal',
    AfterMeal: 'After Meal',
    Bedtime: 'Bedtime',
  } satisfies Record<Timing, string>,
  levels: {
    Low: 'Low',
    Normal: 'Normal',
    PreDiabetic: 'Pre-Diabetic',
    Diabetic: 'Diabetic',
  } satisfies Record<Level, string>,
  meridiems: { AM: 'AM', PM: 'PM' } satisfies Record<Meridiem, string>,
  formatReadingCount: (count: number) => formatCount(count, 'reading'),
  formatAgo: (count: number, unit: 'minute' | 'hour' | 'day') => `${formatCount(count, unit)} ago`,
  formatBelow: (limit: string) => `below ${limit}`,
  formatBetween: (min: string, max: string) => `${min} to ${max}`,
  formatAtLeast: (limit: string) => `${limit} or more`,
};
