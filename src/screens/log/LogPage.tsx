import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { useBackDatedSaveStore } from '../../context/backDatedSaveStore';
import { useServices } from '../../context/services';
import { hasNoteOrChosenTime, hasUnsavedEdits } from '../../domain/draft';
import { getTakenAtMs } from '../../domain/reading';
import { EntryScreen } from '../form/EntryScreen';
import { FormOverlay } from '../form/FormOverlay';
import { FormSteps } from '../form/FormSteps';
import { TimeEditor } from '../form/time/TimeEditor';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { useDraftForm, type DraftForm } from '../form/useDraftForm';
import { returnHome } from '../navigation';

function NewEntry({ form, title }: { form: DraftForm; title: string }): ReactElement {
  const { t } = useLingui();
  const [isDiscarded, setIsDiscarded] = useState(false);
  // The system's back action can be accidental, so it asks even when only a number was typed.
  const discardDialog = useDiscardDialog(!isDiscarded && hasUnsavedEdits(form.draft, form.context));
  useEffect(() => {
    if (isDiscarded) router.back();
  }, [isDiscarded]);
  const hasDetails = hasNoteOrChosenTime(form.draft);
  const cancelEntry = useCallback(
    () => (hasDetails ? router.back() : setIsDiscarded(true)),
    [hasDetails],
  );
  const cancelButton = useMemo(
    () => <ActionButton kind="link" label={t`Cancel`} onPress={cancelEntry} />,
    [t, cancelEntry],
  );

  return (
    <>
      <EntryScreen form={form} title={title} leadingAction={cancelButton} />
      {discardDialog ?? <FormOverlay form={form} onEscape={cancelEntry} />}
    </>
  );
}

export function LogPage(): ReactElement {
  const { t } = useLingui();
  const { logbook } = useServices();
  const { sameDayAsId } = useLocalSearchParams<{ sameDayAsId?: string }>();
  const form = useDraftForm();
  const hasChosenTime = form.draft.takenAtMs !== undefined;
  const savedId = form.status.phase === 'saved' ? form.status.id : undefined;
  useEffect(() => {
    if (savedId) useBackDatedSaveStore.setState({ readingId: hasChosenTime ? savedId : undefined });
  }, [savedId, hasChosenTime]);

  const sameDayReading = sameDayAsId && logbook.getLiveReading(sameDayAsId);
  if (sameDayReading && !hasChosenTime) {
    return (
      <TimeEditor
        initialMs={getTakenAtMs(sameDayReading)}
        isTimeRequired
        onSubmit={(takenAtMs) => form.actions.updateDraft({ takenAtMs })}
        onCancel={router.back}
      />
    );
  }
  const title = t`Log reading`;
  return (
    <FormSteps form={form} title={title} onSaved={returnHome}>
      <NewEntry form={form} title={title} />
    </FormSteps>
  );
}
