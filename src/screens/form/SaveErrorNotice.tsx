import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import type { SaveError } from '../../context/draftStore';
import { useFormatter } from '../../context/formatter';
import { useServices } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import { getDraftValueText } from '../../domain/draft';
import { MAX_MGDL, MIN_MGDL } from '../../domain/units';
import { suggestCorrections, type ValueInput } from '../../domain/valueInput';
import { wording } from '../../presentation/wording';
import type { DraftForm } from './useDraftForm';

function ValueCorrections({ form }: { form: DraftForm }): ReactElement {
  const { settings } = useServices();
  const formatter = useFormatter();
  const { unit } = formatter;
  const text = getDraftValueText(form.draft, unit);
  const range = wording.formatBetween(
    formatter.formatValue(MIN_MGDL),
    formatter.formatValue(MAX_MGDL),
  );

  // It changes the draft without saving, so that the user sees the category first.
  const [applyCorrection, correctionStatus] = useAsyncAction(
    'form.applyCorrection',
    async (correction: ValueInput) => {
      if (correction.unit !== unit) await settings.updateSettings({ unitMode: correction.unit });
      form.updateDraft({ valueText: correction.text });
    },
  );

  const getCorrectionLabel = (correction: ValueInput): string => {
    const value = `${formatter.localizeDecimal(correction.text)} ${wording.units[correction.unit]}`;
    return correction.unit === unit
      ? wording.form.formatCorrection(value)
      : wording.form.formatUnitSwitch(value);
  };

  return (
    <>
      <AppText>{wording.form.formatValidRange(range, unit)}</AppText>
      {suggestCorrections({ text, unit }).map((correction) => (
        <ActionButton
          key={correction.unit}
          kind="tinted"
          label={getCorrectionLabel(correction)}
          onPress={() => applyCorrection(correction)}
        />
      ))}
      {correctionStatus === 'failed' && <Notice message={wording.settings.updateFailed} />}
      {text !== '' && (
        <ActionButton
          label={wording.form.retypeValue}
          onPress={() => form.updateDraft({ valueText: '' })}
        />
      )}
    </>
  );
}

export function SaveErrorNotice({
  form,
  error,
}: {
  form: DraftForm;
  error: SaveError;
}): ReactElement {
  return (
    <Notice message={wording.form.errors[error]}>
      {error === 'invalidValue' && <ValueCorrections form={form} />}
    </Notice>
  );
}
