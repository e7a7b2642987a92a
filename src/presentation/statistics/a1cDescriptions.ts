import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import {
  estimateA1c,
  MIN_A1C_DISTINCT_DAY_COUNT,
  MIN_A1C_READING_COUNT,
  MIN_A1C_SPAN_DAY_COUNT,
  type A1cShortfall,
} from '../../domain/a1c';
import type { Period } from '../../domain/period';
import type { Formatter } from '../formatter';

export interface A1cDescription {
  /** For example "7.0%". Undefined when there is no estimate. */
  percentage?: string;
  /** For example "53 mmol/mol". Set only outside the US. */
  mmolPerMol?: string;
  /** The disclaimer, or "Not enough readings yet." */
  caption: string;
  /** The rule that is not met, when there is no estimate. */
  requirement?: string;
  /** What the user can do to get an estimate. */
  advice?: string;
}

function getShortfallMessage(shortfall: A1cShortfall, formatter: Formatter): MessageDescriptor {
  const { readingCount, dayCount, startsToday, lastDayStartMs } = shortfall;
  if (lastDayStartMs === formatter.todayStartMs) {
    return msg`Still needed: ${plural(readingCount, { one: '# more reading', other: '# more readings' })}.`;
  }
  const lastDay = formatter.formatDate(lastDayStartMs, 'monthDay');
  if (dayCount === 1) {
    return msg`${plural(readingCount, {
      one: `Still needed: # more reading, on ${lastDay}.`,
      other: `Still needed: # more readings, the last on ${lastDay}.`,
    })}`;
  }
  return startsToday
    ? msg`Still needed: ${plural(readingCount, { other: '# more readings' })} on ${plural(dayCount, { other: '# different days' })}, the first today and the last on ${lastDay}.`
    : msg`Still needed: ${plural(readingCount, { other: '# more readings' })} on ${plural(dayCount, { other: '# different days' })}, the first tomorrow and the last on ${lastDay}.`;
}

/** `period` must be unfiltered. */
export function describeA1c(period: Period, formatter: Formatter): A1cDescription {
  const estimate = estimateA1c(period);
  if (estimate.status === 'estimated') {
    const percent = formatter.localizeDecimal(estimate.percent.toFixed(1));
    const isInUnitedStates = formatter.region.regionCode === 'US';
    return {
      percentage: formatter.formatMessage(msg`${percent}%`),
      mmolPerMol: isInUnitedStates ? undefined : `${estimate.mmolPerMol} mmol/mol`,
      caption: formatter.formatMessage(msg`estimate, not a lab result`),
    };
  }
  const caption = formatter.formatMessage(msg`Not enough readings yet.`);
  if (estimate.status === 'rangeTooShort') {
    return {
      caption,
      requirement: formatter.formatMessage(
        msg`An estimate takes at least ${MIN_A1C_SPAN_DAY_COUNT} days.`,
      ),
      advice: formatter.formatMessage(msg`Choose a longer range.`),
    };
  }
  return {
    caption,
    requirement: formatter.formatMessage(
      msg`An estimate takes ${MIN_A1C_READING_COUNT} readings on ${MIN_A1C_DISTINCT_DAY_COUNT} different days, spread over ${MIN_A1C_SPAN_DAY_COUNT} days.`,
    ),
    advice: formatter.formatMessage(getShortfallMessage(estimate.shortfall, formatter)),
  };
}
