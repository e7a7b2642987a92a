import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { TimeoutError } from 'p-timeout';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { FooterButton } from '../../components/FooterButton';
import { Notice } from '../../components/Notice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { toIsoDate } from '../../domain/isoDate';
import { addReportDate, type ReportRange } from '../../domain/reportRange';
import type { Report } from '../../presentation/report/report';
import { renderPdfWithTimeout, type RenderedPdf } from '../../services/reportExporter';
import { useRememberPreferences } from './useReportPreferences';

const PREPARATION_DELAY_MS = 150;

/** Builds the HTML once `report` has stopped changing, so that a press does not wait for it. */
function usePreparedDocument(report: Report | undefined): void {
  useEffect(() => {
    const timer = setTimeout(() => report?.getDocument(), PREPARATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [report]);
}

interface SharePdfButtonProps {
  /** Undefined disables the button. */
  report: Report | undefined;
  /** A failure is shown until this changes. */
  range: ReportRange;
}

export function SharePdfButton({ report, range }: SharePdfButtonProps): ReactElement {
  const { t } = useLingui();
  const { isStacked } = useAppearance();
  const { reportExporter } = useServices().adapters;
  const { todayStartMs } = useFormatter();
  const reportDates = useSettings((settings) => settings.reportPreferences.reportDates);
  const rememberPreferences = useRememberPreferences();
  const [attemptedRange, setAttemptedRange] = useState<ReportRange>();
  usePreparedDocument(report);
  const busyLabel = t`Making PDF…`;

  // A separate action, so that a share sheet that never reports back cannot disable the button.
  const [sharePdf, shareStatus] = useAsyncAction('report.sharePdf', async (pdf: RenderedPdf) => {
    await pdf.openShareSheet();
    rememberPreferences({ reportDates: addReportDate(reportDates ?? [], toIsoDate(todayStartMs)) });
  });
  const [renderPdf, renderStatus, error] = useAsyncAction(
    'report.renderPdf',
    async (currentReport: Report) => {
      setAttemptedRange(range);
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(busyLabel);
      sharePdf(await renderPdfWithTimeout(reportExporter, currentReport.getDocument()));
    },
  );

  const isBusy = renderStatus === 'running';
  const status = renderStatus === 'succeeded' ? shareStatus : renderStatus;
  const failureMessage =
    error instanceof TimeoutError
      ? t`The PDF took too long. Try again, or choose fewer days.`
      : t`The PDF could not be shared. Please try again.`;
  return (
    <>
      {status === 'failed' && attemptedRange === range && <Notice message={failureMessage} />}
      <FooterButton
        label={isBusy ? busyLabel : t`Share PDF`}
        icon={isStacked ? undefined : Share}
        isDisabled={isBusy || !report}
        onPress={() => report && renderPdf(report)}
      />
    </>
  );
}
