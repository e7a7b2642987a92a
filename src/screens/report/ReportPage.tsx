import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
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
import { wording } from '../../presentation/wording';
import { isLogbookIncomplete, isLogbookLoaded } from '../../services/logbook/logbookState';
import { PreviewRow } from './PreviewRow';
import { DEFAULT_SELECTION, RangePicker, resolveDayCount } from './RangePicker';
import { ReportSummary } from './ReportSummary';
import { SharePdfButton } from './SharePdfButton';

function renderRow({ item }: ListRenderItemInfo<Reading>): ReactElement {
  return <PreviewRow reading={item} />;
}

function getRowKey(reading: Reading): string {
  return reading.id;
}

export function ReportPage(): ReactElement {
  const { gap, gutter } = useAppearance();
  const isLoaded = useLogbookState(isLogbookLoaded);
  const isIncomplete = useLogbookState(isLogbookIncomplete);
  const [selection, setSelection] = useState(DEFAULT_SELECTION);
  const period = usePeriod(resolveDayCount(selection).dayCount);
  const text = wording.report;

  return (
    <ScreenFrame
      title={text.title}
      contentType="list"
      leadingAction={<BackButton />}
      footer={<SharePdfButton period={period} />}
    >
      <FlashList
        testID="report-preview"
        data={period?.readings}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        keyboardShouldPersistTaps="handled"
        // Anchoring to a row would scroll the range picker away when the summary changes height.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View style={{ gap: gutter, paddingVertical: gap }}>
            <ScrollingTitle title={text.title} />
            <StorageNotice />
            <RangePicker selection={selection} onChange={setSelection} />
            {!isLoaded && <LoadingIndicator />}
            {period && period.readings.length > 0 && <ReportSummary period={period} />}
            {period?.readings.length === 0 && !isIncomplete && (
              <PageMessage icon={FileText} title={text.emptyTitle} hint={text.emptyHint} />
            )}
          </View>
        }
      />
    </ScreenFrame>
  );
}
