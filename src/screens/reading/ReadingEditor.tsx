import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { useLogbookState, useServices } from '../../context/services';
import { hasUnsavedEdits } from '../../domain/draft';
import type { Reading } from '../../domain/reading';
import { EntryScreen } from '../form/EntryScreen';
import { FormOverlay } from '../form/FormOverlay';
import { FormSteps } from '../form/FormSteps';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { useDraftForm, type DraftForm } from '../form/useDraftForm';
import { DeletedReadingScreen } from './DeletedReadingScreen';
import { ReadingOverview } from './ReadingOverview';
import { useReadingDeletion } from './useReadingDeletion';

interface MainViewProps {
  form: DraftForm;
  /** The newest live version. */
  reading: Reading;
  title: string;
  showsKeypad: boolean;
  onChangeValue: () => void;
}

function MainView({ showsKeypad, ...props }: MainViewProps): ReactElement {
  const { form, reading, title } = props;
  const { logbook } = useServices();
  const deletion = useReadingDeletion(reading);
  const isLive = useLogbookState(() => logbook.getLiveReading(reading.id) !== undefined);
  const isDeletedHere = deletion.status === 'succeeded';
  const discardDialog = useDiscardDialog(
    !isDeletedHere && hasUnsavedEdits(form.draft, form.context),
  );
  // Navigates after the render that disables the discard dialog.
  useEffect(() => {
    if (isDeletedHere) router.dismissTo('/history');
  }, [isDeletedHere]);

  if (!isLive && !isDeletedHere && deletion.status !== 'running') {
    return (
      <>
        <DeletedReadingScreen reading={reading} title={title} />
        {discardDialog}
      </>
    );
  }
  return (
    <>
      {/* The keypad view has no Delete, which a finger aiming for Erase could hit. */}
      {showsKeypad ? (
        <EntryScreen form={form} title={title} leadingAction={<BackButton />} />
      ) : (
        <ReadingOverview {...props} onDelete={deletion.requestDeletion} />
      )}
      {discardDialog ?? deletion.dialog ?? <FormOverlay form={form} onEscape={router.back} />}
    </>
  );
}

export function ReadingEditor({ initialReading }: { initialReading: Reading }): ReactElement {
  const { t } = useLingui();
  const form = useDraftForm(initialReading);
  const { draft, actions } = form;
  const [isKeypadRequested, setIsKeypadRequested] = useState(false);
  useEffect(() => actions.followStoredReading(), [actions]);
  const title = t`Reading`;
  return (
    <FormSteps form={form} title={title} onSaved={router.back}>
      <MainView
        form={form}
        reading={draft.original ?? initialReading}
        title={title}
        showsKeypad={isKeypadRequested || draft.valueText !== undefined}
        onChangeValue={() => setIsKeypadRequested(true)}
      />
    </FormSteps>
  );
}
