import { escape } from 'html-escaper';
import { getCategory, isLow, type Level } from '../../domain/category';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { groupByLocalDay, type Timeline } from '../../domain/timeline';
import type { Formatter } from '../formatter';
import { wording } from '../wording';
import { splitParagraphs } from './noteLayout';
import { COLUMN_WIDTHS } from './pageLayout';

/** Low is boxed rather than filled, because print engines may drop backgrounds. */
export function renderLevel(level: Level): string {
  return level === 'Low' ? `<b class="low">${wording.levels.Low}</b>` : wording.levels[level];
}

/** Without the parentheses, a doctor would read "low normal", which means within range. */
function renderCategory({ valueMgdl, timing }: Reading): string {
  const category = renderLevel(getCategory(valueMgdl, timing));
  return isLow(valueMgdl) ? `${renderLevel('Low')} (${category})` : category;
}

function renderRow(reading: Reading, date: string, formatter: Formatter): string {
  const { valueMgdl, timing, note = '' } = reading;
  return `<tr>
    <td>${date}</td>
    <td>${formatter.formatClockTime(getTakenAtMs(reading))}</td>
    <td>${wording.timings[timing]}</td>
    <td class="number"><b>${formatter.formatValue(valueMgdl)}</b></td>
    <td>${renderCategory(reading)}</td>
    <td class="note" dir="auto">${splitParagraphs(note).map(escape).join('<br>')}</td>
  </tr>`;
}

export function renderReadingTable(readings: Timeline, formatter: Formatter): string {
  const { columns } = wording.report;
  const rows = groupByLocalDay(readings).flatMap((day) => {
    const date = formatter.formatDate(day.dayStartMs, 'monthDayYear');
    return day.readings.map((reading) => renderRow(reading, date, formatter));
  });
  return `<table>
    <thead><tr>
      <th style="width: ${COLUMN_WIDTHS.date}pt">${columns.date}</th>
      <th style="width: ${COLUMN_WIDTHS.time}pt">${columns.time}</th>
      <th style="width: ${COLUMN_WIDTHS.timing}pt">${columns.timing}</th>
      <th style="width: ${COLUMN_WIDTHS.value}pt" class="number">${columns.value}</th>
      <th style="width: ${COLUMN_WIDTHS.category}pt">${columns.category}</th>
      <th>${columns.note}</th>
    </tr></thead>
    <tbody>${rows.join('')}</tbody>
  </table>`;
}
