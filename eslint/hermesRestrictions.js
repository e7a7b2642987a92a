// Built-ins that pass the type checker, Jest or Chromium, but are undefined on a phone. The lists
// follow the source of Hermes 250829098.0.17 (NativeFunctions.def), which React Native 0.86 ships.
// They omit what Expo and index.ts polyfill: TextDecoder, URL, structuredClone and PluralRules.

const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'CompressionStream',
  'DOMParser',
  'DecompressionStream',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'SharedArrayBuffer',
  'SuppressedError',
  'Temporal',
  'WebAssembly',
  'crypto',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose', 'species', 'unscopables'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  // Missing from NumberFormat on iOS only.
  'formatToParts',
  'getFloat16',
  'getOrInsert',
  'getOrInsertComputed',
  'setFloat16',
  'setFromBase64',
  'setFromHex',
  'toBase64',
  'toHex',
  'toSorted',
  'transferToFixedLength',
];

const ITERATOR_FACTORY = '/^(entries|keys|matchAll|values)$/';
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';

const message = 'Hermes does not implement it.';

const hermesGlobals = MISSING_GLOBALS.map((name) => ({ name, message }));

const hermesProperties = [
  ...MISSING_METHODS.map((property) => ({ property, message })),
  ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property, message })),
  ),
];

const hermesSyntax = [
  {
    // Matches `map.values().filter`. The methods of `Object` return arrays.
    selector: [
      `MemberExpression[property.name=${ITERATOR_HELPER}]`,
      `[object.callee.property.name=${ITERATOR_FACTORY}]`,
      '[object.callee.object.name!="Object"]',
    ].join(''),
    message: 'Hermes does not implement iterator helpers. Convert with Array.from first.',
  },
];

module.exports = { hermesGlobals, hermesProperties, hermesSyntax };
