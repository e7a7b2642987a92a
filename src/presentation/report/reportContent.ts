import { msg, plural } from '@lingui/core/macro';
import { LOW_LIMIT_MGDL, type Category } from '../../domain/category';
import { getNoonMs, type IsoDate } from '../../domain/isoDate';
import type { Period } from '../../domain/period';
import type { ReportFigures } from '../../domain/reportFigures';
import type { PatientDetails } from '../../domain/reportPreferences';
import type { CategoryCounts } from '../../domain/statistics';
import { countWithinTargets, type Targets } from '../../domain/targets';
import type { TimeRange } from '../../domain/timeline';
import type { Formatter } from '../formatter';
import { formatMissingMonths } from '../missingMonthNames';
import { describeA1c } from '../statistics/a1cDescriptions';
import { formatPercentage, listCategoryShares } from '../statistics/categoryDescriptions';

/** The input of both the PDF and its preview. The texts that they share are in this module. */
export interface ReportContent extends PatientDetails {
  period: Period;
  figures: ReportFigures;
  targets: Targets | null;
  /** Undefined when no readings are missing, and empty when their months are unknown. */
  missingMonths: readonly TimeRange[] | undefined;
}

export interface KeyFigure {
  id: 'average' | 'a1c' | 'count' | 'lows';
  title: string;
  value: string | undefined;
  /** Follows the value. */
  caption: string;
  /** Set where `caption` holds the value in a second unit. */
  secondCaption?: string;
}

const NO_VALUE = '–';

export const REPORT_LABELS = {
  title: msg`Blood glucose report`,
  disclaimer: msg`Self-recorded readings; not a diagnosis.`,
  grid: msg`Day by day`,
  allReadings: msg`All readings`,
  lows: msg({ message: 'Lows', comment: 'Readings below the Low limit' }),
  average: msg`Average`,
  readings: msg`Readings`,
  timing: msg({ message: 'Timing', comment: 'Fasting, Before Meal, After Meal or Bedtime' }),
};

export function formatDayCount(dayCount: number, formatter: Formatter): string {
  return formatter.formatMessage(msg`${plural(dayCount, { one: '# day', other: '# days' })}`);
}

export function formatOptionalValue(valueMgdl: number | undefined, formatter: Formatter): string {
  return valueMgdl === undefined ? NO_VALUE : formatter.formatValue(valueMgdl);
}

export function formatPageNumber(
  pageNumber: number,
  pageCount: number,
  formatter: Formatter,
): string {
  return formatter.formatMessage(msg`Page ${pageNumber} of ${pageCount}`);
}

/** The month is a word, so that the date means the same in every country. */
export function describeBirthDate(birthDate: IsoDate, formatter: Formatter): string {
  const date = formatter.formatDate(getNoonMs(birthDate), 'longMonthDayYear');
  return formatter.formatMessage(msg`Date of birth: ${date}`);
}

export function describeMissingMonths(months: readonly TimeRange[], formatter: Formatter): string {
  const monthNames = formatMissingMonths(months, formatter);
  return formatter.formatMessage(
    months.length === 0
      ? msg`Some stored readings could not be read, and may be missing from this report.`
      : msg`Some stored readings could not be read, and may be missing from this report: ${monthNames}.`,
  );
}

export function listKeyFigures(
  { period, figures }: ReportContent,
  formatter: Formatter,
): KeyFigure[] {
  const { averageMgdl, coveredDayCount, lows } = figures;
  const a1c = describeA1c(period, formatter);
  const lowLimit = formatter.formatValue(LOW_LIMIT_MGDL);
  return [
    {
      id: 'average',
      title: formatter.formatMessage(REPORT_LABELS.average),
      value: formatOptionalValue(averageMgdl, formatter),
      caption: formatter.unitSymbol,
    },
    {
      id: 'a1c',
      title: formatter.formatMessage(msg`Estimated A1C`),
      value: a1c.percentage,
      caption: a1c.mmolPerMol ?? a1c.caption,
      secondCaption: a1c.mmolPerMol && a1c.caption,
    },
    {
      id: 'count',
      title: formatter.formatMessage(REPORT_LABELS.readings),
      value: String(period.readings.length),
      caption: formatter.formatMessage(
        msg({
          message: plural(coveredDayCount, { one: 'on # day', other: 'on # days' }),
          comment: 'Follows the number of readings',
        }),
      ),
    },
    {
      id: 'lows',
      title: formatter.formatMessage(REPORT_LABELS.lows),
      value: String(lows.length),
      caption: formatter.formatMessage(
        msg({ message: `below ${lowLimit}`, comment: 'Follows the number of lows' }),
      ),
    },
  ];
}

export function describeTargets(
  { readings }: Period,
  targets: Targets,
  formatter: Formatter,
): { share: string; limits: string } {
  const withinCount = countWithinTargets(readings, targets);
  const totalCount = readings.length;
  const percentage = formatPercentage(withinCount, totalCount, formatter);
  const lowerLimit = formatter.formatValue(targets.lowerMgdl);
  const preprandialLimit = formatter.formatValue(targets.preprandialUpperMgdl);
  const postprandialLimit = formatter.formatValue(targets.postprandialUpperMgdl);
  return {
    share: formatter.formatMessage(
      msg`Within the doctor’s targets: ${withinCount} of ${totalCount} (${percentage})`,
    ),
    limits: formatter.formatMessage(
      msg`Fasting and Before Meal: ${lowerLimit} to ${preprandialLimit}. After Meal and Bedtime: ${lowerLimit} to ${postprandialLimit}.`,
    ),
  };
}

/** `detail` is for example "12 (8%), 3 of them Low". */
export function listCategoryTexts(
  counts: CategoryCounts,
  formatter: Formatter,
): { category: Category; label: string; detail: string }[] {
  return listCategoryShares(counts, formatter).map(({ count, percentage, lowNote, ...names }) => {
    const share = `${count} (${percentage})`;
    return { ...names, detail: lowNote ? `${share}, ${lowNote}` : share };
  });
}
