import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText, Heading } from '../../components/AppText';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { describeDates } from '../../presentation/report/periodDescriptions';
import {
  describeBirthDate,
  describeMissingMonths,
  REPORT_LABELS,
  type ReportContent,
} from '../../presentation/report/reportContent';
import type { ReportLayout } from '../../presentation/report/reportDocument';
import { ReportLanguageScope, useReportFormatter } from './ReportLanguage';
import { Sheet, SheetFooter, SheetHeader } from './Sheet';
import {
  CategoriesSection,
  ChartSections,
  KeyFiguresSection,
  LowsSection,
  TimingsSection,
} from './SummarySections';

/** The upper part of page 1 of the report, at the app's text sizes. */
export function SummarySheetTop({ content }: { content: ReportContent }): ReactElement {
  const { period, patientName, birthDate, missingMonths } = content;
  // The button is not part of the report, so it stays in the app's language.
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useReportFormatter();
  return (
    <Sheet part="top">
      <SheetHeader>
        <Heading variant="title">{formatter.formatMessage(REPORT_LABELS.title)}</Heading>
        <AppText testID="report-dates">{describeDates(period, formatter)}</AppText>
        {patientName ? <AppText variant="label">{patientName}</AppText> : null}
        {birthDate ? <AppText>{describeBirthDate(birthDate, formatter)}</AppText> : null}
        <ActionButton
          kind="tinted"
          label={
            patientName || birthDate
              ? t`Change name or date of birth`
              : t`Add name and date of birth`
          }
          onPress={() => router.navigate('/patient')}
        />
        {missingMonths && (
          <AppText variant="label" color={palette.error}>
            {describeMissingMonths(missingMonths, formatter)}
          </AppText>
        )}
      </SheetHeader>
      <ReportLanguageScope>
        <KeyFiguresSection content={content} />
      </ReportLanguageScope>
    </Sheet>
  );
}

export function SummarySheetBottom({ report }: { report: ReportLayout }): ReactElement {
  const { content, pageCount } = report;
  const { period, figures } = content;
  const disclaimer = useFormatter().formatMessage(REPORT_LABELS.disclaimer);
  return (
    <Sheet part="bottom">
      <TimingsSection rows={figures.timingSummary.rows} />
      <CategoriesSection content={content} />
      <ChartSections period={period} />
      {figures.lows.length > 0 && <LowsSection lows={figures.lows} />}
      <SheetFooter firstPage={1} lastPage={1} pageCount={pageCount} text={disclaimer} />
    </Sheet>
  );
}
