import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FooterButton } from '../../components/FooterButton';
import { HardwareKeyListener } from '../../components/HardwareKeyListener';
import { Keypad } from '../../components/Keypad';
import { MessageDialog } from '../../components/MessageDialog';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { TARGET_LIMITS } from '../../domain/targetInput';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { LimitDisplay } from './LimitDisplay';
import { getLimitErrorMessage, LIMIT_LABELS } from './targetMessages';
import { useTargetForm } from './useTargetForm';

export function TargetEditorPage(): ReactElement {
  const { t } = useLingui();
  const { palette, isLandscapePhone } = useAppearance();
  const formatter = useFormatter();
  const params = useLocalSearchParams<{ limit?: string }>();
  const form = useTargetForm(TARGET_LIMITS.find((limit) => limit === params.limit));
  const { status, stepCount } = form;
  const discardDialog = useDiscardDialog(form.isUnsaved);
  // An effect, because the discard dialog blocks navigation until the saved state has rendered.
  useEffect(() => {
    if (status.phase === 'saved') router.back();
  }, [status.phase]);

  const stepNumber = form.stepIndex + 1;
  const leadingButton =
    stepNumber === 1
      ? { label: t`Cancel`, onPress: router.back }
      : { label: t`Back`, icon: ChevronLeft, onPress: form.openPreviousStep };
  return (
    <ScreenFrame
      title={t`Targets`}
      leadingAction={<ActionButton kind="link" {...leadingButton} />}
      trailingAction={
        stepCount > 1 && (
          <AppText color={palette.secondaryText}>{t`${stepNumber} of ${stepCount}`}</AppText>
        )
      }
      pinnedContent={<LimitDisplay label={t(LIMIT_LABELS[form.limit])} text={form.text} />}
      footer={
        <FooterButton
          label={stepNumber === stepCount ? t`Save` : t`Next`}
          onPress={form.submitStep}
        />
      }
      isCompact
    >
      <Keypad
        hasDecimalKey={formatter.unit === 'mmol'}
        hasTwoRows={isLandscapePhone}
        onKey={form.pressKey}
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
    </ScreenFrame>
  );
}
