import { requireOptionalNativeModule } from 'expo';
import { getCalendars, getLocales, type Locale } from 'expo-localization';
import { selectCatalogLocale } from '../../domain/catalogLocale';
import type { RegionSettings } from '../adapters';

type RegionalLocale = Pick<Locale, 'languageTag' | 'regionCode' | 'decimalSeparator'>;

/** Android only. Its source is in modules/system-locale. */
interface SystemLocaleModule {
  getSystemLocale: () => RegionalLocale;
}

/**
 * iOS reports the device's region with every locale. Android reports each locale's own region, and
 * lists a per-app language first, so choosing "Español (España)" in the US would change the unit.
 */
function getRegionalLocale(locales: [Locale, ...Locale[]]): RegionalLocale {
  const systemLocale =
    requireOptionalNativeModule<SystemLocaleModule>('SystemLocale')?.getSystemLocale();
  if (!systemLocale) return locales[0];
  // expo-localization's entry also reflects the separate region setting of Xiaomi phones.
  const listedLocale = locales.find(({ languageTag }) => languageTag === systemLocale.languageTag);
  return listedLocale ?? systemLocale;
}

export function getRegionSettings(): RegionSettings {
  const locales = getLocales();
  const { regionCode, decimalSeparator } = getRegionalLocale(locales);
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return {
    catalogLocale: selectCatalogLocale(locales),
    regionCode,
    // Other separators belong to non-Latin digits, which the keypad does not show.
    decimalSeparator: decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: uses24hourClock === true,
    timeZone,
  };
}
