import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FooterButton } from '../../components/FooterButton';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getDraftTakenAtMs } from '../../domain/draft';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { wording } from '../../presentation/wording';
import { FieldLayout } from './FieldLayout';
import { NoteEditor } from './NoteEditor';
import { SavedConfirmation } from './SavedConfirmation';
import { SaveErrorNotice } from './SaveErrorNotice';
import { TimeEditor } from './TimeEditor';
import type { DraftForm } from './useDraftForm';
import { useScrollToError } from './useScrollToError';
import { ValuePanel } from './ValuePanel';

interface ReadingFormProps {
  form: DraftForm;
  title: string;
  leadingAction: ReactNode;
  /** Shown instead of the keypad until the user chooses to change the value. */
  explanation?: ReactNode;
  /** Shown after the fields. */
  children?: ReactNode;
  /** The caller's open dialog. It suspends hardware keys. */
  dialog: ReactNode;
  onEscape: () => void;
  onSaved: () => void;
}

/** The form that Log and Reading share. */
export function ReadingForm(props: ReadingFormProps): ReactElement {
  const { form, explanation, dialog } = props;
  const { draft, status } = form;
  const { isStacked, isLandscapePhone, gap } = useAppearance();
  const formatter = useFormatter();
  const [openEditor, setOpenEditor] = useState<'time' | 'note'>();
  const [isKeypadRequested, setIsKeypadRequested] = useState(!explanation);
  const scrollRef = useScrollToError(status.phase === 'failed' ? status : undefined);
  const takenAtMs = getDraftTakenAtMs(draft);

  if (status.phase === 'saved') {
    return (
      <SavedConfirmation
        fields={status.fields}
        showsDate={takenAtMs !== undefined}
        onFinish={props.onSaved}
      />
    );
  }

  const closeEditor = (): void => setOpenEditor(undefined);
  const isEditingNote = openEditor === 'note';
  const showsKeypad = isKeypadRequested || draft.valueText !== undefined;
  const requestKeypad = showsKeypad || isEditingNote ? undefined : () => setIsKeypadRequested(true);
  // Both leave room for the note above the system keyboard.
  const hidesValue = isEditingNote && (isStacked || isLandscapePhone);
  const isSaveInHeader = isEditingNote && isLandscapePhone;
  const saveProps = { label: wording.save, onPress: form.saveDraft };
  const doneButton = <ActionButton kind="link" label={wording.done} onPress={closeEditor} />;

  return (
    <ScreenFrame
      title={props.title}
      leadingAction={isEditingNote ? doneButton : props.leadingAction}
      trailingAction={isSaveInHeader && <ActionButton kind="link" {...saveProps} />}
      pinnedContent={!hidesValue && <ValuePanel form={form} onChange={requestKeypad} />}
      footer={!isSaveInHeader && <FooterButton {...saveProps} />}
      hasTwoColumns
      isCompact={!isEditingNote}
      contentGap={gap}
      scrollRef={scrollRef}
    >
      {status.phase === 'failed' && <SaveErrorNotice form={form} error={status.error} />}
      {isEditingNote ? (
        <NoteEditor form={form} />
      ) : (
        <>
          <FieldLayout
            form={form}
            explanation={!showsKeypad && explanation}
            onEditTime={() => setOpenEditor('time')}
            onEditNote={() => setOpenEditor('note')}
          />
          {props.children}
        </>
      )}
      {dialog}
      {openEditor === 'time' && (
        <TimeEditor
          initialMs={takenAtMs ?? form.context.nowMs}
          onChange={(changedMs) => form.updateDraft({ takenAtMs: changedMs })}
          onClose={closeEditor}
        />
      )}
      {status.phase === 'confirmingDuplicate' && (
        <ConfirmDialog
          title={wording.form.duplicateTitle}
          message={wording.form.formatDuplicateMessage(
            summarizeReading(status.duplicate, formatter),
          )}
          confirmLabel={wording.form.duplicateConfirm}
          onConfirm={form.confirmDuplicate}
          onCancel={() => form.updateDraft({})}
        />
      )}
      {!openEditor && !dialog && status.phase !== 'confirmingDuplicate' && (
        <HardwareKeyListener
          onKey={form.pressKey}
          onEnter={form.saveDraft}
          onEscape={props.onEscape}
        />
      )}
    </ScreenFrame>
  );
}
