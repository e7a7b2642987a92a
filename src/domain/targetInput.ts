import { isLow } from './category';
import type { Targets } from './targets';
import { fromMgdl, type Unit } from './units';
import { parseValueInput, type ValueInput } from './valueInput';

/** In the order in which they are entered. */
export const TARGET_LIMITS = [
  'lowerMgdl',
  'preprandialUpperMgdl',
  'postprandialUpperMgdl',
] as const;
export type TargetLimit = (typeof TARGET_LIMITS)[number];

/** A higher limit is taken for a typing error. */
export const MAX_TARGET_MGDL = 300;

/** `otherMgdl` is the limit that the typed one contradicts. */
export type LimitError =
  | { code: 'outOfRange' | 'low' }
  | {
      code: 'notAboveLower' | 'notBelowUpper' | 'belowPreprandial' | 'abovePostprandial';
      otherMgdl: number;
    };

type LimitResult = { valueMgdl: number } | { error: LimitError };

/** Compares displayed values, so that two limits which look equal are equal. */
function findOrderError(
  targets: Partial<Targets>,
  typedLimit: TargetLimit,
  unit: Unit,
): LimitError | undefined {
  const { lowerMgdl, preprandialUpperMgdl, postprandialUpperMgdl } = targets;
  if (preprandialUpperMgdl === undefined) return undefined;
  const preprandialUpper = fromMgdl(preprandialUpperMgdl, unit);

  if (lowerMgdl !== undefined && fromMgdl(lowerMgdl, unit) >= preprandialUpper) {
    return typedLimit === 'lowerMgdl'
      ? { code: 'notBelowUpper', otherMgdl: preprandialUpperMgdl }
      : { code: 'notAboveLower', otherMgdl: lowerMgdl };
  }
  if (
    postprandialUpperMgdl !== undefined &&
    fromMgdl(postprandialUpperMgdl, unit) < preprandialUpper
  ) {
    return typedLimit === 'postprandialUpperMgdl'
      ? { code: 'belowPreprandial', otherMgdl: preprandialUpperMgdl }
      : { code: 'abovePostprandial', otherMgdl: postprandialUpperMgdl };
  }
  return undefined;
}

/** Validates `input` as the new value of `limit`. `acceptedLimits` must be consistent. */
export function parseLimitInput(
  limit: TargetLimit,
  input: ValueInput,
  acceptedLimits: Partial<Targets>,
): LimitResult {
  const { unit } = input;
  const valueMgdl = parseValueInput(input);
  if (valueMgdl === undefined || fromMgdl(valueMgdl, unit) > fromMgdl(MAX_TARGET_MGDL, unit)) {
    return { error: { code: 'outOfRange' } };
  }
  if (isLow(valueMgdl)) return { error: { code: 'low' } };
  const error = findOrderError({ ...acceptedLimits, [limit]: valueMgdl }, limit, unit);
  return error ? { error } : { valueMgdl };
}
