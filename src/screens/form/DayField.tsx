import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlGrid } from '../../components/ControlGrid';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { getDayStartMs } from '../../domain/timeline';
import { wording } from '../../presentation/wording';

interface DayFieldProps {
  dayStartMs: number;
  /** Receives any instant of the chosen day. Must be stable while the date picker is open. */
  onChange: (dayMs: number) => void;
}

function DayButton({ icon, ...buttonProps }: ActionButtonProps): ReactElement {
  const { isShort } = useAppearance();
  return (
    <ActionButton
      {...buttonProps}
      kind="tinted"
      icon={isShort ? undefined : icon}
      style={layout.grow}
    />
  );
}

export function DayField({ dayStartMs, onChange }: DayFieldProps): ReactElement {
  const { DatePicker } = useServices().adapters;
  const { isShort, isSpacious } = useAppearance();
  const { todayStartMs } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const columnCount = isSpacious ? 1 : 2;
  const text = wording.timeEditor;
  return (
    <>
      <ChoiceGroup
        accessibilityLabel={text.dayGroup}
        options={[getDayStartMs(todayStartMs, -1), todayStartMs]}
        selectedOption={dayStartMs}
        onSelect={onChange}
        getLabel={(option) => (option === todayStartMs ? wording.today : wording.yesterday)}
        columnCount={columnCount}
      />
      {/* One row on a short window, so that AM and PM stay in view. */}
      <ControlGrid columnCount={isShort ? 3 : columnCount}>
        <DayButton
          icon={ChevronLeft}
          label={text.dayEarlier}
          isRepeatable
          onPress={() => onChange(getDayStartMs(dayStartMs, -1))}
        />
        <DayButton
          icon={ChevronRight}
          label={text.dayLater}
          isRepeatable
          isDisabled={dayStartMs >= todayStartMs}
          onPress={() => onChange(getDayStartMs(dayStartMs, 1))}
        />
        <DayButton
          icon={CalendarDays}
          label={text.pickDate}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        />
      </ControlGrid>
      {isPickerOpen && (
        <DatePicker
          label={text.dateField}
          dateMs={dayStartMs}
          maxDateMs={getDayStartMs(todayStartMs, 1) - 1}
          onChange={onChange}
          onClose={closePicker}
        />
      )}
    </>
  );
}
