import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { MessageDialog } from '../../components/MessageDialog';
import { useFormatter } from '../../context/formatter';
import { TARGET_LIMITS } from '../../domain/targetInput';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { LimitKeypadScreen } from './LimitKeypadScreen';
import { getLimitErrorMessage } from './targetMessages';
import { useTargetForm } from './useTargetForm';

export function TargetEditorPage(): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const params = useLocalSearchParams<{ limit?: string }>();
  const form = useTargetForm(TARGET_LIMITS.find((limit) => limit === params.limit));
  const { status, stepNumber } = form;
  const discardDialog = useDiscardDialog(form.isUnsaved);
  // An effect, because the discard dialog blocks navigation until the saved state has rendered.
  useEffect(() => {
    if (status.phase === 'saved') router.back();
  }, [status.phase]);

  const leadingButton =
    stepNumber === 1
      ? { label: t`Cancel`, onPress: router.back }
      : { label: t`Back`, icon: ChevronLeft, onPress: form.openPreviousStep };
  return (
    <>
      <LimitKeypadScreen
        form={form}
        leadingAction={<ActionButton kind="link" {...leadingButton} />}
      />
      {discardDialog}
      {status.phase === 'invalid' && (
        <MessageDialog
          title={t`Check this limit`}
          message={t(getLimitErrorMessage(status.error, formatter))}
          onClose={form.dismissError}
        />
      )}
      {status.phase === 'saveFailed' && (
        <MessageDialog
          title={t`Not saved`}
          message={t`Your targets could not be saved. Please try again.`}
          onClose={form.dismissError}
        />
      )}
      {status.phase === 'editing' && !discardDialog && (
        <HardwareKeyListener
          onKey={form.pressKey}
          onEnter={form.submitStep}
          onEscape={leadingButton.onPress}
        />
      )}
    </>
  );
}
