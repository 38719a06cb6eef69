import { encodeMultipart, encodePartHeader, MULTIPART_TYPE } from '../support/sendRequest.js';
import { BAD_JSON_SOURCES, BAD_TEXTS, BAD_URL_COMPONENTS, DEEP_JSON_SOURCES } from './badValues.js';
import { replaceInput } from './validRequests.js';

const JSON_TYPE = 'application/json';
const PLACEHOLDER = 'value-placeholder';

const BAD_VALUES_BY_LOCATION = {
  pathParameters: BAD_URL_COMPONENTS,
  query: BAD_URL_COMPONENTS,
  json: BAD_JSON_SOURCES,
  fields: BAD_TEXTS,
  files: ['', BAD_TEXTS.join(',')],
};

const BAD_JSON_BODIES = [
  '',
  'null',
  '[]',
  '{"a":',
  '{"__proto__":{"a":1}}',
  JSON.stringify({ a: 'x'.repeat(40_000) }),
  ...DEEP_JSON_SOURCES,
];

const BAD_MULTIPART_BODIES = [
  '',
  'no boundary',
  `${encodePartHeader('file', 'truncated.pdf')}%PDF-`,
  encodePartHeader('file', 'first.pdf') + encodeMultipart({ files: { file: 'second' } }),
  encodePartHeader('title') + encodeMultipart({ fields: { title: 'second' } }),
  encodePartHeader('title').repeat(100) + encodeMultipart({}),
];

const BAD_CONTENT_TYPES = [
  undefined,
  ';',
  'text/plain',
  'application/x-www-form-urlencoded',
  'application/json; charset=unknown',
  'multipart/form-data',
];

const BAD_FIELD_NAMES = ['', '__proto__', 'constructor', 'title[4294967294]', `title${'[a]'.repeat(3000)}`];

const BAD_REQUEST_OVERRIDES = [
  ...BAD_JSON_BODIES.map((rawBody) => ({ headers: { 'content-type': JSON_TYPE }, rawBody })),
  ...BAD_MULTIPART_BODIES.map((rawBody) => ({ headers: { 'content-type': MULTIPART_TYPE }, rawBody })),
  ...BAD_CONTENT_TYPES.map((type) => ({ headers: { 'content-type': type }, rawBody: '{}' })),
  ...['gzip', 'unknown'].map((encoding) => ({
    headers: { 'content-type': JSON_TYPE, 'content-encoding': encoding },
    rawBody: '{}',
  })),
  ...['Bearer', 'Bearer é', 'Basic YTpi'].map((authorization) => ({ headers: { authorization } })),
  ...[...BAD_FIELD_NAMES, '%zz', '%00'].map((name) => ({ query: { [name]: '1' } })),
];

function setBadValue(request, input, value) {
  if (input.location !== 'json') return replaceInput(request, input, value);
  const { json } = replaceInput(request, input, PLACEHOLDER);
  return { ...request, rawBody: JSON.stringify(json).replace(`"${PLACEHOLDER}"`, () => value) };
}

function listInputMutations(input) {
  const name = input.keys.join('.');
  const repeatedParameters = input.location === 'query' ? [`1&${name}=2`, `1&${name}[a]=2`] : [];
  return [...BAD_VALUES_BY_LOCATION[input.location], ...repeatedParameters].map((value) => ({
    change: { [name]: value },
    mutateRequest: (request) => setBadValue(request, input, value),
  }));
}

function createOverrideMutation(overrides) {
  return { change: overrides, mutateRequest: (request) => ({ ...request, ...overrides }) };
}

const FORM_MUTATIONS = [
  ...['', '../a', 'a\0b', 'x'.repeat(3000)].map((fileName) => createOverrideMutation({ fileName })),
  ...BAD_FIELD_NAMES.map((name) => ({
    change: { fieldName: name },
    mutateRequest: (request) => ({ ...request, fields: { [name]: '1', ...request.fields } }),
  })),
];

/** Lists the ways to spoil a valid request of `operation`. Each changes one thing, which `change` describes. */
export function listMutations({ inputs }) {
  const hasForm = inputs.some(({ location }) => location === 'files');
  return [
    ...inputs.flatMap(listInputMutations),
    ...BAD_REQUEST_OVERRIDES.map(createOverrideMutation),
    ...(hasForm ? FORM_MUTATIONS : []),
  ];
}
