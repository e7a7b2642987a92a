import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useCallback, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { useFormatter } from '../../context/formatter';
import { getDraftTiming } from '../../domain/draft';
import type { Timing } from '../../domain/reading';
import { TimeAndNoteButtons } from './TimeAndNoteButtons';
import { TimingChoices } from './TimingChoices';
import { useDraftContext, useDraftSelector, type FormHandle } from './useDraftForm';

/** The rows that each set of fields needs. */
export const ROW_COUNTS = { timings: 2, allFields: 3, allFieldsInOneColumn: 6 };

interface EntryFieldsProps {
  form: FormHandle;
  width: number;
  rowCount: number;
}

/** Shows as much of the timing, time and note as fits in `rowCount` rows. */
export function EntryFields({ form, width, rowCount }: EntryFieldsProps): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const { actions } = form;
  const selectTiming = useCallback((timing: Timing) => actions.updateDraft({ timing }), [actions]);
  const context = useDraftContext();
  const selectedTiming = useDraftSelector(form, (draft) => getDraftTiming(draft, context));

  if (rowCount < ROW_COUNTS.timings) {
    const timing = formatter.formatTiming(selectedTiming);
    return (
      <ActionButton
        kind="selected"
        icon={ChevronDown}
        isIconLast
        label={timing}
        accessibilityLabel={t`Meal timing: ${timing}`}
        fitWidth={width}
        onPress={() => form.setStep('timing')}
      />
    );
  }
  const gridProps = { width, columnCount: rowCount >= ROW_COUNTS.allFieldsInOneColumn ? 1 : 2 };
  return (
    <>
      <TimingChoices {...gridProps} selectedTiming={selectedTiming} onSelect={selectTiming} />
      {rowCount >= ROW_COUNTS.allFields && <TimeAndNoteButtons {...gridProps} form={form} />}
    </>
  );
}
