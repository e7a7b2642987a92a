import type { ReactElement } from 'react';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useReloadBlocker } from '../../context/timeZoneReload';
import { clearUndo } from '../../context/undoStore';
import { useAsyncAction } from '../../context/useAsyncAction';
import { getTakenAtMs, type Reading } from '../../domain/reading';
import { wording } from '../../presentation/wording';
import { ActionBanner } from './ActionBanner';

export function UndoBanner({ deletedReading }: { deletedReading: Reading }): ReactElement {
  const { commands } = useServices();
  const formatter = useFormatter();
  const { isStacked } = useAppearance();
  const [restoreReading, status] = useAsyncAction('history.restoreReading', () =>
    commands.restoreReading(deletedReading).then(clearUndo),
  );
  useReloadBlocker(true);
  const takenAt = formatter.formatDayAndTime(getTakenAtMs(deletedReading));
  const title = wording.history.formatDeleted(formatter.formatValue(deletedReading.valueMgdl));
  return (
    <ActionBanner
      title={status === 'failed' ? wording.history.undoFailed : title}
      // The banner is pinned, so with large text it must leave room for the list.
      detail={isStacked ? undefined : takenAt}
      actionLabel={wording.history.undo}
      onAction={restoreReading}
    />
  );
}
