import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FooterButton } from '../../components/FooterButton';
import { FullScreenDialog } from '../../components/FullScreenDialog';
import { LabeledInput } from '../../components/LabeledInput';
import { Notice } from '../../components/Notice';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useReloadBlocker } from '../../context/timeZoneReload';
import { useAsyncAction } from '../../context/useAsyncAction';
import { getNoonMs } from '../../domain/isoDate';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';
import { BirthDateInput } from './BirthDateInput';
import { usePatientForm } from './usePatientForm';
import { updateReportPreferences } from './useReportPreferences';

export function PatientDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const { settings } = useServices();
  const form = usePatientForm(useSettings((state) => state.reportPreferences));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useReloadBlocker(form.isDirty);
  const [saveDetails, status, error] = useAsyncAction('report.savePatientDetails', async () => {
    await updateReportPreferences(settings, form.details);
    onClose();
  });

  const updateFields: typeof form.updateFields = (changes) => {
    // A half-typed date is not an error.
    setIsSubmitted(false);
    form.updateFields(changes);
  };
  const submitForm = (): void => {
    Keyboard.dismiss();
    setIsSubmitted(true);
    if (!form.validationMessage) saveDetails();
  };
  const writeErrorMessage =
    status === 'failed' && `${t`This could not be saved.`} ${t(getWriteErrorAdvice(error))}`;
  const errorMessage = isSubmitted && (form.validationMessage ?? writeErrorMessage);
  const { birthDate } = form.details;

  return (
    <FullScreenDialog
      title={t`Your details`}
      isCompact
      onCancel={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      footer={
        <>
          {errorMessage !== false && <Notice message={errorMessage} />}
          <FooterButton label={t`Save`} onPress={submitForm} />
        </>
      }
    >
      <AppText color={palette.secondaryText}>
        {t`Optional. These are printed on your reports, and stored only on this device.`}
      </AppText>
      <LabeledInput
        label={t`Name`}
        value={form.fields.name}
        onChangeText={(name) => updateFields({ name })}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <BirthDateInput fields={form.fields} onChange={updateFields} />
      {birthDate !== undefined && (
        <AppText variant="title">
          {formatter.formatDate(getNoonMs(birthDate), 'longMonthDayYear')}
        </AppText>
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={t`Leave without saving?`}
          message={t`What you entered has not been saved yet.`}
          confirmLabel={t`Discard changes`}
          cancelLabel={t`Keep editing`}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </FullScreenDialog>
  );
}
