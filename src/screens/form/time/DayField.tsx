import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  estimateMinButtonWidth,
  type ActionButtonProps,
} from '../../../components/ActionButton';
import { ChoiceGroup } from '../../../components/ChoiceGroup';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useAppearance } from '../../../context/appearance';
import { useFormatter } from '../../../context/formatter';
import { getDayStartMs } from '../../../domain/timeline';
import { getCellWidth } from '../../../presentation/metrics';

interface DayFieldProps {
  dayStartMs: number;
  width: number;
  /** It fills as many rows as Log does, so that no key appears where Log's time button was. */
  rowCount: number;
  /** Names the day on the date picker's button. */
  showsDay: boolean;
  onChange: (dayStartMs: number) => void;
  onPickDate: () => void;
}

function DayButton({ width, ...buttonProps }: ActionButtonProps & { width: number }): ReactElement {
  return <ActionButton {...buttonProps} kind="tinted" fitWidth={width} style={{ width }} />;
}

export function DayField({
  dayStartMs,
  width,
  rowCount,
  showsDay,
  onChange,
  onPickDate,
}: DayFieldProps): ReactElement {
  const { t } = useLingui();
  const { gap, controlHeight, iconScale } = useAppearance();
  const formatter = useFormatter();
  const { todayStartMs } = formatter;
  const day = formatter.formatShortDay(dayStartMs);
  const isFolded = rowCount === 1;
  const hasPickerRow = rowCount > 2;
  const stepWidth = isFolded ? controlHeight : getCellWidth(width, hasPickerRow ? 2 : 3, gap);
  const showsStepLabels =
    !isFolded && estimateMinButtonWidth([t`Earlier`, t`Later`], iconScale) <= stepWidth;
  useAnnouncement(formatter.formatDay(dayStartMs));
  const pickerButton = (
    <DayButton
      label={showsDay ? day : t`Pick date`}
      accessibilityLabel={showsDay ? t`Pick date: ${day}` : undefined}
      width={hasPickerRow ? width : width - 2 * (stepWidth + gap)}
      onPress={onPickDate}
    />
  );
  return (
    <>
      {!isFolded && (
        <ChoiceGroup
          accessibilityLabel={t`Day`}
          options={[getDayStartMs(todayStartMs, -1), todayStartMs]}
          selectedOption={dayStartMs}
          onSelect={onChange}
          getLabel={(option) => formatter.formatShortDay(option)}
          fitWidth={getCellWidth(width, 2, gap)}
        />
      )}
      <View style={[styles.row, { gap }]}>
        <DayButton
          icon={ChevronLeft}
          label={showsStepLabels ? t`Earlier` : ''}
          accessibilityLabel={t`Day earlier`}
          width={stepWidth}
          isRepeatable
          onPress={() => onChange(getDayStartMs(dayStartMs, -1))}
        />
        {!hasPickerRow && pickerButton}
        <DayButton
          icon={ChevronRight}
          isIconLast
          label={showsStepLabels ? t`Later` : ''}
          accessibilityLabel={t`Day later`}
          width={stepWidth}
          isRepeatable
          isDisabled={dayStartMs >= todayStartMs}
          onPress={() => onChange(getDayStartMs(dayStartMs, 1))}
        />
      </View>
      {hasPickerRow && pickerButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
