const { formatter } = require('@lingui/format-po');
const languages = require('./src/locales/languages.json');

module.exports = {
  sourceLocale: 'en',
  // en-GB translates only the messages that it spells differently.
  locales: [...languages, 'en-GB'],
  fallbackLocales: { 'en-GB': 'en' },
  catalogs: [
    {
      path: '<rootDir>/src/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['**/*.test.*', '<rootDir>/src/locales/**'],
    },
  ],
  format: formatter({ lineNumbers: false }),
  compileNamespace: 'ts',
};
