import { msg } from '@lingui/core/macro';
import { escape } from 'html-escaper';
import type { Period } from '../../domain/period';
import type { PatientDetails } from '../../domain/reportPreferences';
import { APP_NAME } from '../messages';
import {
  BLOCK_GAP,
  BOLD_WIDTH_FACTOR,
  HEADING_FONT_SIZE,
  LINE_HEIGHT,
  TITLE_FONT_SIZE,
  TITLE_LINE_HEIGHT,
  type Block,
  type LayoutContext,
} from './pageLayout';
import { describeDates } from './periodDescriptions';
import {
  describeBirthDate,
  formatDayCount,
  REPORT_LABELS,
  type ReportContent,
} from './reportContent';
import { createParagraph, stackBlocks } from './textBlocks';
import { estimateLineCount } from './textMetrics';

const PATIENT_WIDTH_FRACTION = 0.42;

function createTitleBlock(period: Period, { formatter, width }: LayoutContext): Block {
  const title = formatter.formatMessage(REPORT_LABELS.title);
  const titleLineCount = estimateLineCount(title, width, TITLE_FONT_SIZE * BOLD_WIDTH_FACTOR);
  const dates = `${describeDates(period, formatter)} (${formatDayCount(period.dayCount, formatter)})`;
  const unit = formatter.unitSymbol;
  const date = formatter.formatDate(formatter.todayStartMs, 'monthDayYear');
  const origin = formatter.formatMessage(
    msg`Values in ${unit} · Generated ${date} with ${APP_NAME}`,
  );
  return stackBlocks([
    { height: titleLineCount * TITLE_LINE_HEIGHT, renderHtml: () => `<h1>${escape(title)}</h1>` },
    createParagraph(dates, width, 'strong'),
    createParagraph(origin, width),
  ]);
}

function createNameBlock(name: string, width: number): Block {
  return {
    height: estimateLineCount(name, width, HEADING_FONT_SIZE * BOLD_WIDTH_FACTOR) * LINE_HEIGHT,
    renderHtml: () => `<p class="name"><bdi>${escape(name)}</bdi></p>`,
  };
}

/** Without a name, a printout gets a line to write one on. */
function createPatientBlock(
  { patientName, birthDate }: PatientDetails,
  { formatter, width }: LayoutContext,
): Block {
  const name = patientName
    ? createNameBlock(patientName, width)
    : createParagraph(formatter.formatMessage(msg`Name`), width, 'name-line');
  if (!birthDate) return name;
  return stackBlocks([name, createParagraph(describeBirthDate(birthDate, formatter), width)]);
}

export function createHeaderBlock(content: ReportContent, context: LayoutContext): Block {
  const patientWidth = Math.round(context.width * PATIENT_WIDTH_FRACTION);
  const titleWidth = context.width - patientWidth - BLOCK_GAP;
  const title = createTitleBlock(content.period, { ...context, width: titleWidth });
  const patient = createPatientBlock(content, { ...context, width: patientWidth });
  return {
    height: Math.max(title.height, BLOCK_GAP + patient.height),
    renderHtml: () => `<header>
      <div style="width:${titleWidth}pt">${title.renderHtml()}</div>
      <div class="patient" style="width:${patientWidth}pt">${patient.renderHtml()}</div>
    </header>`,
  };
}
