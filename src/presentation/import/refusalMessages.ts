import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ImportError, type ImportErrorCode } from '../../domain/import/importError';
import { MAX_FILE_MEGABYTES } from '../../services/import/sheet';
import { MAX_READING_COUNT } from '../../services/logbook/readingCommands';
import type { Formatter } from '../formatter';

/** Names the cause, and says what to do. */
export function describeRefusal(error: unknown, formatter: Formatter): string {
  if (!(error instanceof ImportError)) {
    return formatter.formatMessage(
      msg`The file could not be opened. If it is in the cloud, download it first, then try again.`,
    );
  }
  const { rowNumber = 1 } = error.details;
  const maxMegabytes = MAX_FILE_MEGABYTES;
  const maxCount = formatter.i18n.number(MAX_READING_COUNT);
  const messages: Record<ImportErrorCode, MessageDescriptor> = {
    emptyFile: msg`This file is empty. Export or save it again.`,
    fileTooLarge: msg`This file is too large. The limit is ${maxMegabytes} MB, which for an Excel file means its unpacked size. Export a shorter period, or save it as CSV.`,
    pdf: msg`This is a PDF, which Tallydrop cannot read. Export your readings as a CSV or Excel (.xlsx) file.`,
    image: msg`This is a photo or video, which Tallydrop cannot read. Choose a CSV or Excel (.xlsx) file.`,
    archive: msg`This is a ZIP file or a kind of document that Tallydrop cannot read. Unzip it, or save it as a CSV or Excel (.xlsx) file.`,
    legacyWorkbook: msg`This is an old Excel file (.xls), or it has a password. Save it as CSV, or as .xlsx without a password.`,
    corruptWorkbook: msg`This Excel or ZIP file is damaged or incomplete. Export or save it again.`,
    notATable: msg`This file is not a table of readings. Choose a CSV or Excel (.xlsx) file.`,
    undecodableText: msg`Some letters in this file cannot be read. Open it in a spreadsheet, and save it as “CSV UTF-8” or as .xlsx.`,
    unclosedQuote: msg`Row ${rowNumber} has a quotation mark that is never closed, so the rows after it cannot be read. Remove it and try again.`,
    noDates: msg`No readings were found, because this file has no column of dates. Each reading needs a date in its row.`,
    noValues: msg`No readings were found in this file. It needs a column of dates and a column of blood sugar values.`,
    onlySensorValues: msg`No readings from a meter were found. This file holds only sensor values, which Tallydrop does not keep.`,
    logbookFull: msg`This file has too many readings. The logbook holds up to ${maxCount} in all. Export a shorter period.`,
    monthFull: msg`This file has too many readings in one month for the logbook to hold. Check that its dates are right, and that it holds no sensor values.`,
  };
  return formatter.formatMessage(messages[error.code]);
}
