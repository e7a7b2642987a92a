import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FooterButton } from '../../components/FooterButton';
import { LabeledInput } from '../../components/LabeledInput';
import { ReadingValue } from '../../components/ReadingValue';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getDraftNoteText, getDraftValueText } from '../../domain/draft';
import { getNoteLength, MAX_NOTE_LENGTH } from '../../domain/note';
import { MIN_VALUE_SIZE } from '../../presentation/tokens';
import type { DraftForm } from './useDraftForm';

function NoteCounter({ length }: { length: number }): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const maxLength = MAX_NOTE_LENGTH;
  const excessCount = length - maxLength;
  if (excessCount <= 0) {
    return <AppText color={palette.secondaryText}>{t`${length} of ${maxLength}`}</AppText>;
  }
  return (
    <AppText variant="label" color={palette.error}>
      {t`${plural(excessCount, { one: '# character too many', other: '# characters too many' })}`}
    </AppText>
  );
}

interface NoteEditorProps {
  form: DraftForm;
  title: string;
  onClose: () => void;
}

/** Done is on the right, because the form's Cancel returns on the left. */
export function NoteEditor({ form, title, onClose }: NoteEditorProps): ReactElement {
  const { draft, actions } = form;
  const { t } = useLingui();
  const { isStacked, isLandscapePhone, readableWidth, gap } = useAppearance();
  const formatter = useFormatter();
  const noteText = getDraftNoteText(draft);
  const valueText = formatter.localizeDecimal(getDraftValueText(draft, formatter.unit));
  // Large text and landscape need that height for the note, above the system keyboard.
  const showsValue = valueText !== '' && !isStacked && !isLandscapePhone;
  const saveDraft = (): void => {
    onClose();
    void actions.saveDraft();
  };
  return (
    <ScreenFrame
      title={title}
      isTitleOptional
      trailingAction={<ActionButton kind="link" label={t`Done`} onPress={onClose} />}
      pinnedContent={
        showsValue && (
          <ReadingValue
            testID="draft-value"
            text={valueText}
            preferredSize={MIN_VALUE_SIZE}
            maxWidth={readableWidth}
          />
        )
      }
      footer={!isLandscapePhone && <FooterButton label={t`Save`} onPress={saveDraft} />}
      contentGap={gap}
    >
      {/* No `maxLength`, which counts UTF-16 units and silently cuts pasted or dictated text. */}
      <LabeledInput
        label={t`Note`}
        labelAccessory={<NoteCounter length={getNoteLength(noteText)} />}
        value={noteText}
        onChangeText={(text) => actions.updateDraft({ noteText: text })}
        multiline
        autoFocus
      />
    </ScreenFrame>
  );
}
