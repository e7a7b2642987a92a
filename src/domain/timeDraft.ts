import {
  applyMeridiem,
  applyTimeKey,
  findInstants,
  getMeridiem,
  getTimeOfDay,
  isTooFarInFuture,
  MERIDIEMS,
  parseTimeDigits,
  toTimeDigits,
  type Meridiem,
  type TimeOfDay,
} from './timeInput';
import { getDayStartMs } from './timeline';
import type { KeypadKey } from './valueInput';

/** The state of the time editor. It holds no AM or PM: the user chooses that to finish. */
export interface TimeDraft {
  /** Undefined when the editor opens with a day but no time. */
  initialMs: number | undefined;
  uses24HourClock: boolean;
  dayStartMs: number;
  /** Undefined until a key is pressed. */
  digits: string | undefined;
}

export type TimeError = 'invalidTime' | 'missingMeridiem' | 'skippedTime' | 'futureTime';

export type TimeResolution =
  | { status: 'invalid'; error: TimeError }
  | { status: 'unchanged' }
  | { status: 'changed'; takenAtMs: number }
  /** A clock change repeated the time. */
  | { status: 'repeated'; firstMs: number; secondMs: number };

export function getDraftDigits({ digits, initialMs, uses24HourClock }: TimeDraft): string {
  if (digits !== undefined || initialMs === undefined) return digits ?? '';
  return toTimeDigits(getTimeOfDay(initialMs), uses24HourClock);
}

/** The first digit replaces the initial time, while Erase edits it. */
export function applyTimeDraftKey(draft: TimeDraft, key: KeypadKey): TimeDraft {
  const digits = key === 'erase' ? getDraftDigits(draft) : (draft.digits ?? '');
  return { ...draft, digits: applyTimeKey(digits, key) };
}

/** Returns what the digits can mean. Hours 0 and 13 to 23 mean one time on any clock. */
export function listPossibleTimes(draft: TimeDraft): TimeOfDay[] {
  const time = parseTimeDigits(getDraftDigits(draft));
  if (!time) return [];
  const isAmbiguous = !draft.uses24HourClock && time.hour >= 1 && time.hour <= 12;
  return isAmbiguous ? MERIDIEMS.map((meridiem) => applyMeridiem(time, meridiem)) : [time];
}

function isUnchanged({ initialMs, digits, dayStartMs }: TimeDraft, time: TimeOfDay): boolean {
  if (initialMs === undefined || digits !== undefined) return false;
  return dayStartMs === getDayStartMs(initialMs) && time.hour === getTimeOfDay(initialMs).hour;
}

export function resolveTimeDraft(
  draft: TimeDraft,
  meridiem: Meridiem | undefined,
  nowMs: number,
): TimeResolution {
  const [time, otherTime] = listPossibleTimes(draft).filter(
    (candidate) => meridiem === undefined || getMeridiem(candidate) === meridiem,
  );
  if (!time) return { status: 'invalid', error: 'invalidTime' };
  if (otherTime) return { status: 'invalid', error: 'missingMeridiem' };
  if (isUnchanged(draft, time)) return { status: 'unchanged' };

  const [firstMs, secondMs] = findInstants(draft.dayStartMs, time);
  if (firstMs === undefined) return { status: 'invalid', error: 'skippedTime' };
  if (isTooFarInFuture(firstMs, nowMs)) return { status: 'invalid', error: 'futureTime' };
  if (secondMs === undefined || isTooFarInFuture(secondMs, nowMs)) {
    return { status: 'changed', takenAtMs: firstMs };
  }
  return { status: 'repeated', firstMs, secondMs };
}
