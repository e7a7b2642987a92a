import { useLingui } from '@lingui/react/macro';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { DialogFrame } from '../../../components/DialogFrame';
import { useLogbookState, useServices } from '../../../context/services';
import { clearUndo } from '../../../context/undoStore';
import type { DeletionState } from '../../../services/deletion/dataDeletion';
import { SaveCopyButton } from '../../import/SaveCopyButton';
import { ProgressIndicator } from '../ProgressIndicator';
import {
  describeFinalConfirmation,
  describeFirstConfirmation,
  describeResult,
  type DeletionDescription,
} from './deletionMessages';

type DialogContent = Omit<ComponentProps<typeof DialogFrame>, 'onClose'>;

function useDialogContent(state: DeletionState, dismiss: () => void): DialogContent | undefined {
  const { t } = useLingui();
  const { dataDeletion } = useServices();
  const keptCount = useLogbookState(({ timeline }) => timeline.length);
  const cancelButton = { label: t`Cancel`, onPress: dismiss };
  const okButton = { label: t`OK`, onPress: dismiss };
  const confirmStyle = { kind: 'primary', textVariant: 'heading' } as const;
  const confirmDeletion = (): void => {
    clearUndo();
    void dataDeletion.confirmDeletion();
  };
  const formatDescription = (
    { message, details }: DeletionDescription,
    action?: ReactNode,
  ): Pick<DialogContent, 'message' | 'children'> => ({
    message: t(message),
    children: (
      <>
        {details.map((detail) => (
          <AppText key={detail.id}>{t(detail)}</AppText>
        ))}
        {action}
      </>
    ),
  });

  switch (state.phase) {
    case 'idle':
      return undefined;
    case 'counting':
      return {
        title: t`Counting your readings`,
        message: t`Nothing is deleted until you confirm.`,
        children: <ProgressIndicator progress={state.progress} />,
        buttons: [cancelButton],
      };
    case 'firstConfirmation':
      return {
        title:
          state.plan.scope === 'everywhere'
            ? t`Delete all data?`
            : t`Delete from this device only?`,
        ...formatDescription(
          describeFirstConfirmation(state.plan),
          state.plan.readingCount > 0 && <SaveCopyButton />,
        ),
        buttons: [
          { ...confirmStyle, label: t`Continue`, onPress: () => dataDeletion.continueDeletion() },
          cancelButton,
        ],
      };
    case 'finalConfirmation':
      return {
        title: t`Are you sure?`,
        ...formatDescription(describeFinalConfirmation(state.plan)),
        // Cancel takes the position and the focus of Continue.
        buttons: [
          cancelButton,
          { ...confirmStyle, label: t`Delete for good`, onPress: confirmDeletion },
        ],
      };
    case 'deleting':
      return {
        title: t`Deleting your data`,
        message: t`If Tallydrop closes now, it finishes when you next open it.`,
        children: <ProgressIndicator />,
        buttons: [],
      };
    case 'finished':
      return {
        title: t`Data deleted`,
        ...formatDescription(describeResult(state, keptCount)),
        buttons: [okButton],
      };
    case 'failed':
      return {
        title: t`Deleting did not finish`,
        message: t`Not everything could be deleted. Please try again.`,
        buttons: [okButton],
      };
  }
}

/**
 * Every step of "Delete all data", in one modal. It is mounted above the navigator, so that a
 * deletion that resumes at launch blocks whichever screen opens.
 */
export function DeletionOverlay(): ReactElement | null {
  const { dataDeletion } = useServices();
  const dismiss = (): void => void dataDeletion.dismissDeletion();
  const content = useDialogContent(useStore(dataDeletion.store), dismiss);
  return content ? <DialogFrame {...content} isBottomAligned onClose={dismiss} /> : null;
}
