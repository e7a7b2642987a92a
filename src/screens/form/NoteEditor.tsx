import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { LabeledInput } from '../../components/LabeledInput';
import { useAppearance } from '../../context/appearance';
import { getDraftNoteText } from '../../domain/draft';
import { getNoteLength, MAX_NOTE_LENGTH } from '../../domain/note';
import { wording } from '../../presentation/wording';
import type { DraftForm } from './useDraftForm';

function NoteCounter({ length }: { length: number }): ReactElement {
  const { palette } = useAppearance();
  if (length <= MAX_NOTE_LENGTH) {
    return (
      <AppText color={palette.secondaryText}>{wording.form.formatNoteCounter(length)}</AppText>
    );
  }
  return (
    <AppText variant="label" color={palette.error}>
      {wording.form.formatNoteExcess(length - MAX_NOTE_LENGTH)}
    </AppText>
  );
}

/** Has no `maxLength`, which counts UTF-16 units and silently cuts pasted or dictated text. */
export function NoteEditor({ form }: { form: DraftForm }): ReactElement {
  const text = getDraftNoteText(form.draft);
  return (
    <LabeledInput
      label={wording.form.note}
      labelAccessory={<NoteCounter length={getNoteLength(text)} />}
      value={text}
      onChangeText={(noteText) => form.updateDraft({ noteText })}
      multiline
      autoFocus
    />
  );
}
