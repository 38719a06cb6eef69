import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { CONTRACT_PATH } from '../../../src/http/contract.js';

const contract = parse(readFileSync(CONTRACT_PATH, 'utf8'));

function resolveReference(node) {
  if (!node.$ref) return node;
  const [, , section, name] = node.$ref.split('/');
  return resolveReference(contract.components[section][name]);
}

/** Lists every property below `schema`, and the first item of every array. */
function listBodyInputs(location, schema, parentKeys = []) {
  const { properties = {}, items } = resolveReference(schema);
  return (items ? [[0, items]] : Object.entries(properties)).flatMap(([key, childSchema]) => {
    const keys = [...parentKeys, key];
    const { format } = resolveReference(childSchema);
    return [
      { location: format === 'binary' ? 'files' : location, keys, format },
      ...listBodyInputs(location, childSchema, keys),
    ];
  });
}

function describeOperation(pathTemplate, method, { operationId, parameters = [], requestBody, security }) {
  const { 'application/json': json, 'multipart/form-data': form } = requestBody?.content ?? {};
  const parameterInputs = parameters.map(resolveReference).map((parameter) => ({
    location: parameter.in === 'path' ? 'pathParameters' : 'query',
    keys: [parameter.name],
    format: resolveReference(parameter.schema).format,
  }));
  return {
    operationId,
    pathTemplate,
    method: method.toUpperCase(),
    isForStaff: Boolean(security?.[0]?.staffToken),
    // Of several examples, the first is a blank form and the last is complete.
    exampleJson: json?.examples ? Object.values(json.examples).at(-1).value : json?.example,
    inputs: [
      ...parameterInputs,
      ...(json ? listBodyInputs('json', json.schema) : []),
      ...(form ? listBodyInputs('fields', form.schema) : []),
    ],
  };
}

/** Every operation in openapi.yaml. Each of its `inputs` is the value at `keys` in a request's `location`. */
export const CONTRACT_OPERATIONS = Object.entries(contract.paths).flatMap(([pathTemplate, definitions]) =>
  Object.entries(definitions).map(([method, definition]) =>
    describeOperation(pathTemplate, method, definition),
  ),
);
