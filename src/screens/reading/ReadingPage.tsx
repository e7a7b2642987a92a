import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactElement } from 'react';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useLogbookState, useServices } from '../../context/services';
import { isLogbookIncomplete, isLogbookLoaded } from '../../services/logbook/logbookState';
import { RecoveryPage } from '../recovery/RecoveryPage';
import { ReadingEditor } from './ReadingEditor';

function LoadedReading({ id }: { id: string }): ReactElement {
  const { t } = useLingui();
  const { logbook } = useServices();
  const isIncomplete = useLogbookState(isLogbookIncomplete);
  // Read once, so that a deletion on another device cannot unmount an edit in progress.
  const [initialReading] = useState(() => logbook.getLiveReading(id));
  if (initialReading) return <ReadingEditor initialReading={initialReading} />;
  if (isIncomplete) {
    return (
      <RecoveryPage
        icon={SearchX}
        title={t`This reading could not be opened`}
        hint={t`Some of your stored readings cannot be read just now.`}
      />
    );
  }
  return (
    <RecoveryPage
      icon={SearchX}
      title={t`This reading is no longer here`}
      hint={t`It may have been deleted, on this device or another one.`}
    />
  );
}

export function ReadingPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { logbook, syncEngine } = useServices();
  const isLoaded = useLogbookState(
    (state) => isLogbookLoaded(state) || logbook.getRecord(id) !== undefined,
  );
  useEffect(() => syncEngine.requestSync(), [syncEngine]);

  if (isLoaded) return <LoadedReading key={id} id={id} />;
  return (
    <ScreenFrame>
      <LoadingIndicator />
    </ScreenFrame>
  );
}
