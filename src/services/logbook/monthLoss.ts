import * as v from 'valibot';
import {
  getTakenAtMs,
  isLive,
  timestampSchema,
  toTimestamp,
  type LogRecord,
} from '../../domain/reading';

export const monthLossSchema = v.object({
  detectedAt: timestampSchema,
  /** Null when the corrupt text no longer says how many readings it held. */
  missingCount: v.nullable(v.number()),
  isNoticePending: v.boolean(),
});

/** Marks a month that lost readings in both copies. It is stored in that month. */
export type MonthLoss = v.InferOutput<typeof monthLossSchema>;

export function createMonthLoss(missingCount: number | null, nowMs: number): MonthLoss {
  return { detectedAt: toTimestamp(nowMs), missingCount, isNoticePending: true };
}

/**
 * Returns what is still missing after the month gains `recoveredRecords`, or undefined if nothing
 * is. A loss of unknown size ends with the first reading that predates it.
 */
export function subtractRecoveredRecords(
  loss: MonthLoss,
  recoveredRecords: readonly LogRecord[],
): MonthLoss | undefined {
  const recoveredCount = recoveredRecords
    .filter(isLive)
    .filter((reading) => getTakenAtMs(reading) <= Date.parse(loss.detectedAt)).length;
  if (recoveredCount === 0) return loss;
  if (loss.missingCount === null || recoveredCount >= loss.missingCount) return undefined;
  return { ...loss, missingCount: loss.missingCount - recoveredCount };
}
