import { stringify } from 'csv-stringify/sync';

import type { Schemas } from '../../http/apiTypes.js';

type Transaction = Schemas['Transaction'];

const TYPE_LABELS: Record<Schemas['TransactionType'], string> = {
  buy: 'Buy',
  sell: 'Sell',
  dividend: 'Dividend',
  coupon: 'Coupon',
  fee: 'Fee',
  deposit: 'Deposit',
  withdrawal: 'Withdrawal',
  fx: 'Foreign exchange',
  maturity: 'Maturity',
};

/** The characters that start a spreadsheet formula, with their full-width forms. */
const FORMULA_START_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** A spreadsheet in some locales splits an unquoted cell at a semicolon or tab, which could start a formula. */
const CSV_OPTIONS = { record_delimiter: '\r\n', quoted_match: /[;\t\r\n]/ };

/** csv-stringify's `escape_formulas` applies to every column, so it would turn a negative amount into text. */
function escapeFormula(text: string | null): string | null {
  return text !== null && FORMULA_START_PATTERN.test(text) ? `'${text}` : text;
}

const CELL_GETTER_BY_HEADER: Record<string, (transaction: Transaction) => string | null> = {
  'Trade date': ({ tradeDate }) => tradeDate,
  'Value date': ({ valueDate }) => valueDate,
  Type: ({ type }) => TYPE_LABELS[type],
  Instrument: ({ instrumentName }) => escapeFormula(instrumentName),
  ISIN: ({ isin }) => escapeFormula(isin),
  Description: ({ description }) => escapeFormula(description),
  Quantity: ({ quantity }) => quantity,
  Amount: ({ amount }) => amount,
  Currency: ({ currency }) => currency,
  Reference: ({ reference }) => escapeFormula(reference),
};

/** Starts with a byte-order mark, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(): string {
  return stringify([Object.keys(CELL_GETTER_BY_HEADER)], { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRows(transactions: Transaction[]): string {
  const cellGetters = Object.values(CELL_GETTER_BY_HEADER);
  const records = transactions.map((transaction) => cellGetters.map((getCell) => getCell(transaction)));
  return stringify(records, CSV_OPTIONS);
}
