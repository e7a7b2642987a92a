import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlGrid } from '../../components/ControlGrid';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { getDayStartMs } from '../../domain/timeline';
import { wording } from '../../presentation/wording';

interface DayFieldProps {
  dayStartMs: number;
  /** Receives any instant of the chosen day. Must be stable while the date picker is open. */
  onChange: (dayMs: number) => void;
}

export function DayField({ dayStartMs, onChange }: DayFieldProps): ReactElement {
  const { DatePicker } = useServices().adapters;
  const { todayStartMs } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const text = wording.timeEditor;
  return (
    <>
      <ChoiceGroup
        spokenLabel={text.dayGroup}
        options={[getDayStartMs(todayStartMs, -1), todayStartMs]}
        selectedOption={dayStartMs}
        onSelect={onChange}
        getLabel={(option) => (option === todayStartMs ? wording.today : wording.yesterday)}
      />
      <ControlGrid>
        <ActionButton
          kind="tinted"
          icon={ChevronLeft}
          label={text.dayEarlier}
          isRepeatable
          onPress={() => onChange(getDayStartMs(dayStartMs, -1))}
        />
        <ActionButton
          kind="tinted"
          icon={ChevronRight}
          label={text.dayLater}
          isRepeatable
          isDisabled={dayStartMs >= todayStartMs}
          onPress={() => onChange(getDayStartMs(dayStartMs, 1))}
        />
      </ControlGrid>
      <ActionButton
        kind="tinted"
        icon={CalendarDays}
        label={text.pickDate}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
      />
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
