import { getCategory, isLow, LOW_LIMIT_MGDL, type Category } from '../../domain/category';
import { getTakenAtMs, toTimestamp, type Reading, type Timing } from '../../domain/reading';
import { guessTiming, type MealTiming } from '../../domain/timingGuess';
import { FRACTION_DIGITS, fromMgdl, MAX_MGDL, MIN_MGDL, type Unit } from '../../domain/units';
import { WATCH_PROTOCOL_VERSION } from './watchMessage';

const HOURS_PER_DAY = 24;
const DEFAULT_INITIAL_MGDL = 100;

interface ValueScale {
  unit: Unit;
  fractionDigits: number;
  decimalSeparator: string;
  minValue: number;
  maxValue: number;
  /** Values below this limit carry the Low label. */
  lowLimit: number;
}

interface LastReading {
  value: number;
  timing: Timing;
  takenAt: string;
  category: Category;
  isLow: boolean;
}

/** Everything that the watch knows about the phone. All values are in `scale.unit`. */
export interface WatchContext {
  version: number;
  scale: ValueScale;
  initialValue: number;
  timingByHour: Timing[];
  lastReading: LastReading | null;
  acknowledgedIds: readonly string[];
}

interface WatchContextInput {
  unit: Unit;
  decimalSeparator: string;
  lastTiming: MealTiming;
  lastReading: Reading | undefined;
  acknowledgedIds: readonly string[];
}

function toLastReading(reading: Reading, unit: Unit): LastReading {
  return {
    value: fromMgdl(reading.valueMgdl, unit),
    timing: reading.timing,
    // The watch parses one ISO 8601 variant: UTC with milliseconds.
    takenAt: toTimestamp(getTakenAtMs(reading)),
    category: getCategory(reading.valueMgdl, reading.timing),
    isLow: isLow(reading.valueMgdl),
  };
}

export function buildWatchContext(input: WatchContextInput): WatchContext {
  const { unit, decimalSeparator, lastTiming, lastReading, acknowledgedIds } = input;
  return {
    version: WATCH_PROTOCOL_VERSION,
    scale: {
      unit,
      fractionDigits: FRACTION_DIGITS[unit],
      decimalSeparator,
      minValue: fromMgdl(MIN_MGDL, unit),
      maxValue: fromMgdl(MAX_MGDL, unit),
      lowLimit: fromMgdl(LOW_LIMIT_MGDL, unit),
    },
    initialValue: fromMgdl(lastReading?.valueMgdl ?? DEFAULT_INITIAL_MGDL, unit),
    timingByHour: Array.from({ length: HOURS_PER_DAY }, (_, hour) => guessTiming(hour, lastTiming)),
    lastReading: lastReading ? toLastReading(lastReading, unit) : null,
    acknowledgedIds,
  };
}
