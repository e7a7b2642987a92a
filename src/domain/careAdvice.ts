import { millisecondsInHour } from 'date-fns/constants';
import { isLow } from './category';
import { getTakenAtMs, type ReadingFields } from './reading';
import { isTooFarInFuture } from './timeInput';
import { toWholeMgdl } from './units';

export const VERY_HIGH_MGDL = 300;

/** True for an hour after a low or a very high reading was taken. */
export function needsCareAdvice(reading: ReadingFields, nowMs: number): boolean {
  const takenAtMs = getTakenAtMs(reading);
  if (nowMs - takenAtMs >= millisecondsInHour || isTooFarInFuture(takenAtMs, nowMs)) return false;
  return isLow(reading.valueMgdl) || toWholeMgdl(reading.valueMgdl) >= VERY_HIGH_MGDL;
}
