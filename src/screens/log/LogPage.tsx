import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { wording } from '../../presentation/wording';
import { ReadingForm } from '../form/ReadingForm';
import { useDraftForm } from '../form/useDraftForm';
import { returnHome } from '../navigation';

export function LogPage(): ReactElement {
  const form = useDraftForm();
  return (
    <ReadingForm
      form={form}
      title={wording.logReading}
      leadingAction={<ActionButton kind="link" label={wording.cancel} onPress={router.back} />}
      onEscape={router.back}
      onSaved={returnHome}
    />
  );
}
