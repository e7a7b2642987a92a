import type { MessageDescriptor } from '@lingui/core';
import { msg, select } from '@lingui/core/macro';
import type { AverageChange } from '../../domain/averageChange';
import type { Formatter } from '../formatter';

function getChangeMessage(
  { direction, timing, dayCount }: AverageChange,
  difference: string,
): MessageDescriptor {
  switch (direction) {
    case 'lower':
      return msg`${select(timing, {
        Fasting: `Fasting average is ${difference} lower than the ${dayCount} days before.`,
        BeforeMeal: `Before Meal average is ${difference} lower than the ${dayCount} days before.`,
        AfterMeal: `After Meal average is ${difference} lower than the ${dayCount} days before.`,
        other: `Bedtime average is ${difference} lower than the ${dayCount} days before.`,
      })}`;
    case 'higher':
      return msg`${select(timing, {
        Fasting: `Fasting average is ${difference} higher than the ${dayCount} days before.`,
        BeforeMeal: `Before Meal average is ${difference} higher than the ${dayCount} days before.`,
        AfterMeal: `After Meal average is ${difference} higher than the ${dayCount} days before.`,
        other: `Bedtime average is ${difference} higher than the ${dayCount} days before.`,
      })}`;
    case 'same':
      return msg`${select(timing, {
        Fasting: `Fasting average is about the same as the ${dayCount} days before.`,
        BeforeMeal: `Before Meal average is about the same as the ${dayCount} days before.`,
        AfterMeal: `After Meal average is about the same as the ${dayCount} days before.`,
        other: `Bedtime average is about the same as the ${dayCount} days before.`,
      })}`;
  }
}

export function describeChange(change: AverageChange, formatter: Formatter): string {
  const difference = formatter.formatValue(change.differenceMgdl);
  return formatter.formatMessage(getChangeMessage(change, difference));
}

/** The same content as `describeChange`, for a card that also shows the average. */
export function describeChangeCard(
  { timing, dayCount, direction, differenceMgdl }: AverageChange,
  formatter: Formatter,
): { title: string; comparison: string } {
  const difference = formatter.formatValue(differenceMgdl);
  const title = msg`${select(timing, {
    Fasting: `Fasting average, ${dayCount} days`,
    BeforeMeal: `Before Meal average, ${dayCount} days`,
    AfterMeal: `After Meal average, ${dayCount} days`,
    other: `Bedtime average, ${dayCount} days`,
  })}`;
  const comparison = {
    lower: msg`${difference} lower than the ${dayCount} days before`,
    higher: msg`${difference} higher than the ${dayCount} days before`,
    same: msg`About the same as the ${dayCount} days before`,
  }[direction];
  return { title: formatter.formatMessage(title), comparison: formatter.formatMessage(comparison) };
}
