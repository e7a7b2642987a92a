import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { ActionButton, type ActionButtonProps } from '../../components/ActionButton';
import { ControlGrid } from '../../components/ControlGrid';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getDraftNoteText, getDraftTakenAtMs } from '../../domain/draft';
import { normalizeNote } from '../../domain/note';
import { getCellWidth } from '../../presentation/metrics';
import { useDraftSelector, type FormHandle } from './useDraftForm';

/** Without `fitWidth`, a button has its own row and shows its full text. */
type FieldButtonProps = { form: FormHandle } & Pick<ActionButtonProps, 'fitWidth'>;

function TimeButton({ form, fitWidth }: FieldButtonProps): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const isExpanded = fitWidth === undefined;
  const takenAtMs = useDraftSelector(form, getDraftTakenAtMs);
  const formatTakenAt = (epochMs: number): string =>
    isExpanded
      ? formatter.formatDayAndTime(epochMs)
      : `${formatter.formatShortDay(epochMs)}\n${formatter.formatClockTime(epochMs)}`;
  const takenAt = takenAtMs === undefined ? t`Now` : formatTakenAt(takenAtMs);
  return (
    <ActionButton
      kind="tinted"
      icon={Clock}
      label={takenAt}
      accessibilityLabel={t`Time taken: ${takenAt}`}
      isLeftAligned={isExpanded}
      fitWidth={fitWidth}
      onPress={() => form.setStep('time')}
    />
  );
}

function NoteButton({ form, fitWidth }: FieldButtonProps): ReactElement {
  const { t } = useLingui();
  const isExpanded = fitWidth === undefined;
  const note = normalizeNote(useDraftSelector(form, getDraftNoteText));
  const action = note ? t`Edit note` : t`Add note`;
  return (
    <ActionButton
      kind="tinted"
      icon={NotebookPen}
      label={isExpanded && note ? note : action}
      accessibilityLabel={note ? t`Edit note: ${note}` : action}
      isLeftAligned={isExpanded}
      fitWidth={fitWidth}
      onPress={() => form.setStep('note')}
    />
  );
}

export function TimeAndNoteRows({ form }: { form: FormHandle }): ReactElement {
  return (
    <>
      <TimeButton form={form} />
      <NoteButton form={form} />
    </>
  );
}

interface TimeAndNoteButtonsProps {
  form: FormHandle;
  width: number;
  columnCount: number;
}

/** Their height is the same for any time and note. */
export function TimeAndNoteButtons({
  form,
  width,
  columnCount,
}: TimeAndNoteButtonsProps): ReactElement {
  const fitWidth = getCellWidth(width, columnCount, useAppearance().gap);
  return (
    <ControlGrid columnCount={columnCount}>
      <TimeButton form={form} fitWidth={fitWidth} />
      <NoteButton form={form} fitWidth={fitWidth} />
    </ControlGrid>
  );
}
