import { ImportError, type ImportErrorCode } from '../../domain/import/importError';
import { classifyTable, type ClassifiedTable } from '../../domain/import/layout/tableLayouts';
import { TableSplitter } from '../../domain/import/layout/tableSplitter';
import type { PickedFile } from '../fileExchange';
import { readCsvSheet } from './csvSheet';
import { forEachWithYield } from './forEachWithYield';
import { MAX_FILE_BYTES, type Sheet } from './sheet';
import { readWorkbookSheets } from './workbookSheets';

const SIGNATURE_LENGTH = 12;
const ZIP_SIGNATURE = /^PK[\x03\x05]/;
const REFUSED_SIGNATURES: [RegExp, ImportErrorCode][] = [
  [/^%PDF/, 'pdf'],
  [/^(\xff\xd8\xff|\x89PNG|GIF8|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp)/, 'image'],
  // Also the container of a workbook that has a password.
  [/^\xd0\xcf\x11\xe0/, 'legacyWorkbook'],
  [/^(\xef\xbb\xbf)?\s*(\{|\[\s*\{|<[?!a-z])/i, 'notATable'],
];

/** The content decides the format, because Android reveals no file name. */
async function readSheets(file: PickedFile): Promise<Sheet[]> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');
  const bytes = await file.readBytes();
  // Some Android providers report a size of 0.
  if (bytes.length > MAX_FILE_BYTES) throw new ImportError('fileTooLarge');
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const refusal = REFUSED_SIGNATURES.find(([pattern]) => pattern.test(signature));
  if (refusal) throw new ImportError(refusal[1]);
  return ZIP_SIGNATURE.test(signature) ? readWorkbookSheets(bytes) : [await readCsvSheet(bytes)];
}

/** Does the part of reading that no answer can change. Rejects with ImportError for a bad file. */
export async function readTables(file: PickedFile): Promise<ClassifiedTable[]> {
  const sheets = await readSheets(file);
  if (sheets.every(({ rows }) => rows.length === 0)) throw new ImportError('emptyFile');
  const tables: ClassifiedTable[] = [];
  for (const { name, rows } of sheets) {
    const splitter = new TableSplitter(rows, name);
    await forEachWithYield(rows, (row, index) => splitter.visitRow(row, index));
    await forEachWithYield(splitter.tables, (table) => tables.push(classifyTable(table)));
  }
  return tables;
}
