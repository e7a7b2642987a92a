import { requireOptionalNativeModule } from 'expo';
import { getLocales } from 'expo-localization';
import { getRegionSettings } from './regionSettings';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: () => [{}] }));

function buildLocale(languageTag, decimalSeparator, overrides = {}) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  return {
    languageTag,
    languageCode,
    languageRegionCode: regionCode,
    regionCode,
    decimalSeparator,
    ...overrides,
  };
}

const US_LOCALE = buildLocale('en-US', '.');
const SPANISH_IN_THE_US = { catalogLocale: 'es', regionCode: 'US', decimalSeparator: '.' };

function readSettings(locales, systemLocale) {
  getLocales.mockReturnValue(locales);
  requireOptionalNativeModule.mockReturnValue(
    systemLocale && { getSystemLocale: () => systemLocale },
  );
  return getRegionSettings();
}

test.each([
  ['with another region', [buildLocale('es-ES', ','), US_LOCALE]],
  ['without a region', [buildLocale('es', ','), US_LOCALE]],
  ['that replaces the whole list', [buildLocale('es-ES', ',')]],
])('on Android, a per-app language %s keeps the region', (_name, locales) => {
  expect(readSettings(locales, US_LOCALE)).toMatchObject(SPANISH_IN_THE_US);
});

// Android moves the first language that the app has resources for to the front.
test('on Android, an unsupported first language still gives the region', () => {
  const swedishLocale = buildLocale('sv-SE', ',');
  expect(readSettings([US_LOCALE, swedishLocale], swedishLocale)).toMatchObject({
    catalogLocale: 'en',
    regionCode: 'SE',
  });
});

test("on Android, a vendor's region setting takes priority over the system language", () => {
  const locales = [buildLocale('en-US', '.', { regionCode: 'IN' })];
  expect(readSettings(locales, US_LOCALE).regionCode).toBe('IN');
});

test("on iOS, the region is the device's, not the language's", () => {
  const locales = [buildLocale('es-ES', '.', { regionCode: 'US' })];
  expect(readSettings(locales, null)).toMatchObject(SPANISH_IN_THE_US);
});
