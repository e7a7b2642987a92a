import type { Timing } from './reading';

export const MEAL_TIMINGS = ['BeforeMeal', 'AfterMeal'] as const;
export type MealTiming = (typeof MEAL_TIMINGS)[number];

export function isMealTiming(timing: Timing): timing is MealTiming {
  return timing === 'BeforeMeal' || timing === 'AfterMeal';
}

/** `localHour` is 0 to 23. */
export function guessTiming(localHour: number, lastMealTiming: MealTiming): Timing {
  if (localHour >= 21 || localHour < 4) return 'Bedtime';
  return localHour < 10 ? 'Fasting' : lastMealTiming;
}
