import fc from 'fast-check';

const UNSTORABLE_TEXTS = ['\0', 'a\0b', '\ud800', 'a\udc00'];
const NUMBER_TEXTS = [
  '0',
  '-1',
  '0.001',
  '1e400',
  'NaN',
  '2147483648',
  '9'.repeat(15),
  '9'.repeat(19),
  '9'.repeat(40),
];
const DATE_TEXTS = ['2026-02-30', '0000-01-01', '1000-01-01', '2999-12-31', '9999-12-31', '+275760-09-14'];
const TIMESTAMP_TEXTS = [
  '2026-12-31T23:59:60Z',
  '1000-01-01T00:00+14:59',
  '2999-12-31T23:59:59.999999999-14:59',
];
const SPECIAL_TEXTS = [
  '',
  ' ',
  'a\r\nb',
  `%_'"\\`,
  '__proto__',
  'XXX',
  '\u202e\u200b',
  'ﷺ'.repeat(30),
  'x'.repeat(3000),
];
const RANDOM_TEXTS = fc.sample(fc.string({ unit: 'binary', minLength: 1 }), { seed: 1, numRuns: 3 });

export const BAD_TEXTS = [
  ...UNSTORABLE_TEXTS,
  ...NUMBER_TEXTS,
  ...DATE_TEXTS,
  ...TIMESTAMP_TEXTS,
  ...SPECIAL_TEXTS,
  ...RANDOM_TEXTS,
];

/** The last two are an overlong NUL and a surrogate, neither of which is valid UTF-8. */
const MALFORMED_URL_ESCAPES = ['%', '%zz', '%E0%A4%A', '%C0%80', '%ED%A0%80'];

export const BAD_URL_COMPONENTS = [
  ...BAD_TEXTS.map((text) => encodeURIComponent(text.toWellFormed())),
  ...MALFORMED_URL_ESCAPES,
];

/** Both are just under the size limit of a JSON body. */
export const DEEP_JSON_SOURCES = [
  '['.repeat(15_000) + ']'.repeat(15_000),
  `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
];

/** JSON source text, because JSON.stringify cannot write `1e400` or the deepest nesting. */
export const BAD_JSON_SOURCES = [
  ...BAD_TEXTS.map((text) => JSON.stringify(text)),
  ...['null', 'true', '-1', '0.5', '1e400', '9'.repeat(40), '[]', '[null]', '{}', '{"toString":null}'],
  ...DEEP_JSON_SOURCES,
];
