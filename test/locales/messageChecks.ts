import { range } from 'd3-array';

/** A compiled message is a list of strings and `[name, type, branches]` arguments. */
function listArguments(compiledMessage) {
  return compiledMessage
    .filter(Array.isArray)
    .flatMap(([name, type, { offset: _offset, ...branches } = {}]) => [
      { name, type, branches },
      ...Object.values(branches).flatMap(listArguments),
    ]);
}

/** Returns the placeholders of each text that `compiledMessage` can produce. */
function listPlaceholderSets(compiledMessage) {
  return compiledMessage.reduce(
    (sets, token) =>
      sets.flatMap((set) => listTokenPlaceholderSets(token).map((more) => [...set, ...more])),
    [[]],
  );
}

function listTokenPlaceholderSets(token) {
  if (typeof token === 'string') return [token === '#' ? ['#'] : []];
  const [{ name, type, branches }] = listArguments([token]);
  if (type === undefined) return [[name]];
  return Object.entries(branches).flatMap(([key, branch]) => {
    const selector = type === 'select' ? `${name}=${key}` : `${name}:${type}`;
    return listPlaceholderSets(branch).map((set) => [selector, ...set]);
  });
}

/** Equal for two messages if each of their branches uses the same placeholders. */
export function getPlaceholderSignature(compiledMessage) {
  const signatures = listPlaceholderSets(compiledMessage).map((set) => set.sort().join());
  return Array.from(new Set(signatures)).sort().join(' | ');
}

/** The plural categories that whole numbers below a million fall in. Their rules repeat by 100. */
export function listPluralCategories(language) {
  const rules = new Intl.PluralRules(language);
  return Array.from(new Set(['other', ...range(200).map((count) => rules.select(count))])).sort();
}

export function hasPluralCategories(compiledMessage, categories) {
  return listArguments(compiledMessage)
    .filter(({ type }) => type === 'plural')
    .every(({ branches }) => {
      const namedKeys = Object.keys(branches).filter((key) => !/^\d+$/.test(key));
      return namedKeys.sort().join() === categories.join();
    });
}
