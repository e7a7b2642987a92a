import { useLingui } from '@lingui/react/macro';
import Languages from 'lucide-react-native/icons/languages';
import type { PropsWithChildren, ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { FormatterScope, useFormatter } from '../../context/formatter';
import { useServices, useSettings } from '../../context/services';
import { useAsyncAction } from '../../context/useAsyncAction';
import type { Formatter } from '../../presentation/formatter';
import { SwitchRow } from '../settings/OptionRows';
import { updateReportPreferences } from './useReportPreferences';

function useIsReportInEnglish(): boolean {
  return useSettings((settings) => settings.reportPreferences.isInEnglish === true);
}

export function useReportFormatter(): Formatter {
  const formatter = useFormatter();
  return useIsReportInEnglish() ? formatter.toEnglish() : formatter;
}

/** Renders `children` in the report's language. */
export function ReportLanguageScope({ children }: PropsWithChildren): ReactElement {
  return <FormatterScope formatter={useReportFormatter()}>{children}</FormatterScope>;
}

/** Renders nothing while the app itself is in English. */
export function EnglishReportSwitch(): ReactElement | null {
  const { t } = useLingui();
  const { settings } = useServices();
  const { isEnglish } = useFormatter();
  const isOn = useIsReportInEnglish();
  const [saveChoice, status] = useAsyncAction('report.saveLanguage', (isInEnglish: boolean) =>
    updateReportPreferences(settings, { isInEnglish }),
  );
  if (isEnglish) return null;
  return (
    <>
      <SwitchRow icon={Languages} label={t`Report in English`} isOn={isOn} onChange={saveChoice} />
      {status === 'failed' && (
        <Notice message={t`That change could not be saved. Your device’s storage may be full.`} />
      )}
    </>
  );
}
