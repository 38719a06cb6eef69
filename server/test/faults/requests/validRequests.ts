import { PASSWORD, PIN } from '../../factories/accessFactories.js';
import { UK_BENEFICIARY } from '../../factories/paymentFactories.js';
import { sendRequest } from '../support/sendRequest.js';
import { CONTRACT_OPERATIONS } from './contractOperations.js';
import { createPdfText, getDateFromToday } from './createRecords.js';

/** The record whose ID fills `{id}`, by the part of the path before it. */
const RECORD_NAME_BY_PATH_PREFIX = {
  '/portfolios': 'portfolio',
  '/cash-accounts': 'account',
  '/beneficiaries': 'beneficiary',
  '/payments': 'submittedPayment',
  '/documents': 'document',
  '/admin/clients': 'invitedClient',
  '/admin/payments': 'queuedPayment',
  '/admin/documents': 'document',
};

/** For the operations whose example in openapi.yaml does not fit the records. */
const CREATE_OVERRIDES_BY_OPERATION_ID = {
  signIn: ({ client }) => ({ json: { externalId: client.externalId, password: PASSWORD } }),
  submitPin: ({ clientAtPinEntry }) => ({ caller: clientAtPinEntry, json: { pin: PIN } }),
  changeCredential: () => ({
    json: { kind: 'password', newCredential: `${PASSWORD}-new`, currentCredential: PASSWORD },
  }),
  requestRecovery: ({ client: { externalId, dateOfBirth } }) => ({
    json: { externalId, dateOfBirth, kind: 'password' },
  }),
  createClient: ({ client }, example) => ({
    json: { ...example, externalId: `new.${client.externalId}`, clientNumber: `N${client.clientNumber}` },
  }),
  createPayment: ({ account }, { beneficiaryId, ...example }) => ({
    json: {
      ...example,
      cashAccountId: account.id,
      amount: '100.00',
      beneficiary: UK_BENEFICIARY,
      executionDate: getDateFromToday(5),
    },
  }),
  submitPayment: ({ draft }) => ({ pathParameters: { id: draft.id }, json: { pin: PIN } }),
  getPaymentConfirmation: ({ executedPayment }) => ({ pathParameters: { id: executedPayment.id } }),
  executePayment: () => ({ json: {} }),
  publishDocument: ({ client: { clientNumber } }) => ({
    fields: { clientNumber, category: 'tax', title: 'Tax certificate', issueDate: getDateFromToday(-1) },
    files: { file: createPdfText() },
  }),
  createImport: () => ({
    fields: { businessDate: getDateFromToday(-1), extractedAt: new Date().toISOString() },
    files: { fx_rates: `date,currency,per_eur\n${getDateFromToday(-2)},GBP,0.85\n` },
  }),
};

/** Returns a request on `records` that the operation accepts. */
export function createValidRequest(operationId, records) {
  const { method, pathTemplate, isForStaff, exampleJson } = CONTRACT_OPERATIONS.find(
    (operation) => operation.operationId === operationId,
  );
  const [pathPrefix] = pathTemplate.split('/{id}');
  return {
    method,
    pathTemplate,
    pathParameters: {
      id: records[RECORD_NAME_BY_PATH_PREFIX[pathPrefix]]?.id,
      instrumentId: records.position.instrumentId,
    },
    query: {},
    caller: isForStaff ? records.staffMember : records.client,
    json: exampleJson,
    ...CREATE_OVERRIDES_BY_OPERATION_ID[operationId]?.(records, exampleJson),
  };
}

/** Returns a copy of `request` with `value` at one of its operation's inputs. */
export function replaceInput(request, { location, keys }, value) {
  const values = structuredClone(request[location]);
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], values);
  parent[keys.at(-1)] = value;
  return { ...request, [location]: values };
}

/** `pathParameters` and `query` go into the URL as they are, without escaping. */
export function sendOperationRequest(server, { pathTemplate, pathParameters, query, ...request }) {
  const path = pathTemplate.replaceAll(/\{(\w+)\}/g, (_match, name) => pathParameters[name]);
  const queryString = Object.entries(query)
    .map(([name, value]) => `${name}=${value}`)
    .join('&');
  return sendRequest(server, { ...request, path: queryString ? `${path}?${queryString}` : path });
}
