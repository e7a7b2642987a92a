import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FooterButton } from '../../components/FooterButton';
import { LabeledInput } from '../../components/LabeledInput';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppearance } from '../../context/appearance';
import { useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { getNoonMs } from '../../domain/isoDate';
import { getWriteErrorAdvice } from '../../presentation/writeErrorMessage';
import { useDiscardDialog } from '../form/useDiscardDialog';
import { BirthDateInput } from './BirthDateInput';
import { usePatientForm } from './usePatientForm';
import { updateReportPreferences } from './useReportPreferences';

export function PatientPage(): ReactElement {
  const { t } = useLingui();
  const { palette } = useAppearance();
  const formatter = useFormatter();
  const { settings } = useServices();
  const form = usePatientForm(useSettings((state) => state.reportPreferences));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [saveDetails, status, error] = useAsyncAction('report.savePatientDetails', () =>
    updateReportPreferences(settings, form.details),
  );
  const isSaved = status === 'succeeded';
  const discardDialog = useDiscardDialog(form.isDirty && !isSaved);
  // An effect, so that the discard guard is released before the screen is removed.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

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
    <ScreenFrame
      title={t`Your details`}
      isCompact
      leadingAction={<ActionButton kind="link" label={t`Cancel`} onPress={() => router.back()} />}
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
      {discardDialog}
    </ScreenFrame>
  );
}
