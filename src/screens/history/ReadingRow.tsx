import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AvailableWidthContext } from '../../components/AvailableWidth';
import { CategoryChips, useWidestChipSizes } from '../../components/CategoryChips';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layoutStyles';
import { PressTarget } from '../../components/PressTarget';
import { LargeNumber } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getCategory } from '../../domain/category';
import { segmentNote } from '../../domain/noteSearch';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { MAX_MGDL } from '../../domain/units';
import { getValueWidthInEm } from '../../presentation/metrics';
import { describeHistoryRow } from '../../presentation/readingDescriptions';
import { estimateTextWidth } from '../../presentation/textFit';
import { MIN_VALUE_SIZE, RADIUS, SPACE } from '../../presentation/tokens';
import { Chevron } from './Chevron';

// Row widths, in points per unit of text scale.
const MIN_WIDTH_FOR_COLUMNS = 280;
const MIN_WIDTH_FOR_CHEVRON = 330;
const STACKED_VALUE_WIDTH_FRACTION = 0.42;
const PADDING_LEFT = 18;

export type RowHighlight = 'selected' | 'restored';

const HIGHLIGHT_LABELS: Record<RowHighlight, MessageDescriptor> = {
  selected: msg({ message: 'Selected', comment: 'The reading shown beside the list' }),
  restored: msg({ message: 'Restored', comment: 'The reading that Undo brought back' }),
};

interface ReadingRowProps {
  reading: Reading;
  /** The width that the parent gives the row, which decides its layout. */
  width: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onPress: (id: string) => void;
  /** Shows the note's text instead of an icon. */
  showsNote?: boolean;
  /** The words to mark in the note. */
  query?: string;
  highlight?: RowHighlight;
}

export const ReadingRow = memo(function ReadingRow(props: ReadingRowProps): ReactElement {
  const {
    reading,
    width,
    isFirstOfDay,
    isLastOfDay,
    onPress,
    showsNote,
    query = '',
    highlight,
  } = props;
  const { valueMgdl, timing, note } = reading;
  const { palette, textScale, bodyTextSize } = useAppearance();
  const formatter = useFormatter();
  const isNarrow = width / textScale < MIN_WIDTH_FOR_CHEVRON;
  const valueSize = MIN_VALUE_SIZE * textScale;
  const widestValueWidth = Math.ceil(
    valueSize * getValueWidthInEm(formatter.formatValue(MAX_MGDL)),
  );
  const contentWidth = width - PADDING_LEFT - SPACE.sm;
  const widthBesideValue = contentWidth - widestValueWidth - SPACE.sm;
  const minChipWidth = useWidestChipSizes().twoLines.width;
  const isStacked = width / textScale < MIN_WIDTH_FOR_COLUMNS || widthBesideValue < minChipWidth;
  const valueWidth = isStacked ? width * STACKED_VALUE_WIDTH_FRACTION : widestValueWidth;
  const time = formatter.formatClockTime(getTakenAtMs(reading));
  const caption = `${time} · ${formatter.formatTiming(timing)}`;
  const isCaptionSplit = isStacked
    ? estimateTextWidth(caption, bodyTextSize) > contentWidth
    : isNarrow;
  const description = describeHistoryRow(reading, formatter);
  const highlightLabel = highlight && formatter.formatMessage(HIGHLIGHT_LABELS[highlight]);
  const corners = [isFirstOfDay && styles.topCorners, isLastOfDay && styles.bottomCorners];
  const isFromWatch = reading.source === 'watch';
  const hasHiddenNote = Boolean(note) && !showsNote;
  const chevron = !isNarrow && <Chevron />;
  const categoryColor = palette.categories[getCategory(valueMgdl, timing)].mark;

  return (
    <PressTarget
      testID="reading-row"
      isSummary
      accessibilityLabel={highlightLabel ? `${description}, ${highlightLabel}` : description}
      onPress={() => onPress(reading.id)}
      style={[
        styles.row,
        corners,
        isLastOfDay && styles.lastRow,
        { backgroundColor: highlight ? palette.tint : palette.card, borderColor: palette.hairline },
      ]}
    >
      <View style={[styles.categoryBar, { backgroundColor: categoryColor }]} />
      {highlight && <View style={[styles.outline, corners, { borderColor: palette.selected }]} />}
      {highlight === 'restored' && (
        <View style={[layout.row, styles.fullLine]}>
          <Icon icon={Undo2} color={palette.heading} />
          <AppText variant="label" color={palette.heading}>
            {formatter.formatMessage(HIGHLIGHT_LABELS.restored)}
          </AppText>
        </View>
      )}
      <View style={isStacked ? styles.stackedValue : { width: valueWidth }}>
        <LargeNumber
          text={formatter.formatValue(valueMgdl)}
          preferredSize={valueSize}
          maxWidth={valueWidth}
        />
        <AppText color={palette.secondaryText}>{formatter.unitSymbol}</AppText>
      </View>
      <View style={[styles.details, isStacked ? styles.stackedDetails : styles.inlineDetails]}>
        <AvailableWidthContext value={isStacked ? contentWidth : widthBesideValue}>
          <View style={styles.chipRow}>
            <CategoryChips valueMgdl={valueMgdl} timing={timing} />
            {isFromWatch || hasHiddenNote ? (
              <View style={styles.marks}>
                {isFromWatch && (
                  <Icon testID="watch-mark" icon={Watch} color={palette.secondaryText} />
                )}
                {hasHiddenNote && (
                  <Icon testID="note-mark" icon={NotebookPen} color={palette.secondaryText} />
                )}
                {chevron}
              </View>
            ) : (
              chevron
            )}
          </View>
          <AppText>{isCaptionSplit ? caption.replace(' · ', '\n') : caption}</AppText>
        </AvailableWidthContext>
      </View>
      {note && showsNote ? (
        <View style={styles.fullLine}>
          <AppText testID="row-note" color={palette.secondaryText}>
            {query ? segmentNote(note, query) : note}
          </AppText>
        </View>
      ) : null}
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingLeft: PADDING_LEFT,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  // Rows of equal height make the list's estimates exact, so a long jump needs no second pass.
  lastRow: { borderBottomWidth: 1, paddingBottom: SPACE.sm - 1 },
  topCorners: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottomCorners: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  categoryBar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: SPACE.sm },
  outline: { position: 'absolute', inset: 0, borderWidth: 3 },
  fullLine: { width: '100%', paddingTop: SPACE.sm },
  stackedValue: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  details: { gap: SPACE.xs },
  inlineDetails: { flex: 1, paddingTop: SPACE.sm },
  stackedDetails: { width: '100%' },
  chipRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACE.xs,
  },
  marks: { flexDirection: 'row', alignItems: 'center' },
});
