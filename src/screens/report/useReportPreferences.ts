import { Mutex } from 'async-mutex';
import { useCallback } from 'react';
import { useServices } from '../../context/services';
import type { ReportPreferences } from '../../domain/reportPreferences';
import type { SettingsRepository } from '../../services/settings';

// Each update merges into the result of the one before, even while that one is being written.
const updateMutex = new Mutex();

export function updateReportPreferences(
  settings: SettingsRepository,
  changes: ReportPreferences,
): Promise<void> {
  return updateMutex.runExclusive(() => {
    const { reportPreferences } = settings.store.getState();
    return settings.updateSettings({ reportPreferences: { ...reportPreferences, ...changes } });
  });
}

/** For preferences that the user did not ask to save: a failed write is logged, not shown. */
export function useRememberPreferences(): (changes: ReportPreferences) => void {
  const { settings, adapters } = useServices();
  return useCallback(
    (changes) => {
      updateReportPreferences(settings, changes).catch((error: unknown) =>
        adapters.reportError('report.rememberPreferences', error),
      );
    },
    [settings, adapters],
  );
}
