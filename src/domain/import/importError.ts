export type ImportErrorCode =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'pdf'
  | 'image'
  | 'archive'
  | 'legacyWorkbook'
  | 'corruptWorkbook'
  | 'notATable'
  | 'undecodableText'
  | 'unclosedQuote'
  | 'noDates'
  | 'noValues'
  | 'onlySensorValues'
  | 'logbookFull'
  | 'monthFull';

/** A refusal of the whole file. Nothing has been stored. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: { rowNumber?: number; cause?: unknown } = {},
  ) {
    super(`Import refused: ${code}`, { cause: details.cause });
  }
}
