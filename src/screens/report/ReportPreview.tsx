import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { REPORT_LABELS, type ReportContent } from '../../presentation/report/reportContent';
import { findTablePages, type ReportLayout } from '../../presentation/report/reportDocument';
import { GridExcerpt } from './GridExcerpt';
import { Sheet, SheetFooter, SheetHeader } from './Sheet';
import { SummarySheetBottom, SummarySheetTop } from './SummarySheet';

interface PreviewProps {
  report: ReportLayout;
}

function GridSheet({ report }: PreviewProps): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  return (
    <Sheet>
      <SheetHeader>
        <Heading>{t(REPORT_LABELS.grid)}</Heading>
        <AppText color={palette.secondaryText}>
          {t`The PDF has a row for every day, and each value with its time.`}
        </AppText>
      </SheetHeader>
      <GridExcerpt gridRows={report.content.figures.gridRows} />
      <SheetFooter {...findTablePages(report, 'grid')} pageCount={report.pageCount} />
    </Sheet>
  );
}

interface PreviewStartProps {
  content: ReportContent;
  pageCount: number | undefined;
}

/** The part of the preview that is in view when the screen opens. */
export const PreviewStart = memo(function PreviewStart({
  pageCount,
  content,
}: PreviewStartProps): ReactElement {
  const { t } = useLingui();
  const { gap } = useAppearance();
  return (
    <View style={{ gap }}>
      <View style={layout.wrappingRow}>
        <Heading>{t`Preview`}</Heading>
        {pageCount !== undefined && (
          <AppText
            variant="label"
            testID="page-count"
          >{t`${plural(pageCount, { one: '# page', other: '# pages' })}`}</AppText>
        )}
      </View>
      <SummarySheetTop content={content} />
    </View>
  );
});

/** The preview from there to the first row of the list of all readings. */
export const PreviewMiddle = memo(function PreviewMiddle({ report }: PreviewProps): ReactElement {
  const { t } = useLingui();
  const { gutter } = useAppearance();
  return (
    <View style={{ gap: gutter }}>
      <SummarySheetBottom report={report} />
      <GridSheet report={report} />
      <Sheet part="top">
        <SheetHeader>
          <Heading>{t(REPORT_LABELS.allReadings)}</Heading>
        </SheetHeader>
      </Sheet>
    </View>
  );
});

/** The preview below the last row. */
export function PreviewEnd({ report }: PreviewProps): ReactElement {
  const { gutter } = useAppearance();
  return (
    <View style={{ paddingBottom: gutter }}>
      <Sheet part="bottom">
        <SheetFooter {...findTablePages(report, 'readings')} pageCount={report.pageCount} />
      </Sheet>
    </View>
  );
}
