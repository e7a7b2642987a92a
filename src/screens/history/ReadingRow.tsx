import ChevronRight from 'lucide-react-native/icons/chevron-right';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Watch from 'lucide-react-native/icons/watch';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { Icon } from '../../components/Icon';
import { PressTarget } from '../../components/PressTarget';
import { LargeNumber } from '../../components/ReadingValue';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getCategory } from '../../domain/category';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { MAX_MGDL } from '../../domain/units';
import { getValueWidthInEm } from '../../presentation/metrics';
import { describeHistoryRow } from '../../presentation/readingDescriptions';
import { MIN_VALUE_SIZE, RADIUS, SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';
import { openReading } from '../navigation';

const STACKED_VALUE_WIDTH_FRACTION = 0.42;

interface ReadingRowProps {
  reading: Reading;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export const ReadingRow = memo(function ReadingRow({
  reading,
  isFirstOfDay,
  isLastOfDay,
}: ReadingRowProps): ReactElement {
  const { palette, textScale, readableWidth, isStacked, isNarrow, isWide } = useAppearance();
  const formatter = useFormatter();
  const { valueMgdl, timing, note } = reading;
  const separator = isNarrow && !isStacked && !isWide ? '\n' : ' · ';
  const valueSize = MIN_VALUE_SIZE * textScale;
  const valueWidth = isStacked
    ? readableWidth * STACKED_VALUE_WIDTH_FRACTION
    : Math.ceil(valueSize * getValueWidthInEm(formatter.formatValue(MAX_MGDL)));

  return (
    <PressTarget
      testID="reading-row"
      isSummary
      accessibilityLabel={describeHistoryRow(reading, formatter)}
      onPress={() => openReading(reading.id)}
      style={[
        styles.row,
        isFirstOfDay && styles.firstRow,
        isLastOfDay && styles.lastRow,
        { backgroundColor: palette.card, borderColor: palette.hairline },
      ]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: palette.categories[getCategory(valueMgdl, timing)].mark },
        ]}
      />
      <View style={isStacked ? styles.stackedValue : { width: valueWidth }}>
        <LargeNumber
          text={formatter.formatValue(valueMgdl)}
          preferredSize={valueSize}
          maxWidth={valueWidth}
        />
        <AppText color={palette.secondaryText}>{wording.units[formatter.unit]}</AppText>
      </View>
      <View style={[styles.details, isStacked ? styles.stackedDetails : styles.inlineDetails]}>
        <View style={styles.chipRow}>
          <CategoryChips valueMgdl={valueMgdl} timing={timing} />
          <View style={styles.marks}>
            {reading.source === 'watch' && (
              <Icon testID="watch-mark" icon={Watch} color={palette.secondaryText} />
            )}
            {note && !isWide ? (
              <Icon testID="note-mark" icon={NotebookPen} color={palette.secondaryText} />
            ) : null}
            {!isNarrow && <Icon icon={ChevronRight} color={palette.secondaryText} />}
          </View>
        </View>
        <AppText>{`${formatter.formatClockTime(getTakenAtMs(reading))}${separator}${wording.timings[timing]}`}</AppText>
        {note && isWide ? <AppText color={palette.secondaryText}>{note}</AppText> : null}
      </View>
    </PressTarget>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingLeft: 18,
    paddingRight: SPACE.sm,
    paddingBottom: SPACE.sm,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACE.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  bar: { position: 'absolute', left: 0, top: 0, bottom: 0, width: SPACE.sm },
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
  marks: { flexDirection: 'row' },
});
