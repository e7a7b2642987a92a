import { useLingui } from '@lingui/react/macro';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { BackButton } from '../../components/BackButton';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { PageMessage } from '../../components/PageMessage';
import { ScreenFrame, ScrollingTitle } from '../../components/ScreenFrame';
import { usePeriod } from '../../components/statistics/usePeriod';
import { StorageNotice } from '../../components/StorageNotice';
import { useAppearance } from '../../context/appearance';
import { useLogbookState } from '../../context/services';
import type { Reading } from '../../domain/reading';
import { isLogbookLoaded, isRangeIncomplete } from '../../services/logbook/logbookState';
import { PreviewRow } from './PreviewRow';
import { RangePicker } from './RangePicker';
import { EnglishReportSwitch, ReportLanguageScope } from './ReportLanguage';
import { PreviewEnd, PreviewMiddle, PreviewStart } from './ReportPreview';
import { SharePdfButton } from './SharePdfButton';
import { useReport } from './useReport';
import { useReportRange } from './useReportRange';

function renderRow({ item }: ListRenderItemInfo<Reading>): ReactElement {
  return (
    <ReportLanguageScope>
      <PreviewRow reading={item} />
    </ReportLanguageScope>
  );
}

function getRowKey(reading: Reading): string {
  return reading.id;
}

export function ReportPage(): ReactElement {
  const { t } = useLingui();
  const { gap, gutter } = useAppearance();
  const selection = useReportRange();
  const period = usePeriod(selection.resolvedRange.dayCount);
  const report = useReport(period);
  // Pagination and the parts below the first screen are slow, so they follow in a later frame.
  const deferredLayout = useDeferredValue(report ?? null, null)?.getLayout();
  const isLoaded = useLogbookState(isLogbookLoaded);
  const isRangeEmpty = useLogbookState(
    (state) => period?.readings.length === 0 && !isRangeIncomplete(state, period.range),
  );
  const title = t`Report`;

  return (
    <ScreenFrame
      title={title}
      contentType="list"
      leadingAction={<BackButton />}
      footer={<SharePdfButton report={report} range={selection.range} />}
    >
      <FlashList
        testID="report-preview"
        data={report && deferredLayout?.content.period.readings}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        keyboardShouldPersistTaps="handled"
        // Anchoring to a row would scroll the range picker away when the summary changes height.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={{ gap: gutter, paddingTop: gap }}>
            <ScrollingTitle title={title} />
            <RangePicker selection={selection} isRangeEmpty={isRangeEmpty} />
            {report && <EnglishReportSwitch />}
            {period && <StorageNotice range={period.range} />}
            {!isLoaded && <LoadingIndicator />}
            {report && (
              <View>
                <PreviewStart content={report.content} pageCount={deferredLayout?.pageCount} />
                {deferredLayout && (
                  <ReportLanguageScope>
                    <PreviewMiddle report={deferredLayout} />
                  </ReportLanguageScope>
                )}
              </View>
            )}
            {isRangeEmpty && (
              <PageMessage
                icon={FileText}
                title={t`No readings in these days`}
                hint={t`Choose more days, or log a reading first.`}
              />
            )}
          </View>
        }
        ListFooterComponent={
          report &&
          deferredLayout && (
            <ReportLanguageScope>
              <PreviewEnd report={deferredLayout} />
            </ReportLanguageScope>
          )
        }
      />
    </ScreenFrame>
  );
}
