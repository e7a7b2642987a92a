import { msg } from '@lingui/core/macro';
import { escape } from 'html-escaper';
import { VERY_HIGH_MGDL } from '../../domain/careAdvice';
import { getLevel, type Level } from '../../domain/category';
import type { Reading, Timing } from '../../domain/reading';
import { toWholeMgdl } from '../../domain/units';
import type { Formatter } from '../formatter';
import { BOLD_WIDTH_FACTOR, VALUE_PADDING } from './pageLayout';
import { estimatePrintWidth } from './textMetrics';

export const MARKS = { PreDiabetic: '△', Diabetic: '▲', VeryHigh: '▲▲' };

type ValueStyle = Level | 'VeryHigh';

export function getValueStyle(valueMgdl: number, timing: Timing): ValueStyle {
  return toWholeMgdl(valueMgdl) >= VERY_HIGH_MGDL ? 'VeryHigh' : getLevel(valueMgdl, timing);
}

function formatMarkedValue(valueMgdl: number, style: ValueStyle, formatter: Formatter): string {
  const value = formatter.formatValue(valueMgdl);
  if (style === 'Normal') return value;
  return `${value} ${style === 'Low' ? formatter.formatLevel(style) : MARKS[style]}`;
}

/** The value with a mark or word for its level, so that it needs no colour. */
export function renderValue({ valueMgdl, timing }: Reading, formatter: Formatter): string {
  const style = getValueStyle(valueMgdl, timing);
  return `<b class="chip ${style}">${escape(formatMarkedValue(valueMgdl, style, formatter))}</b>`;
}

/** Returns the width of `valueMgdl` as `renderValue` shows it. */
export function measureValue(valueMgdl: number, formatter: Formatter): number {
  const text = formatMarkedValue(valueMgdl, getValueStyle(valueMgdl, 'Fasting'), formatter);
  return estimatePrintWidth(text) * BOLD_WIDTH_FACTOR + 2 * VALUE_PADDING;
}

export function listMarkLegends(formatter: Formatter): string[] {
  const limit = formatter.formatValue(VERY_HIGH_MGDL);
  return [
    `${MARKS.PreDiabetic} ${formatter.formatLevel('PreDiabetic')}`,
    `${MARKS.Diabetic} ${formatter.formatLevel('Diabetic')}`,
    `${MARKS.VeryHigh} ${formatter.formatMessage(msg`${limit} or more`)}`,
  ];
}
