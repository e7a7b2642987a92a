import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { memo, useCallback, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { useWidestChipSizes } from '../../components/CategoryChips';
import { FooterButton } from '../../components/FooterButton';
import { useFormatter } from '../../context/formatter';
import { hasNoteOrChosenTime } from '../../domain/draft';
import { TIMINGS } from '../../domain/reading';
import { MAX_MGDL } from '../../domain/units';
import type { KeypadKey } from '../../domain/valueInput';
import { DraftDisplay } from './DraftDisplay';
import { EntryFields, ROW_COUNTS } from './EntryFields';
import { KeypadScreen, useKeypadLayout } from './KeypadScreen';
import { useDraftSelector, type FormHandle } from './useDraftForm';

interface HeaderProps {
  title: string;
  /** With a stable element, a key press renders only the display. */
  leadingAction: ReactNode;
}

const EntryLayout = memo(function EntryLayout({
  actions,
  setStep,
  ...frameProps
}: FormHandle & HeaderProps): ReactElement {
  const form = { actions, setStep };
  const { t } = useLingui();
  const formatter = useFormatter();
  const unit = formatter.unitSymbol;
  const emptyValueMessage = [
    t`Check the number on your meter.`,
    t({
      message: 'HI or LO? Test again, and get medical help if it repeats.',
      comment:
        'HI and LO are what meters display. Keep it short: it shares the screen with the keypad.',
    }),
  ].join('\n');
  const chipSizes = useWidestChipSizes();
  const { arrangement, fieldWidth, fieldRowCount, displayLayout } = useKeypadLayout(
    {
      widestNumber: formatter.formatValue(MAX_MGDL),
      suffix: unit,
      accessorySize: chipSizes.oneLine,
      wrappedAccessorySize: chipSizes.twoLines,
      errorMessages: [emptyValueMessage],
    },
    TIMINGS.map((timing) => formatter.formatTiming(timing)),
  );
  const pressKey = useCallback((key: KeypadKey) => actions.pressKey(key), [actions]);
  const hasDetails = useDraftSelector(form, hasNoteOrChosenTime);

  return (
    <KeypadScreen
      {...frameProps}
      arrangement={arrangement}
      trailingAction={
        fieldRowCount < ROW_COUNTS.allFields && (
          <ActionButton
            kind="link"
            icon={hasDetails ? Check : undefined}
            label={t({ message: 'More', comment: 'Opens the time and the note' })}
            onPress={() => setStep('more')}
          />
        )
      }
      display={
        <DraftDisplay
          actions={actions}
          layout={displayLayout}
          emptyValueMessage={emptyValueMessage}
        />
      }
      fields={<EntryFields form={form} width={fieldWidth} rowCount={fieldRowCount} />}
      hasDecimalKey={formatter.unit === 'mmol'}
      onKey={pressKey}
      footer={<FooterButton label={t`Save`} onPress={() => void actions.saveDraft()} />}
    />
  );
});

/** The keypad view that Log and Reading share. */
export function EntryScreen({
  form,
  ...headerProps
}: HeaderProps & { form: FormHandle }): ReactElement {
  return <EntryLayout {...headerProps} actions={form.actions} setStep={form.setStep} />;
}
