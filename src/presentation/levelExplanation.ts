import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { getLevel, type Level } from '../domain/category';
import { getLevelRanges } from '../domain/levelRanges';
import type { Timing } from '../domain/reading';
import { fromMgdl } from '../domain/units';
import type { Formatter } from './formatter';
import type { Measurement } from './readingDescriptions';

function listRangeSentences(
  limit: string,
  min: string,
  max: string,
): Record<Timing, Record<Level, MessageDescriptor>> {
  const lowSentence = msg`At any time of day, below ${limit} is the low range.`;
  return {
    Fasting: {
      Low: lowSentence,
      Normal: msg`For a fasting reading, ${min} to ${max} is the normal range.`,
      PreDiabetic: msg`For a fasting reading, ${min} to ${max} is the pre-diabetic range.`,
      Diabetic: msg`For a fasting reading, ${min} or more is the diabetic range.`,
    },
    BeforeMeal: {
      Low: lowSentence,
      Normal: msg`Before a meal, ${min} to ${max} is the normal range.`,
      PreDiabetic: msg`Before a meal, ${min} to ${max} is the pre-diabetic range.`,
      Diabetic: msg`Before a meal, ${min} or more is the diabetic range.`,
    },
    AfterMeal: {
      Low: lowSentence,
      Normal: msg`After a meal, ${min} to ${max} is the normal range.`,
      PreDiabetic: msg`After a meal, ${min} to ${max} is the pre-diabetic range.`,
      Diabetic: msg`After a meal, ${min} or more is the diabetic range.`,
    },
    Bedtime: {
      Low: lowSentence,
      Normal: msg`At bedtime, ${min} to ${max} is the normal range.`,
      PreDiabetic: msg`At bedtime, ${min} to ${max} is the pre-diabetic range.`,
      Diabetic: msg`At bedtime, ${min} or more is the diabetic range.`,
    },
  };
}

export function explainLevel({ valueMgdl, timing }: Measurement, formatter: Formatter): string {
  const { unit } = formatter;
  const level = getLevel(valueMgdl, timing);
  const ranges = getLevelRanges(timing, unit);
  const { minMgdl, maxMgdl } = ranges[level];
  // 199 mg/dL is Pre-Diabetic, yet it rounds to 11.1 mmol/L, where the next level starts.
  if (fromMgdl(valueMgdl, unit) > fromMgdl(maxMgdl, unit)) {
    const value = formatter.formatValue(valueMgdl);
    return formatter.formatMessage(
      msg`This is the top of its range: it is just under ${value} before rounding.`,
    );
  }
  const sentences = listRangeSentences(
    formatter.formatValue(ranges.Normal.minMgdl),
    formatter.formatValue(minMgdl),
    formatter.formatValue(maxMgdl),
  );
  return formatter.formatMessage(sentences[timing][level]);
}
