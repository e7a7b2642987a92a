import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { BackButton } from '../../components/BackButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useFormatter } from '../../context/formatter';
import { LOW_LIMIT_MGDL, THRESHOLDS } from '../../domain/category';
import { CITATIONS } from './citations';
import { MedicalDisclaimer } from './MedicalDisclaimer';
import { SourcePanel } from './SourcePanel';

export function SourcesPage(): ReactElement {
  const { t } = useLingui();
  const formatter = useFormatter();
  const fastingPreDiabetic = formatter.formatValueWithUnit(THRESHOLDS.Fasting.preDiabetic);
  const fastingDiabetic = formatter.formatValueWithUnit(THRESHOLDS.Fasting.diabetic);
  const afterMealPreDiabetic = formatter.formatValueWithUnit(THRESHOLDS.AfterMeal.preDiabetic);
  const afterMealDiabetic = formatter.formatValueWithUnit(THRESHOLDS.AfterMeal.diabetic);
  const lowLimit = formatter.formatValueWithUnit(LOW_LIMIT_MGDL);
  return (
    <ScreenFrame title={t`Sources`} contentType="text" leadingAction={<BackButton />}>
      <SourcePanel
        title={t`Category limits`}
        paragraphs={[
          t`Fasting readings use the limits of a laboratory fasting test: pre-diabetes from ${fastingPreDiabetic}, and diabetes from ${fastingDiabetic}.`,
          t`After Meal readings use the limits of the glucose tolerance test: pre-diabetes from ${afterMealPreDiabetic}, and diabetes from ${afterMealDiabetic}. That test is taken 2 hours after a measured sugar drink, not after a meal.`,
          t`The source has no limits for Before Meal or Bedtime. Tallydrop treats Before Meal like Fasting, and Bedtime like After Meal.`,
        ]}
        citation={CITATIONS.categoryLimits}
      />
      <SourcePanel
        title={t`The Low limit`}
        paragraphs={[
          t`Blood sugar below ${lowLimit} is usually called low. Ask your doctor what is too low for you.`,
        ]}
        citation={CITATIONS.lowLimit}
      />
      <SourcePanel
        title={t`The A1C formula`}
        paragraphs={[
          t`To estimate A1C, Tallydrop adds 46.7 to your average in mg/dL, then divides by 28.7.`,
          t`The formula comes from a study of 507 people, each with about 2,700 measurements over 3 months. A logbook has far fewer, so your laboratory A1C may differ.`,
        ]}
        citation={CITATIONS.a1cFormula}
      />
      <SourcePanel
        title={t`A1C in mmol/mol`}
        paragraphs={[
          t`Tallydrop subtracts 2.15 from the A1C percentage, then multiplies by 10.929.`,
          t`This is the equation that links the two laboratory standards for A1C, with its numbers rounded.`,
        ]}
        citation={CITATIONS.a1cUnitConversion}
      />
      <MedicalDisclaimer />
    </ScreenFrame>
  );
}
