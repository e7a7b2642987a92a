import { MAX_REPORT_DAY_COUNT, type DayCountError } from '../../domain/dayCountInput';
import { common } from './common';

const VALID_DAY_COUNTS = `1 to ${MAX_REPORT_DAY_COUNT}`;

export const report = {
  title: 'Report',
  customRange: 'Custom',
  dayCountField: 'Number of days',
  dayCountErrors: {
    empty: `Type a number from ${VALID_DAY_COUNTS}.`,
    notNumeric: `Use digits only, from ${VALID_DAY_COUNTS}.`,
    notInteger: `Use whole days, from ${VALID_DAY_COUNTS}.`,
    tooSmall: `Too few days. Type ${VALID_DAY_COUNTS}.`,
    tooLarge: `Too many days. Type ${VALID_DAY_COUNTS}.`,
  } satisfies Record<DayCountError, string>,
  emptyTitle: 'No readings in these days',
  emptyHint: 'Choose more days, or log a reading first.',
  share: 'Share PDF',
  sharing: 'Making PDF…',
  shareFailed: 'The PDF could not be shared. Please try again.',
  documentTitle: 'Blood glucose report',
  tableTitle: 'All readings',
  nameField: 'Name',
  columns: {
    date: 'Date',
    time: 'Time',
    timing: 'Timing',
    value: 'Value',
    category: 'Category',
    note: 'Note',
  },
  incomplete: 'Some stored readings could not be read, and may be missing from this report.',
  footer: 'Self-recorded readings; not a diagnosis.',
  formatAverage: (value: string) => `Average ${value}`,
  formatUnit: (unit: string) => `Values in ${unit}`,
  formatGenerated: (date: string) => `Generated ${date} with ${common.appName}`,
  formatPageNumber: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  formatFileName: (isoDate: string) => `Blood-glucose-report-${isoDate}.pdf`,
};
