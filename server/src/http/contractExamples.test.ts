import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';
import { parse } from 'yaml';

import { CONTRACT_PATH } from './contract.js';

const contract = parse(readFileSync(CONTRACT_PATH, 'utf8'));
const operations = Object.values(contract.paths).flatMap(Object.values);
const staffOperations = operations.filter(({ security }) => security?.[0]?.staffToken);

function resolveReference(node) {
  if (!node.$ref) return node;
  const [section, name] = node.$ref.split('/').slice(-2);
  return { ...contract.components[section][name], ...node };
}

function listBodiesWithoutExample({ requestBody = {}, responses }) {
  return [requestBody, ...Object.values(responses)]
    .flatMap((message) => Object.entries(resolveReference(message).content ?? {}))
    .filter(([mediaType]) => mediaType !== 'application/pdf')
    .filter(([, body]) => !body.example && !body.examples && !resolveReference(body.schema).examples);
}

function listLeafValues(value) {
  return typeof value === 'object' ? Object.values(value).flatMap(listLeafValues) : [value];
}

/** Swagger UI fills a text field that has no example with the word "string". */
function listTextFieldExamples(form) {
  return Object.values(resolveReference(form.schema).properties)
    .map(resolveReference)
    .filter((field) => !field.enum && field.format !== 'binary')
    .map((field) => field.examples?.[0] ?? 'string');
}

/** Returns what "Try it out" enters for the clerk: the first example of each input. */
function listPrefilledValues({ parameters = [], requestBody }) {
  const { 'application/json': json, 'multipart/form-data': form } = requestBody?.content ?? {};
  return listLeafValues([
    parameters.map(({ example }) => example),
    json && (json.example ?? Object.values(json.examples)[0].value),
    form && listTextFieldExamples(form),
  ]).filter(Boolean);
}

describe('the examples in openapi.yaml', () => {
  it.each(operations)('cover the request and the responses of $operationId', (operation) => {
    expect(listBodiesWithoutExample(operation)).toEqual([]);
  });

  // A sample value that a clerk overlooks would be applied to a real client.
  it.each(staffOperations)('leave the form of $operationId blank', (operation) => {
    expect(listPrefilledValues(operation)).toEqual([]);
  });
});
