import LANGUAGES from '../locales/languages.json';

export const DEFAULT_LANGUAGE = 'en';
const AMERICAN_SPELLING_REGIONS = ['US', 'AS', 'GU', 'MP', 'PH', 'PR', 'UM', 'VI'];

export interface LanguagePreference {
  languageCode: string | null;
  /** The region in the language tag, which can differ from the device's region. */
  languageRegionCode: string | null;
}

/** Returns the name of the catalogue for the first supported language in `preferences`. */
export function selectCatalogLocale(preferences: readonly LanguagePreference[]): string {
  for (const { languageCode, languageRegionCode } of preferences) {
    if (languageCode === null || !LANGUAGES.includes(languageCode)) continue;
    const usesBritishSpelling =
      languageCode === 'en' && !AMERICAN_SPELLING_REGIONS.includes(languageRegionCode ?? 'US');
    return usesBritishSpelling ? 'en-GB' : languageCode;
  }
  return DEFAULT_LANGUAGE;
}
