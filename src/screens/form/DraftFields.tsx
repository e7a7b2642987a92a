import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ControlGrid } from '../../components/ControlGrid';
import { layout } from '../../components/layoutStyles';
import { TIMING_ICONS } from '../../components/timingIcons';
import { useFormatter } from '../../context/formatter';
import { getDraftNoteText, getDraftTakenAtMs, getDraftTiming } from '../../domain/draft';
import { normalizeNote } from '../../domain/note';
import { TIMINGS } from '../../domain/reading';
import { wording } from '../../presentation/wording';
import type { DraftForm } from './useDraftForm';

const MIN_TIMING_WIDTH = 120;

export function TimingField({
  form,
  columnCount,
}: {
  form: DraftForm;
  columnCount: number;
}): ReactElement {
  return (
    <ChoiceGroup
      columnCount={columnCount}
      minCellWidth={MIN_TIMING_WIDTH}
      accessibilityLabel={wording.form.timingGroup}
      options={TIMINGS}
      selectedOption={getDraftTiming(form.draft, form.context)}
      onSelect={(timing) => form.updateDraft({ timing })}
      getLabel={(timing) => wording.timings[timing]}
      getIcon={(timing) => TIMING_ICONS[timing]}
    />
  );
}

interface TimeAndNoteButtonsProps {
  form: DraftForm;
  /** Gives each button a row, and shows the note's text. */
  isExpanded: boolean;
  onEditTime: () => void;
  onEditNote: () => void;
}

export function TimeAndNoteButtons(props: TimeAndNoteButtonsProps): ReactElement {
  const { form, isExpanded } = props;
  const formatter = useFormatter();
  const takenAtMs = getDraftTakenAtMs(form.draft);
  const takenAt =
    takenAtMs === undefined
      ? wording.form.now
      : formatter.formatDayAndTime(takenAtMs, isExpanded ? ', ' : '\n');
  const note = normalizeNote(getDraftNoteText(form.draft));
  const noteAction = note ? wording.form.editNote : wording.form.addNote;
  return (
    <ControlGrid columnCount={isExpanded ? 1 : 2}>
      <ActionButton
        kind="tinted"
        icon={isExpanded || takenAtMs === undefined ? Clock : undefined}
        label={takenAt}
        accessibilityLabel={wording.form.formatTakenAtLabel(takenAt)}
        isLeftAligned={isExpanded}
        onPress={props.onEditTime}
        style={layout.grow}
      />
      <ActionButton
        kind="tinted"
        icon={NotebookPen}
        label={isExpanded && note ? note : noteAction}
        accessibilityLabel={note ? `${noteAction}: ${note}` : noteAction}
        isLeftAligned={isExpanded}
        onPress={props.onEditNote}
        style={layout.grow}
      />
    </ControlGrid>
  );
}
