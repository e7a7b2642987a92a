import { I18nProvider } from '@lingui/react';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { getDayStartMs } from '../domain/timeline';
import { resolveUnit } from '../domain/units';
import { Formatter } from '../presentation/formatter';
import { useEnvironment, useSettings } from './services';

const FormatterContext = createContext<Formatter | undefined>(undefined);

/** Provides a new formatter when the unit, the region, the time zone or the day changes. */
export function FormatterProvider({ children }: PropsWithChildren): ReactElement {
  const region = useEnvironment((state) => state.region);
  const todayStartMs = useEnvironment((state) => getDayStartMs(state.nowMs));
  const unit = useSettings((settings) => resolveUnit(settings.unitMode, region.regionCode));
  const formatter = useMemo(
    () => new Formatter(unit, region, todayStartMs),
    [unit, region, todayStartMs],
  );
  return (
    <FormatterContext value={formatter}>
      <I18nProvider i18n={formatter.i18n}>{children}</I18nProvider>
    </FormatterContext>
  );
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider');
  return formatter;
}
