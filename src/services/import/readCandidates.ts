import { markAfternoonTimes } from '../../domain/import/afternoonTimes';
import { BlockReader } from '../../domain/import/blockReader';
import { CandidateBuilder, type Candidate } from '../../domain/import/candidate';
import type { Entry } from '../../domain/import/entry';
import { createDateResolver } from '../../domain/import/entryDates';
import { resolveUnits } from '../../domain/import/entryUnits';
import { createPersonFilter } from '../../domain/import/fileChecks';
import type { TableLayout } from '../../domain/import/layout/tableLayouts';
import type { Answers } from '../../domain/import/questions';
import type { Exclusion } from '../../domain/import/sourceRow';
import { forEachWithYield } from './forEachWithYield';

/** Appends the rows that it leaves out to `exclusions`. Entries come block by block. */
async function readEntries(layout: TableLayout, exclusions: Exclusion[]): Promise<Entry[]> {
  const blocks = layout.blocks.map((block) => ({
    reader: new BlockReader(layout, block),
    entries: [] as Entry[],
  }));
  const emptyRowReason = blocks.length > 0 ? 'missingValue' : 'otherTable';
  await forEachWithYield(layout.table.rows, (row) => {
    let hasValue = false;
    for (const { reader, entries } of blocks) {
      for (const result of reader.readRow(row)) {
        hasValue = true;
        if ('reason' in result) exclusions.push(result);
        else entries.push(result);
      }
    }
    if (!hasValue) exclusions.push({ row, reason: emptyRowReason });
  });
  return blocks.flatMap(({ entries }) => entries);
}

/** Every row of every table yields a candidate or an exclusion. */
export async function readCandidates(
  layouts: readonly TableLayout[],
  answers: Answers,
  nowMs: number,
): Promise<{ candidates: Candidate[]; exclusions: Exclusion[] }> {
  const exclusions: Exclusion[] = [];
  const entriesByTable: Entry[][] = [];
  for (const layout of layouts) entriesByTable.push(await readEntries(layout, exclusions));

  const allEntries = entriesByTable.flat();
  const isOwnEntry = createPersonFilter(allEntries, answers);
  const dateColumns = layouts.flatMap(({ blocks }) => blocks.map(({ date }) => date));
  const resolveDate = createDateResolver(allEntries, dateColumns, answers, nowMs);
  const builder = new CandidateBuilder(nowMs);
  const candidates: Candidate[] = [];
  for (const entries of entriesByTable) {
    const unitsByLabel = resolveUnits(entries.filter(isOwnEntry), answers);
    await forEachWithYield(markAfternoonTimes(entries, resolveDate), (entry) => {
      const { row, cellText, date, unitLabel } = entry;
      const unit = isOwnEntry(entry) && unitsByLabel.get(unitLabel);
      const result = unit ? builder.buildCandidate(entry, resolveDate(date), unit) : 'otherPerson';
      if (typeof result === 'string') exclusions.push({ row, reason: result, cellText });
      else candidates.push(result);
    });
  }
  return { candidates, exclusions };
}
