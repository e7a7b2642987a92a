import { sum } from 'd3-array';
import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { ImportError } from '../../domain/import/importError';
import type { SourceRow } from '../../domain/import/sourceRow';
import { toTimestamp } from '../../domain/reading';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { forEachWithYield } from './forEachWithYield';
import { appendRow, MAX_FILE_BYTES, type Sheet } from './sheet';

// The library fills the rectangle up to the farthest cell, however few cells it has.
const MAX_GRID_CELL_COUNT = 20_000_000;
const POSITIONED_TAG_PATTERN = /<(?:\w+:)?(c|row)\s[^<>]*>/g;
const POSITION_PATTERN = /\sr=["']([A-Z]{0,3})(\d{1,7})["']/;
// A time without a date counts from 1899 or 1904.
const MAX_EPOCH_YEAR = 1904;

/** Returns how many cells the library would allocate for a sheet. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let columnCount = 0;
  for (const [tag, tagName] of xml.matchAll(POSITIONED_TAG_PATTERN)) {
    const [, letters = '', digits] = POSITION_PATTERN.exec(tag) ?? [];
    if (!digits && /\sr=/.test(tag)) throw new Error(`Invalid r attribute in a <${tagName}> tag`);
    rowCount = Math.max(rowCount, Number(digits ?? 0));
    if (tagName === 'row' || tag.endsWith('/>')) continue;
    const columnNumber = Array.from(letters).reduce(
      (number, letter) => number * 26 + Number.parseInt(letter, 36) - 9,
      0,
    );
    filledRowCount = rowCount;
    columnCount = Math.max(columnCount, columnNumber);
  }
  return rowCount + filledRowCount * columnCount;
}

function unzipXmlFiles(bytes: Uint8Array): Unzipped {
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += originalSize;
      if (unpackedBytes > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');
      return true;
    },
  });
  if (!files['xl/workbook.xml']) throw new ImportError('archive');
  const cellCount = sum(Object.values(files), (xml) =>
    countGridCells(new TextDecoder().decode(xml)),
  );
  if (cellCount > MAX_GRID_CELL_COUNT) throw new ImportError('fileTooLarge');
  return files;
}

/** The library returns a date as wall-clock time labelled UTC, up to a millisecond early. */
function formatDateCell(date: Date): string {
  if (Number.isNaN(date.getTime())) return '#VALUE!';
  const timestamp = toTimestamp(Math.round(date.getTime() / 1000) * 1000);
  if (date.getUTCFullYear() > MAX_EPOCH_YEAR) return timestamp.slice(0, 19).replace('T', ' ');
  // Without the leading zero, a typed "6:30" can still mean the evening.
  return timestamp.slice(11, 19).replace(/^0/, '');
}

function formatCell(value: unknown): string {
  return value instanceof Date ? formatDateCell(value) : String(value ?? '');
}

async function parseWorkbook(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  try {
    const files = unzipXmlFiles(bytes);
    await yieldToEventLoop();
    // The library needs a Worker, which Hermes lacks, unless the archive is uncompressed.
    return await readXlsxFile(zipSync(files, { level: 0 }).buffer, { trim: false });
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('corruptWorkbook', { cause: error });
  }
}

export async function readWorkbookSheets(bytes: Uint8Array): Promise<Sheet[]> {
  const worksheets = (await parseWorkbook(bytes)).filter(({ data }) => data.length > 0);
  const sheets: Sheet[] = [];
  for (const { sheet: name, data } of worksheets) {
    const sheetName = worksheets.length > 1 ? name : undefined;
    const rows: SourceRow[] = [];
    await forEachWithYield(data, (values, index) => {
      appendRow(rows, { sheetName, rowNumber: index + 1, cells: values.map(formatCell) });
    });
    sheets.push({ name, rows });
  }
  return sheets;
}
