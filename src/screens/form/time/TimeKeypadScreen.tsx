import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { HardwareKeyListener } from '../../../components/HardwareKeyListener';
import { useAppearance } from '../../../context/appearance';
import { useFormatter } from '../../../context/formatter';
import { getDraftDigits, type TimeDraft, type TimeError } from '../../../domain/timeDraft';
import {
  getMeridiem,
  getTimeOfDay,
  splitTimeDigits,
  type Meridiem,
} from '../../../domain/timeInput';
import type { KeypadKey } from '../../../domain/valueInput';
import { MERIDIEM_LABELS } from '../../../presentation/messages';
import { DisplayPanel } from '../DisplayPanel';
import { KeypadScreen, useKeypadLayout } from '../KeypadScreen';
import { DayField } from './DayField';
import { FinishButtons } from './FinishButtons';

const WIDEST_TIME = '00:00';
// Holds one word of the date a line, at the minimum text size.
const DAY_LABEL_WIDTH = 136;

interface TimeKeypadScreenProps {
  draft: TimeDraft;
  error: TimeError | undefined;
  onCloseError: () => void;
  onKey: (key: KeypadKey) => void;
  onChangeDay: (dayMs: number) => void;
  onPickDate: () => void;
  onSubmit: (meridiem?: Meridiem) => void;
  onCancel: () => void;
}

export function TimeKeypadScreen(props: TimeKeypadScreenProps): ReactElement {
  const { draft, error, onKey, onSubmit, onCancel } = props;
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const errorMessages: Record<TimeError, string> = {
    invalidTime: t`That is not a time of day. Type the hour, then the minutes: 730 for 7:30.`,
    missingMeridiem: t`Choose AM or PM below.`,
    skippedTime: t`The clocks went forward that day and skipped this time. Choose another time.`,
    futureTime: t`That time is in the future. Choose an earlier time or day.`,
  };
  const { arrangement, fieldWidth, fieldRowCount, displayLayout } = useKeypadLayout(
    {
      widestNumber: WIDEST_TIME,
      suffix: draft.uses24HourClock ? '' : t(MERIDIEM_LABELS.AM),
      accessorySize: { width: DAY_LABEL_WIDTH, height: 0 },
      errorMessages: Object.values(errorMessages),
    },
    [t`Yesterday`, t`Today`],
  );
  const isDayInDisplay = fieldRowCount > 1 && displayLayout.accessoryPosition === 'beside';
  const dayLabelBox = {
    ...displayLayout.contentBox,
    width: arrangement === 'twoColumns' ? fieldWidth : DAY_LABEL_WIDTH,
  };
  const digits = getDraftDigits(draft);
  const timeText = digits && splitTimeDigits(digits).join(':');
  const initialMeridiem =
    draft.digits === undefined &&
    draft.initialMs !== undefined &&
    !draft.uses24HourClock &&
    getMeridiem(getTimeOfDay(draft.initialMs));

  return (
    <>
      <KeypadScreen
        title={t`Time taken`}
        isDialog
        leadingAction={<ActionButton kind="link" label={t`Cancel`} onPress={onCancel} />}
        arrangement={arrangement}
        display={
          <DisplayPanel
            testID="draft-time"
            layout={displayLayout}
            text={timeText}
            suffix={initialMeridiem ? t(MERIDIEM_LABELS[initialMeridiem]) : ''}
            placeholder={t`Type the time`}
            error={error && { message: errorMessages[error], onClose: props.onCloseError }}
            accessory={
              isDayInDisplay &&
              timeText.length <= WIDEST_TIME.length && (
                <View style={{ maxWidth: dayLabelBox.width }}>
                  <AppText variant="label" color={palette.heading} fitBox={dayLabelBox}>
                    {formatter.formatDay(draft.dayStartMs)}
                  </AppText>
                </View>
              )
            }
          />
        }
        fields={
          <DayField
            dayStartMs={draft.dayStartMs}
            width={fieldWidth}
            rowCount={fieldRowCount}
            showsDay={!isDayInDisplay}
            onChange={props.onChangeDay}
            onPickDate={props.onPickDate}
          />
        }
        hasDecimalKey={false}
        onKey={onKey}
        footer={<FinishButtons draft={draft} onSubmit={onSubmit} />}
      />
      <HardwareKeyListener onKey={onKey} onEnter={() => onSubmit()} onEscape={onCancel} />
    </>
  );
}
