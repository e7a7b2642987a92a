import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { hasUnsavedEdits } from '../../domain/draft';
import { wording } from '../../presentation/wording';
import { ReadingForm } from '../form/ReadingForm';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { useDraftForm } from '../form/useDraftForm';
import { returnHome } from '../navigation';

export function LogPage(): ReactElement {
  const form = useDraftForm();
  const [isCancelled, setIsCancelled] = useState(false);
  const cancelEntry = (): void => setIsCancelled(true);

  // Cancel discards at once. The system's back gesture can be accidental, so it asks first.
  const isFinished = isCancelled || form.status.phase === 'saved';
  const discardDialog = useDiscardDialog(!isFinished && hasUnsavedEdits(form.draft, form.context));
  useEffect(() => {
    if (isCancelled) router.back();
  }, [isCancelled]);

  return (
    <ReadingForm
      form={form}
      title={wording.logReading}
      leadingAction={<ActionButton kind="link" label={wording.cancel} onPress={cancelEntry} />}
      dialog={discardDialog}
      onEscape={cancelEntry}
      onSaved={returnHome}
    />
  );
}
