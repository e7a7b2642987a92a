import { I18nProvider } from '@lingui/react';
import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { getDayStartMs } from '../domain/timeline';
import { resolveUnit } from '../domain/units';
import { Formatter } from '../presentation/formatter';
import { useCatalogStore } from './catalogStore';
import { useEnvironment, useSettings } from './services';

const FormatterContext = createContext<Formatter | undefined>(undefined);

/** Makes `children` use `formatter` and its language. */
export function FormatterScope({
  formatter,
  children,
}: PropsWithChildren<{ formatter: Formatter }>): ReactElement {
  return (
    <FormatterContext value={formatter}>
      <I18nProvider i18n={formatter.i18n}>{children}</I18nProvider>
    </FormatterContext>
  );
}

/** Provides a new formatter when the language, unit, region, time zone or day changes. */
export function FormatterProvider({ children }: PropsWithChildren): ReactElement {
  const region = useEnvironment((state) => state.region);
  const todayStartMs = useEnvironment((state) => getDayStartMs(state.nowMs));
  const unit = useSettings((settings) => resolveUnit(settings.unitMode, region.regionCode));
  const catalog = useCatalogStore((state) => state.catalog);
  const formatter = useMemo(
    () => new Formatter(unit, region, todayStartMs, catalog),
    [unit, region, todayStartMs, catalog],
  );
  return <FormatterScope formatter={formatter}>{children}</FormatterScope>;
}

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter requires a FormatterProvider');
  return formatter;
}
