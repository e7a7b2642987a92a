import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { LevelChip, useWidestChipSizes } from '../../components/CategoryChips';
import { FooterButton } from '../../components/FooterButton';
import { useFormatter } from '../../context/formatter';
import { getLevel } from '../../domain/category';
import {
  getDraftTiming,
  getDraftValueText,
  getPreviewValueMgdl,
  hasNoteOrChosenTime,
} from '../../domain/draft';
import { TIMINGS } from '../../domain/reading';
import { MAX_MGDL } from '../../domain/units';
import type { KeypadKey } from '../../domain/valueInput';
import { DisplayPanel } from './DisplayPanel';
import { EntryFields, ROW_COUNTS } from './EntryFields';
import { KeypadScreen, useKeypadLayout } from './KeypadScreen';
import type { DraftForm } from './useDraftForm';

interface EntryScreenProps {
  form: DraftForm;
  title: string;
  leadingAction: ReactNode;
}

/** The keypad view that Log and Reading share. */
export function EntryScreen({ form, ...frameProps }: EntryScreenProps): ReactElement {
  const { draft, status, context, actions } = form;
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
  const previewMgdl = getPreviewValueMgdl(draft, context.unit);
  const isValueMissing = status.phase === 'refused' && status.error === 'invalidValue';

  return (
    <KeypadScreen
      {...frameProps}
      arrangement={arrangement}
      trailingAction={
        fieldRowCount < ROW_COUNTS.allFields && (
          <ActionButton
            kind="link"
            icon={hasNoteOrChosenTime(draft) ? Check : undefined}
            label={t({ message: 'More', comment: 'Opens the time and the note' })}
            onPress={() => form.setStep('more')}
          />
        )
      }
      display={
        <DisplayPanel
          testID="draft-value"
          layout={displayLayout}
          text={formatter.localizeDecimal(getDraftValueText(draft, context.unit))}
          suffix={unit}
          placeholder={t`Type the number in ${unit}`}
          error={
            isValueMissing
              ? { message: emptyValueMessage, onClose: () => actions.cancelSave() }
              : undefined
          }
          accessory={
            previewMgdl !== undefined && (
              <LevelChip
                level={getLevel(previewMgdl, getDraftTiming(draft, context))}
                maxSize={displayLayout.accessoryBox}
              />
            )
          }
        />
      }
      fields={<EntryFields form={form} width={fieldWidth} rowCount={fieldRowCount} />}
      hasDecimalKey={context.unit === 'mmol'}
      onKey={pressKey}
      footer={<FooterButton label={t`Save`} onPress={() => void actions.saveDraft()} />}
    />
  );
}
