import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import { DialogFrame } from '../../../components/DialogFrame';
import { useLogbookState, useServices } from '../../../context/services';
import type { CloudPreview } from '../../../services/sync/cloudPreview';
import { ProgressIndicator } from '../ProgressIndicator';

type MergeState =
  | { phase: 'counting'; progress: number }
  | { phase: 'confirmation'; preview: CloudPreview }
  | { phase: 'countFailed' | 'mergeFailed' };

/** Counts the signed-in account's readings, then asks before merging the two logbooks. */
export function MergeCloudDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { syncEngine, adapters } = useServices();
  const localCount = useLogbookState(({ timeline }) => timeline.length);
  const [state, setState] = useState<MergeState>({ phase: 'counting', progress: 0 });

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress: number): void => setState({ phase: 'counting', progress });
    syncEngine.previewCloud({ signal, onProgress }).then(
      (preview) => setState({ phase: 'confirmation', preview }),
      (error: unknown) => {
        if (signal.aborted) return;
        adapters.reportError('sync.previewCloud', error);
        setState({ phase: 'countFailed' });
      },
    );
    return () => controller.abort();
  }, [syncEngine, adapters]);

  const mergeWithCloud = (preview: CloudPreview): void => {
    syncEngine.mergeWithCloud(preview).then(onClose, (error: unknown) => {
      adapters.reportError('sync.mergeWithCloud', error);
      setState({ phase: 'mergeFailed' });
    });
  };

  // Every phase renders DialogFrame itself, so that the modal stays mounted.
  const frameProps = { isBottomAligned: true, onClose };
  const cancelButton = { label: t`Cancel`, onPress: onClose };
  if (state.phase === 'counting') {
    return (
      <DialogFrame
        {...frameProps}
        title={t`Counting the readings in this cloud`}
        message={t`Nothing is copied until you confirm.`}
        buttons={[cancelButton]}
      >
        <ProgressIndicator progress={state.progress} />
      </DialogFrame>
    );
  }
  if (state.phase === 'confirmation') {
    const cloudCount = state.preview.readingCount;
    const onPress = (): void => mergeWithCloud(state.preview);
    return (
      <DialogFrame
        {...frameProps}
        title={t`Combine the readings?`}
        message={t`${plural(localCount, { one: 'This device has # reading.', other: 'This device has # readings.' })} ${plural(cloudCount, { one: 'This cloud account has # reading.', other: 'This cloud account has # readings.' })}`}
        buttons={[
          { kind: 'primary', textVariant: 'heading', label: t`Combine`, onPress },
          cancelButton,
        ]}
      >
        <AppText>{t`They will be merged into one logbook, here and in that account. Do this only if the account is yours. It cannot be undone.`}</AppText>
      </DialogFrame>
    );
  }
  return (
    <DialogFrame
      {...frameProps}
      title={t`Nothing was copied`}
      message={
        state.phase === 'countFailed'
          ? t`This cloud could not be read. Check your connection, then try again.`
          : t`This device’s storage could not be read or written. Please try again.`
      }
      buttons={[{ label: t`OK`, onPress: onClose }]}
    />
  );
}
