import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { TextSection } from './TextSections';

/** Google Play's health policy prescribes the first sentence. Both stores require the reminder. */
export function MedicalDisclaimer(): ReactElement {
  const { t } = useLingui();
  const paragraphs = [
    t`Tallydrop is not a medical device and does not diagnose, treat, cure, or prevent any medical condition.`,
    t`Ask your doctor for medical advice, diagnosis or treatment, and before you make any medical decision.`,
  ];
  return <TextSection title={t`Not medical advice`} paragraphs={paragraphs} />;
}
