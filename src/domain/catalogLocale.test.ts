import { selectCatalogLocale } from './catalogLocale';

test.each([
  [['es-US'], 'es'],
  [['pt-PT', 'en-US'], 'pt'],
  [['en-US', 'de-DE'], 'en'],
  [['sv-SE', 'pl-PL', 'en-US'], 'pl'],
  [['sv-SE'], 'en'],
  [['en'], 'en'],
  [['en-GB'], 'en-GB'],
  [['en-AU'], 'en-GB'],
])('the preferred languages %j select the catalogue %s', (languageTags, expectedLocale) => {
  const preferences = languageTags.map((languageTag) => {
    const [languageCode, languageRegionCode = null] = languageTag.split('-');
    return { languageCode, languageRegionCode };
  });
  expect(selectCatalogLocale(preferences)).toBe(expectedLocale);
});
