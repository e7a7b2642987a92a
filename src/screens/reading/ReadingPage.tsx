import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { LoadingIndicator } from '../../components/LoadingIndicator';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useLogbookState, useServices } from '../../context/services';
import type { Reading } from '../../domain/reading';
import { wording } from '../../presentation/wording';
import { isLogbookLoaded } from '../../services/logbook/logbookState';
import { RecoveryPage } from '../recovery/RecoveryPage';
import { ReadingEditor } from './ReadingEditor';

export function ReadingPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { logbook } = useServices();
  const isLoading = !useLogbookState(isLogbookLoaded);
  const storedReading = useLogbookState(() => logbook.getLiveReading(id));
  // The editor keeps the version that it opened, so a sync cannot discard an edit in progress.
  const [openedReading, setOpenedReading] = useState<Reading>();
  if (openedReading?.id !== id && storedReading) setOpenedReading(storedReading);

  if (openedReading?.id === id) return <ReadingEditor key={id} reading={openedReading} />;
  if (isLoading) {
    return (
      <ScreenFrame>
        <LoadingIndicator />
      </ScreenFrame>
    );
  }
  return (
    <RecoveryPage
      icon={SearchX}
      title={wording.reading.missingTitle}
      hint={wording.reading.missingHint}
    />
  );
}
