import { setupI18n, type I18n } from '@lingui/core';
import { messages } from '../locales/en';

/** The language selects the catalogue. The region also shapes its numbers and dates. */
export function createI18n(regionCode: string | null): I18n {
  const locale = regionCode ? `en-${regionCode}` : 'en';
  return setupI18n({ locale, messages: { [locale]: messages } });
}
