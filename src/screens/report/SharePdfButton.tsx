import { useLingui } from '@lingui/react/macro';
import Share from 'lucide-react-native/icons/share';
import { TimeoutError } from 'p-timeout';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { FooterButton } from '../../components/FooterButton';
import { Notice } from '../../components/Notice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { toIsoDate } from '../../domain/isoDate';
import { addReportDate, type ReportRange } from '../../domain/reportRange';
import { renderReportDocument, type ReportLayout } from '../../presentation/report/reportDocument';
import { renderPdfWithTimeout, type RenderedPdf } from '../../services/reportExporter';
import { useRememberPreferences } from './useReportPreferences';

interface SharePdfButtonProps {
  /** Undefined disables the button. */
  report: ReportLayout | undefined;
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
  const busyLabel = t`Making PDF…`;

  // A separate action, so that a share sheet that never reports back cannot disable the button.
  const [sharePdf, shareStatus] = useAsyncAction('report.sharePdf', async (pdf: RenderedPdf) => {
    await pdf.openShareSheet();
    rememberPreferences({ reportDates: addReportDate(reportDates ?? [], toIsoDate(todayStartMs)) });
  });
  const [renderPdf, renderStatus, error] = useAsyncAction(
    'report.renderPdf',
    async (layout: ReportLayout) => {
      setAttemptedRange(range);
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(busyLabel);
      sharePdf(await renderPdfWithTimeout(reportExporter, renderReportDocument(layout)));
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
