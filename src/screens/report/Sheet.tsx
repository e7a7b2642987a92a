import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { AppText } from '../../components/AppText';
import { AvailableWidthContext } from '../../components/AvailableWidth';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { formatPageNumber } from '../../presentation/report/reportContent';
import type { PageRange } from '../../presentation/report/reportDocument';
import { BORDER_WIDTH, SPACE } from '../../presentation/tokens';

const SHEET_EDGE_WIDTH = 1;

export function useSheetContentWidth(): number {
  const { readableWidth, gutter } = useAppearance();
  return readableWidth - 2 * (gutter + SHEET_EDGE_WIDTH);
}

interface SheetProps {
  /** A sheet that spans the cells of a list is drawn in parts. */
  part?: 'whole' | 'top' | 'middle' | 'bottom';
  children: ReactNode;
}

/** A sheet of paper. Its square corners distinguish it from the app's cards. */
export function Sheet({ part = 'whole', children }: SheetProps): ReactElement {
  const { palette, gutter } = useAppearance();
  const contentWidth = useSheetContentWidth();
  const hasTop = part === 'whole' || part === 'top';
  const hasBottom = part === 'whole' || part === 'bottom';
  return (
    <View
      style={[
        styles.sheet,
        { backgroundColor: palette.card, borderColor: palette.controlBorder },
        { paddingHorizontal: gutter },
        hasTop && { borderTopWidth: SHEET_EDGE_WIDTH, paddingTop: gutter },
        hasBottom && { borderBottomWidth: SHEET_EDGE_WIDTH },
      ]}
    >
      <AvailableWidthContext value={contentWidth}>{children}</AvailableWidthContext>
    </View>
  );
}

/** The first part of a sheet. */
export function SheetHeader({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.header}>{children}</View>;
}

/** A part of a sheet below a rule. */
export function SheetSection(props: Omit<ViewProps, 'style'>): ReactElement {
  const { palette } = useAppearance();
  return <View {...props} style={[styles.section, { borderColor: palette.hairline }]} />;
}

/** A label and its value on one line, read together by screen readers. */
export function SheetLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={layout.wrappingRow}>
      <AppText>{label}</AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

interface SheetFooterProps extends PageRange {
  pageCount: number;
  text?: string;
}

export function SheetFooter({
  firstPage,
  lastPage,
  pageCount,
  text,
}: SheetFooterProps): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  return (
    <SheetSection>
      {text !== undefined && <AppText color={palette.secondaryText}>{text}</AppText>}
      <View style={styles.pageNumber}>
        <AppText color={palette.secondaryText}>
          {firstPage === lastPage
            ? formatPageNumber(firstPage, pageCount, formatter)
            : t`Pages ${firstPage} to ${lastPage} of ${pageCount}`}
        </AppText>
      </View>
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  sheet: { borderLeftWidth: SHEET_EDGE_WIDTH, borderRightWidth: SHEET_EDGE_WIDTH },
  header: { gap: SPACE.xs, paddingBottom: SPACE.md },
  section: { gap: SPACE.xs, paddingVertical: SPACE.md, borderTopWidth: BORDER_WIDTH },
  pageNumber: { alignItems: 'flex-end' },
});
