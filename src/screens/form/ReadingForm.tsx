import { useState, type ReactElement, type ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FooterButton } from '../../components/FooterButton';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { Keypad } from '../../components/Keypad';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TwoColumns } from '../../components/TwoColumns';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { getDraftTakenAtMs } from '../../domain/draft';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { wording } from '../../presentation/wording';
import { TimeAndNoteButtons, TimingField } from './DraftFields';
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
  /** Shown in place of the keypad until the user chooses to change the value. */
  explanation?: ReactNode;
  /** Shown after the fields. */
  children?: ReactNode;
  /** Suspends hardware keys while the caller shows a dialog. */
  hasOpenDialog?: boolean;
  onEscape: () => void;
  onSaved: () => void;
}

/** The fields that Log and Reading share. */
export function ReadingForm(props: ReadingFormProps): ReactElement {
  const { form, explanation } = props;
  const { draft, status } = form;
  const { isStacked, isSpacious, gap } = useAppearance();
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
  const showsKeypad = isKeypadRequested || draft.valueText !== undefined;
  const requestKeypad =
    showsKeypad || openEditor === 'note' ? undefined : () => setIsKeypadRequested(true);
  const timeAndNoteButtons = (
    <TimeAndNoteButtons
      form={form}
      isExpanded={isSpacious || !showsKeypad}
      onEditTime={() => setOpenEditor('time')}
      onEditNote={() => setOpenEditor('note')}
    />
  );
  const keypad = <Keypad hasDecimalKey={formatter.unit === 'mmol'} onKey={form.pressKey} />;

  const renderFields = (): ReactElement => {
    if (openEditor === 'note') return <NoteEditor form={form} />;
    const fields = (
      <>
        <TimingField form={form} columnCount={isSpacious && showsKeypad ? 1 : 2} />
        {timeAndNoteButtons}
      </>
    );
    if (!showsKeypad) return <TwoColumns first={explanation} second={fields} />;
    if (!isStacked) return <TwoColumns first={fields} second={keypad} />;
    // Large text needs scrolling, so the optional fields come last.
    return (
      <>
        <TimingField form={form} />
        {keypad}
        {timeAndNoteButtons}
      </>
    );
  };

  return (
    <ScreenFrame
      title={props.title}
      leadingAction={props.leadingAction}
      trailingAction={
        openEditor === 'note' && (
          <ActionButton kind="link" label={wording.done} onPress={closeEditor} />
        )
      }
      pinnedContent={
        !(isStacked && openEditor === 'note') && <ValuePanel form={form} onChange={requestKeypad} />
      }
      footer={<FooterButton label={wording.save} onPress={form.saveDraft} />}
      hasTwoColumns
      isCompact={openEditor !== 'note'}
      contentGap={gap}
      scrollRef={scrollRef}
    >
      {status.phase === 'failed' && <SaveErrorNotice form={form} error={status.error} />}
      {renderFields()}
      {openEditor !== 'note' && props.children}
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
      {!openEditor && !props.hasOpenDialog && status.phase !== 'confirmingDuplicate' && (
        <HardwareKeyListener
          onKey={form.pressKey}
          onEnter={form.saveDraft}
          onEscape={props.onEscape}
        />
      )}
    </ScreenFrame>
  );
}
