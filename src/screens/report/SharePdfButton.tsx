import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { FooterButton } from '../../components/FooterButton';
import { Notice } from '../../components/Notice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useLogbookState, useServices } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import type { Period } from '../../domain/period';
import { buildReportDocument } from '../../presentation/report/reportDocument';
import { wording } from '../../presentation/wording';
import { isLogbookIncomplete } from '../../services/logbook/logbookState';

/** Disabled while `period` is undefined or has no readings. */
export function SharePdfButton({ period }: { period: Period | undefined }): ReactElement {
  const { isStacked } = useAppearance();
  const { reportExporter } = useServices().adapters;
  const formatter = useFormatter();
  const isIncomplete = useLogbookState(isLogbookIncomplete);
  const text = wording.report;
  const [sharePdf, status] = useAsyncAction('report.sharePdf', async (reportPeriod: Period) => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(text.sharing);
    await reportExporter.sharePdf(buildReportDocument(reportPeriod, formatter, isIncomplete));
  });
  const isBusy = status === 'running';
  return (
    <>
      {status === 'failed' && <Notice message={text.shareFailed} />}
      <FooterButton
        label={isBusy ? text.sharing : text.share}
        icon={isStacked ? undefined : Share}
        isDisabled={isBusy || !period || period.readings.length === 0}
        onPress={() => period && sharePdf(period)}
      />
    </>
  );
}
