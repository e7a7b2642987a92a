import { msg } from '@lingui/core/macro';
import type { Timeline } from '../../domain/timeline';
import type { LayoutContext } from './pageLayout';
import { createCategoryColumn, layOutColumns, listBasicColumns } from './readingColumns';
import { createReadingRow } from './readingRow';
import { REPORT_LABELS } from './reportContent';
import { createTableHead, type Table } from './tableLayout';
import { createHeading } from './textBlocks';

export function createReadingTable(readings: Timeline, context: LayoutContext): Table {
  const { formatter, width } = context;
  const dateTitle = formatter.formatMessage(msg`Date`);
  const readingColumns = layOutColumns(
    [...listBasicColumns(dateTitle, readings, formatter), createCategoryColumn(formatter)],
    context,
  );
  return {
    name: 'readings',
    heading: createHeading(formatter.formatMessage(REPORT_LABELS.allReadings), '', width),
    head: createTableHead(readingColumns.columns),
    columns: readingColumns.columns,
    rows: readings.map((reading) => createReadingRow(reading, readingColumns, context)),
  };
}
