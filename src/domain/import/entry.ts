import type { WrittenDate } from './cells/dateText';
import type { WrittenTime } from './cells/timeText';
import type { TimingHints } from './cells/timingText';
import type { FileUnit } from './fileUnit';
import type { SavedVersion } from './savedVersion';
import type { TableRow } from './layout/tableSplitter';

/** One value as the file writes it, before its unit and the order of its date are settled. */
export interface Entry {
  row: TableRow;
  /** Set when the row has several values. */
  cellText: string | undefined;
  number: number;
  unitLabel: FileUnit | undefined;
  date: WrittenDate;
  isDateInherited: boolean;
  time: WrittenTime | undefined;
  hints: TimingHints;
  note: string;
  person: string;
  isCopyRow: boolean;
  /** Undefined in a row of a copy whose technical cells are missing or invalid. */
  savedVersion: SavedVersion | undefined;
}
