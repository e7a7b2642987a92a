import './textDecoderPolyfill';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { greatest, sum } from 'd3-array';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { ImportError } from '../../domain/import/importError';
import { isDataCell } from '../../domain/import/layout/header';
import type { SourceRow } from '../../domain/import/sourceRow';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { appendRow, type Sheet } from './sheet';

/** On a tie the earlier one wins, because a comma may be a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 12_000;
const CHUNK_LENGTH = 200_000;
/** Polish Excel saves Windows-1250, and most of its letters are valid in Windows-1252 too. */
const POLISH_WORD_PATTERN = /\b(cukier|cukru|glukoz|glikemi[ai]|godzin|czczo|pomiar|wynik|uwagi)/i;
/** What Central European, Mac, Cyrillic and broken UTF-8 text look like when read as Windows-1252. */
const MOJIBAKE_PATTERN =
  /[\ufffd\x81\x8d\x8f\x90\x9d]|[a-z][³¹¿][a-z]|[a-z][ŽŸŠˆ]|[À-ÿ]{4}|Ã[\xa0-\xbf]/;
/** Two control characters close together occur in binary data only. */
const BINARY_PATTERN = /[\x01-\x08\x0e-\x1a][^\n]{0,20}[\x01-\x08\x0e-\x1a]|(\0[^\0]){4}/;

type Newline = '\n' | '\r';

function decodeText(bytes: Uint8Array): string {
  const text = ensureString(bytes);
  if (getBOMEncoding(bytes)) return text;
  if (BINARY_PATTERN.test(text.slice(0, SAMPLE_LENGTH))) throw new ImportError('notATable');
  const isSingleByte = text.length === bytes.length;
  if (isSingleByte && POLISH_WORD_PATTERN.test(text.slice(0, SAMPLE_LENGTH))) {
    return ensureString(bytes, { encoding: 'windows-1250' });
  }
  if (MOJIBAKE_PATTERN.test(text)) throw new ImportError('undecodableText');
  return text;
}

/** Takes the one that yields most dates and numbers. Papa's guess fails below title rows. */
function chooseDelimiter(text: string, newline: Newline): string | undefined {
  return greatest(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter, newline });
    return sum(data, (cells) => (cells.length > 1 ? cells.filter(isDataCell).length : 0));
  });
}

/** Papa opens a quoted field only directly after the delimiter. Quoted text is skipped whole. */
function removeSpacesBeforeQuotes(text: string): string {
  return text.includes(' "') ? text.replace(/("[^"]*")|([,;\t|]) (?=")/g, '$1$2') : text;
}

/** A stray quote makes Papa put the following rows into one cell. Returns the row's index. */
function findUnclosedQuote({ data, errors }: Papa.ParseResult<string[]>): number | undefined {
  const rowIndexes = new Set(errors.map(({ row }) => row ?? 0));
  return Array.from(rowIndexes).find((index) => data[index]?.some((cell) => /[\r\n]./.test(cell)));
}

export function readCsvSheet(bytes: Uint8Array): Promise<Sheet> {
  const text = removeSpacesBeforeQuotes(decodeText(bytes));
  // Papa's own guess is quadratic on Hermes. "\n" also serves "\r\n", since cells are trimmed.
  const newline = /\r+\n?|\n/.exec(text)?.[0].endsWith('\r') ? '\r' : '\n';
  const rows: SourceRow[] = [];
  let rowNumber = 0;

  const appendChunk = async (result: Papa.ParseResult<string[]>): Promise<void> => {
    const brokenIndex = findUnclosedQuote(result);
    if (brokenIndex !== undefined) {
      throw new ImportError('unclosedQuote', { rowNumber: rowNumber + brokenIndex + 1 });
    }
    for (const cells of result.data) {
      rowNumber += 1;
      appendRow(rows, { sheetName: undefined, rowNumber, cells });
    }
    await yieldToEventLoop();
  };

  return new Promise((resolve, reject) => {
    // Papa streams strings too, but its types allow `chunk` for files only.
    Papa.parse<string[]>(text as unknown as Papa.LocalFile, {
      delimiter: chooseDelimiter(text, newline),
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk: (result, parser) => {
        parser.pause();
        appendChunk(result)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve({ name: '', rows }),
    });
  });
}
