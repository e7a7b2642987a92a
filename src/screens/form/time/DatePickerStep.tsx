import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActionButton } from '../../../components/ActionButton';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { useFormatter } from '../../../context/formatter';
import { useServices } from '../../../context/services';
import { getDayStartMs } from '../../../domain/timeline';
import type { DatePickerProps } from '../../../services/platformAdapters';

/** The calendar has a view of its own, because it would push the keypad off a phone. */
export function DatePickerStep(
  props: Pick<DatePickerProps, 'dateMs' | 'onChange' | 'onClose'>,
): ReactElement {
  const { t } = useLingui();
  const { DatePicker } = useServices().adapters;
  const { todayStartMs } = useFormatter();
  return (
    <ScreenFrame
      title={t`Pick date`}
      isDialog
      trailingAction={<ActionButton kind="link" label={t`Done`} onPress={props.onClose} />}
    >
      <DatePicker {...props} label={t`Date`} maxDateMs={getDayStartMs(todayStartMs, 1) - 1} />
    </ScreenFrame>
  );
}
