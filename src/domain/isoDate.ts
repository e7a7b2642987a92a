import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

/** A calendar date as YYYY-MM-DD. Unlike a timestamp, it is the same in every time zone. */
export type IsoDate = string;

export function toIsoDate(epochMs: number): IsoDate {
  return formatISO(epochMs, { representation: 'date' });
}

/** Returns noon of `date` in the current time zone. */
export function getNoonMs(date: IsoDate): number {
  return parseISO(`${date}T12:00`).getTime();
}

export const isoDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  // `isoDate` accepts February 31.
  v.check((date) => !Number.isNaN(getNoonMs(date))),
);
