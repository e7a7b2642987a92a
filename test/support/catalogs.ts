import { readFileSync } from 'node:fs';
import { setupI18n } from '@lingui/core';
import { formatter } from '@lingui/format-po';
import LANGUAGES from '../../src/locales/languages.json';

export const TRANSLATED_LANGUAGES = LANGUAGES.filter((language) => language !== 'en');

/** Returns `{ id, message, context, translation }` for each entry. `message` is the English source. */
export function readPoFile(filePath) {
  const entriesById = formatter().parse(readFileSync(filePath, 'utf8'));
  return Object.entries(entriesById).map(([id, entry]) => ({ id, ...entry }));
}

export function readCatalog(locale) {
  return readPoFile(`src/locales/${locale}.po`);
}

/** Returns a function that translates an English source message. Other text is returned as is. */
export function createTranslator(language) {
  const messages = Object.fromEntries(
    readCatalog(language)
      .filter(({ context }) => !context)
      .map(({ message, translation }) => [message, translation]),
  );
  const i18n = setupI18n({ locale: language, messages: { [language]: messages } });
  return (message, values?) => (message in messages ? i18n._(message, values) : message);
}
