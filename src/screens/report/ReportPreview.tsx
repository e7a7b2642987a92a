import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { REPORT_LABELS } from '../../presentation/report/reportContent';
import { findTablePages, type ReportLayout } from '../../presentation/report/reportDocument';
import { GridExcerpt } from './GridExcerpt';
import { Sheet, SheetFooter, SheetHeader } from './Sheet';
import { SummarySheet, type SummarySheetProps } from './SummarySheet';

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

/** The preview down to the first row of the list of all readings. */
export const PreviewHeader = memo(function PreviewHeader({
  report,
  onEditPatient,
}: SummarySheetProps): ReactElement {
  const { t } = useLingui();
  const { gap, gutter } = useAppearance();
  const { pageCount } = report;
  return (
    <View style={{ gap }}>
      <View style={layout.wrappingRow}>
        <Heading>{t`Preview`}</Heading>
        <AppText variant="label" testID="page-count">
          {t`${plural(pageCount, { one: '# page', other: '# pages' })}`}
        </AppText>
      </View>
      <View style={{ gap: gutter }}>
        <SummarySheet report={report} onEditPatient={onEditPatient} />
        <GridSheet report={report} />
        <Sheet part="top">
          <SheetHeader>
            <Heading>{t(REPORT_LABELS.allReadings)}</Heading>
          </SheetHeader>
        </Sheet>
      </View>
    </View>
  );
});

/** The preview below the last row. */
export function PreviewFooter({ report }: PreviewProps): ReactElement {
  const { gutter } = useAppearance();
  return (
    <View style={{ paddingBottom: gutter }}>
      <Sheet part="bottom">
        <SheetFooter {...findTablePages(report, 'readings')} pageCount={report.pageCount} />
      </Sheet>
    </View>
  );
}
