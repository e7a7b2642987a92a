import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { describeHistoryRow } from '../../presentation/readingDescriptions';
import { BORDER_WIDTH, SPACE } from '../../presentation/tokens';
import { wording } from '../../presentation/wording';

export const PreviewRow = memo(function PreviewRow({
  reading,
}: {
  reading: Reading;
}): ReactElement {
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const { valueMgdl, timing, note } = reading;
  const takenAtMs = getTakenAtMs(reading);
  const date = formatter.formatDate(takenAtMs, 'monthDay');
  return (
    <View
      accessible
      role="group"
      aria-label={`${date}, ${describeHistoryRow(reading, formatter)}`}
      testID="report-row"
      style={[styles.row, { borderColor: palette.hairline }]}
    >
      <View style={layout.wrappingRow}>
        <AppText>{`${date}, ${formatter.formatClockTime(takenAtMs)}`}</AppText>
        <AppText>{wording.timings[timing]}</AppText>
      </View>
      <View style={layout.wrappingRow}>
        <AppText variant="title">{formatter.formatValueWithUnit(valueMgdl)}</AppText>
        <CategoryChips valueMgdl={valueMgdl} timing={timing} />
      </View>
      {note ? <AppText color={palette.secondaryText}>{note}</AppText> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingVertical: SPACE.md, borderTopWidth: BORDER_WIDTH },
});
