import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { LOW_LIMIT_MGDL } from '../../domain/category';
import { MAX_TARGET_MGDL, type LimitError, type TargetLimit } from '../../domain/targetInput';
import type { Formatter } from '../../presentation/formatter';

export const LIMIT_LABELS: Record<TargetLimit, MessageDescriptor> = {
  lowerMgdl: msg`Lower limit`,
  preprandialUpperMgdl: msg`Upper limit, fasting and before meals`,
  postprandialUpperMgdl: msg`Upper limit, after meals and bedtime`,
};

export function getLimitErrorMessage(error: LimitError, formatter: Formatter): MessageDescriptor {
  if ('otherMgdl' in error) {
    const otherLimit = formatter.formatValueWithUnit(error.otherMgdl);
    return {
      notAboveLower: msg`It must be above your lower limit, which is ${otherLimit}.`,
      notBelowUpper: msg`It must be below your upper limit before meals, which is ${otherLimit}.`,
      belowPreprandial: msg`It cannot be below your upper limit before meals, which is ${otherLimit}.`,
      abovePostprandial: msg`It cannot be above your upper limit after meals, which is ${otherLimit}.`,
    }[error.code];
  }
  const lowest = formatter.formatValue(LOW_LIMIT_MGDL);
  const highest = formatter.formatValueWithUnit(MAX_TARGET_MGDL);
  return error.code === 'low'
    ? msg`A reading below ${lowest} is low, and a low is never within target. Type a number from ${lowest} to ${highest}.`
    : msg`Type a number from ${lowest} to ${highest}.`;
}
