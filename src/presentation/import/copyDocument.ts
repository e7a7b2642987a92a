import { msg } from '@lingui/core/macro';
import { millisecondsInMinute } from 'date-fns/constants';
import Papa from 'papaparse';
import { getCategory, isLow } from '../../domain/category';
import {
  escapeNote,
  TECHNICAL_HEADINGS,
  type TechnicalCells,
} from '../../domain/import/copyFormat';
import { getUtcOffsetMinutes } from '../../domain/originTime';
import { getTakenAtMs, toTimestamp, type Reading } from '../../domain/reading';
import type { Timeline } from '../../domain/timeline';
import type { RegionSettings } from '../../services/adapters';
import { forEachWithYield } from '../../services/import/forEachWithYield';
import type { Formatter } from '../formatter';

// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Their spreadsheets combine a decimal point with semicolons.
const SEMICOLON_REGION_CODES = ['CH', 'LI'];

const VISIBLE_HEADINGS = [
  msg({ message: 'Date', context: 'CSV heading' }),
  msg({ message: 'Time', context: 'CSV heading' }),
  msg({ message: 'Value', context: 'CSV heading' }),
  msg({ message: 'Unit', context: 'CSV heading' }),
  msg({ message: 'Timing', context: 'CSV heading' }),
  msg({ message: 'Category', context: 'CSV heading' }),
  msg({ message: 'Note', context: 'CSV heading' }),
];

function getDelimiter({ decimalSeparator, regionCode }: RegionSettings): string {
  return decimalSeparator === ',' || SEMICOLON_REGION_CODES.includes(regionCode ?? '') ? ';' : ',';
}

/** Returns "YYYY-MM-DD" and "HH:mm", which spreadsheets read alike in every region. */
function formatLocalDateAndTime(epochMs: number): [date: string, time: string] {
  const timestamp = toTimestamp(epochMs + getUtcOffsetMinutes(epochMs) * millisecondsInMinute);
  return [timestamp.slice(0, 10), timestamp.slice(11, 16)];
}

function formatCategory({ valueMgdl, timing }: Reading, formatter: Formatter): string {
  const category = formatter.formatLevel(getCategory(valueMgdl, timing));
  return isLow(valueMgdl) ? `${formatter.formatLevel('Low')} (${category})` : category;
}

function buildCells(reading: Reading, formatter: Formatter): string[] {
  const takenAtMs = getTakenAtMs(reading);
  const technicalCells: TechnicalCells = {
    tallydrop_id: reading.id,
    taken_at: reading.takenAt,
    utc_offset_minutes: String(reading.utcOffsetMinutes ?? ''),
    shown_offset_minutes: String(getUtcOffsetMinutes(takenAtMs)),
    value_mgdl: formatter.localizeDecimal(String(reading.valueMgdl)),
    timing_code: reading.timing,
    source: reading.source,
    created_at: reading.createdAt,
    updated_at: reading.updatedAt,
  };
  return [
    ...formatLocalDateAndTime(takenAtMs),
    formatter.formatValue(reading.valueMgdl),
    formatter.unitSymbol,
    formatter.formatTiming(reading.timing),
    formatCategory(reading, formatter),
    escapeNote(reading.note ?? ''),
    ...TECHNICAL_HEADINGS.map((heading) => technicalCells[heading]),
  ];
}

/** Returns the file name without its extension. */
export function getCopyBaseName(formatter: Formatter): string {
  const [date] = formatLocalDateAndTime(formatter.todayStartMs);
  return formatter.formatMessage(
    msg({ message: `Tallydrop-readings-${date}`, comment: 'A file name: no spaces or accents' }),
  );
}

/** Builds the file that docs/import.md describes. */
export async function buildCopyText(timeline: Timeline, formatter: Formatter): Promise<string> {
  const delimiter = getDelimiter(formatter.region);
  // A spreadsheet of another region splits at the other separators, and could find a formula.
  const quotes = (cell: string): boolean => /[;\t]|,\D/.test(cell);
  const formatLine = (cells: string[]): string =>
    `${Papa.unparse([cells], { delimiter, quotes })}\r\n`;
  const headings = VISIBLE_HEADINGS.map((heading) => formatter.formatMessage(heading));
  const lines = [formatLine([...headings, ...TECHNICAL_HEADINGS])];
  await forEachWithYield(timeline, (reading) => {
    lines.push(formatLine(buildCells(reading, formatter)));
  });
  return BYTE_ORDER_MARK + lines.join('');
}
