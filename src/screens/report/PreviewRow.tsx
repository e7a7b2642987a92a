import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryChips } from '../../components/CategoryChips';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { describeHistoryRow, describeOriginTime } from '../../presentation/readingDescriptions';
import { Sheet, SheetSection } from './Sheet';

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
  const originTime = describeOriginTime(reading, formatter);
  const labelParts = [date, describeHistoryRow(reading, formatter), originTime];
  return (
    <Sheet part="middle">
      <SheetSection
        accessible
        role="group"
        aria-label={labelParts.filter(Boolean).join(', ')}
        testID="report-row"
      >
        <View style={layout.wrappingRow}>
          <AppText>{`${date}, ${formatter.formatClockTime(takenAtMs)}`}</AppText>
          <AppText>{formatter.formatTiming(timing)}</AppText>
        </View>
        <View style={layout.wrappingRow}>
          <AppText variant="title">{formatter.formatValueWithUnit(valueMgdl)}</AppText>
          <CategoryChips valueMgdl={valueMgdl} timing={timing} />
        </View>
        {originTime ? <AppText color={palette.secondaryText}>{originTime}</AppText> : null}
        {note ? <AppText color={palette.secondaryText}>{note}</AppText> : null}
      </SheetSection>
    </Sheet>
  );
});
