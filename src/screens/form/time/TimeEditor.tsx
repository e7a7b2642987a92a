import { useCallback, useState, type ReactElement } from 'react';
import { useFormatter } from '../../../context/formatter';
import { useServices } from '../../../context/services';
import {
  applyTimeDraftKey,
  resolveTimeDraft,
  type TimeDraft,
  type TimeResolution,
} from '../../../domain/timeDraft';
import type { Meridiem } from '../../../domain/timeInput';
import { getDayStartMs } from '../../../domain/timeline';
import type { KeypadKey } from '../../../domain/valueInput';
import { DatePickerStep } from './DatePickerStep';
import { RepeatedTimeStep } from './RepeatedTimeStep';
import { TimeKeypadScreen } from './TimeKeypadScreen';

interface TimeEditorProps {
  initialMs: number;
  /** Takes only the day from `initialMs`, so that the user must type a time. */
  isTimeRequired?: boolean;
  onSubmit: (takenAtMs: number) => void;
  /** Also called when the user finishes without a change. */
  onCancel: () => void;
}

export function TimeEditor({
  initialMs,
  isTimeRequired,
  onSubmit,
  onCancel,
}: TimeEditorProps): ReactElement {
  const { getNowMs } = useServices().adapters;
  const { uses24HourClock } = useFormatter().region;
  const [draft, setDraft] = useState<TimeDraft>({
    initialMs: isTimeRequired ? undefined : initialMs,
    uses24HourClock,
    dayStartMs: getDayStartMs(initialMs),
    digits: undefined,
  });
  const [resolution, setResolution] = useState<TimeResolution>();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const error = resolution?.status === 'invalid' ? resolution.error : undefined;

  // Both are stable, because Android resets an open date picker when a callback changes.
  const closeDatePicker = useCallback(() => setIsPickingDate(false), []);
  const changeDay = useCallback((dayMs: number) => {
    setDraft((current) => ({ ...current, dayStartMs: getDayStartMs(dayMs) }));
    setResolution(undefined);
  }, []);

  const pressKey = (key: KeypadKey): void => {
    // An error hides the digits, so a digit starts a new time instead of extending them.
    const isRestart = error !== undefined && key !== 'erase';
    setDraft((current) => applyTimeDraftKey(isRestart ? { ...current, digits: '' } : current, key));
    setResolution(undefined);
  };

  const submitDraft = (meridiem?: Meridiem): void => {
    const result = resolveTimeDraft(draft, meridiem, getNowMs());
    if (result.status === 'changed') onSubmit(result.takenAtMs);
    else if (result.status === 'unchanged') onCancel();
    else setResolution(result);
  };

  if (isPickingDate) {
    return (
      <DatePickerStep dateMs={draft.dayStartMs} onChange={changeDay} onClose={closeDatePicker} />
    );
  }
  if (resolution?.status === 'repeated') {
    return (
      <RepeatedTimeStep
        {...resolution}
        onSelect={onSubmit}
        onClose={() => setResolution(undefined)}
      />
    );
  }
  return (
    <TimeKeypadScreen
      draft={draft}
      error={error}
      onCloseError={() => setResolution(undefined)}
      onKey={pressKey}
      onChangeDay={changeDay}
      onPickDate={() => setIsPickingDate(true)}
      onSubmit={submitDraft}
      onCancel={onCancel}
    />
  );
}
