import { setupI18n, type I18n, type Messages } from '@lingui/core';
import { DEFAULT_LANGUAGE } from '../domain/catalogLocale';

export interface Catalog {
  /** A language code without a region. */
  language: string;
  messages: Messages;
}

// Metro resolves only literal paths.
const CATALOG_LOADERS: Record<string, () => Promise<{ messages: Messages }>> = {
  'en-GB': () => import('../locales/en-GB'),
  es: () => import('../locales/es'),
  de: () => import('../locales/de'),
  fr: () => import('../locales/fr'),
  pt: () => import('../locales/pt'),
  it: () => import('../locales/it'),
  nl: () => import('../locales/nl'),
  pl: () => import('../locales/pl'),
};

/** English is in the main bundle, but an inline require evaluates it only on first use. */
export function getEnglishCatalog(): Catalog {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { messages } = require('../locales/en') as { messages: Messages };
  return { language: DEFAULT_LANGUAGE, messages };
}

export async function loadCatalog(catalogLocale: string): Promise<Catalog> {
  if (catalogLocale === DEFAULT_LANGUAGE) return getEnglishCatalog();
  const loadModule = CATALOG_LOADERS[catalogLocale];
  if (!loadModule) throw new Error(`No loader for catalogLocale "${catalogLocale}"`);
  const { messages } = await loadModule();
  return { language: catalogLocale.replace(/-.*/, ''), messages };
}

/** The catalogue supplies the words. The region also shapes numbers and dates. */
export function createI18n({ language, messages }: Catalog, regionCode: string | null): I18n {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  return setupI18n({ locale, messages: { [locale]: messages } });
}
