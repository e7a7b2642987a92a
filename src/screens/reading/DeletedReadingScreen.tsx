import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import type { Reading } from '../../domain/reading';
import { summarizeReading } from '../../presentation/readingDescriptions';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';

/** Replaces an open reading that a sync deleted. Restoring it returns to the unsaved edits. */
export function DeletedReadingScreen({
  reading,
  title,
}: {
  reading: Reading;
  title: string;
}): ReactElement {
  const { t } = useLingui();
  const { commands } = useServices();
  const formatter = useFormatter();
  const [restoreReading, status, error] = useAsyncAction('reading.restoreReading', () =>
    commands.restoreReading(reading),
  );
  return (
    <ScreenFrame title={title} isTitleOptional leadingAction={<BackButton />}>
      <Notice message={t`This reading was deleted on another device.`}>
        <AppText>{summarizeReading(reading, formatter)}</AppText>
        <ActionButton label={t`Bring it back`} onPress={restoreReading} />
      </Notice>
      {status === 'failed' && <Notice message={t(getWriteErrorAdvice(error))} />}
    </ScreenFrame>
  );
}
