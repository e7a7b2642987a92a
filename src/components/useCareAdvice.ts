import { useLingui } from '@lingui/react/macro';
import { useEnvironment } from '../context/services';
import { needsCareAdvice } from '../domain/careAdvice';
import type { ReadingFields } from '../domain/reading';

export function useCareAdvice(reading: ReadingFields): string | undefined {
  const { t } = useLingui();
  const isNeeded = useEnvironment(({ nowMs }) => needsCareAdvice(reading, nowMs));
  return isNeeded ? t`Follow your care plan. Get help if you feel unwell.` : undefined;
}
