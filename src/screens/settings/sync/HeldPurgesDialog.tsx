import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { DialogFrame } from '../../../components/DialogFrame';
import { useServices } from '../../../context/services';
import { useAsyncAction } from '../../../context/useAsyncAction';

/** Asks whether to send purges of unknown origin, such as those that release 1.0 left queued. */
export function HeldPurgesDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { syncEngine } = useServices();
  const purgeCount = useStore(syncEngine.store, (state) => state.heldPurgeCount);
  const [resolvePurges, status] = useAsyncAction(
    'sync.resolveHeldPurges',
    async (decision: 'send' | 'discard') => {
      await (decision === 'send' ? syncEngine.sendHeldPurges() : syncEngine.discardHeldPurges());
      onClose();
    },
  );
  const question = t`${plural(purgeCount, {
    one: '# reading was deleted from this device earlier. Your cloud and other devices may still have it.',
    other:
      '# readings were deleted from this device earlier. Your cloud and other devices may still have them.',
  })}`;
  return (
    <DialogFrame
      isBottomAligned
      title={t`Delete them everywhere?`}
      message={status === 'failed' ? t`That did not work. Please try again.` : question}
      onClose={onClose}
      buttons={[
        { kind: 'destructive', label: t`Delete everywhere`, onPress: () => resolvePurges('send') },
        { label: t`Keep them`, onPress: () => resolvePurges('discard') },
        { label: t`Cancel`, onPress: onClose },
      ]}
    >
      <AppText>{t`Deleting cannot be undone. If you keep them, those in your cloud come back to this device.`}</AppText>
    </DialogFrame>
  );
}
