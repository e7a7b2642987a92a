import { msg } from '@lingui/core/macro';
import type { ColumnSummary } from '../../domain/import/questions';
import type { Formatter } from '../formatter';

export function getColumnName({ heading, index }: ColumnSummary, formatter: Formatter): string {
  const columnNumber = index + 1;
  return heading || formatter.formatMessage(msg`Column ${columnNumber}`);
}
