import { randomUUID } from 'node:crypto';

import { createFormData, sendStaffRequest } from './api';
import { getRelativeDate } from './dates';

function createCsvFile(name, rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const formatCell = (value) => `"${String(value ?? '').replaceAll('"', '""')}"`;
  const lines = rows.map((row) => columns.map((column) => formatCell(row[column])).join(','));
  return new File([[columns.join(','), ...lines].join('\n')], `${name}.csv`);
}

/**
 * Imports one portfolio for `client`, with yesterday as the business date and the seed's rates.
 * Rows use the import files' column names; a row of `holdings` has those of both instruments and positions.
 */
export function importPortfolio(
  client,
  { holdings = [], cashAccounts = [], transactions = [], snapshots = [], ...portfolio } = {},
) {
  const businessDate = getRelativeDate(-1);
  const portfolioId = randomUUID();
  const createRows = (rows, getDefaults) =>
    rows.map((row, index) => ({
      portfolio_id: portfolioId,
      ...getDefaults(`${portfolioId}-${index}`, row),
      ...row,
    }));

  const holdingRows = createRows(holdings, (id, { market_value_local }) => ({
    instrument_id: id,
    name: 'Microsoft',
    asset_class: 'equity',
    currency: 'GBP',
    quantity: '1',
    price: market_value_local,
    price_date: businessDate,
    cost_local: market_value_local,
  }));
  const rowsByFileName = {
    portfolios: createRows([portfolio], () => ({
      client_number: client.clientNumber,
      name: 'Global Growth',
      base_currency: 'GBP',
      mandate: 'discretionary',
    })),
    instruments: holdingRows,
    positions: holdingRows,
    cash_accounts: createRows(cashAccounts, (id) => ({
      account_id: id,
      currency: 'GBP',
      iban_or_account: '20584417',
    })),
    transactions: createRows(transactions, (id, { trade_date = businessDate }) => ({
      transaction_id: id,
      trade_date,
      value_date: trade_date,
      currency: 'GBP',
    })),
    snapshots: createRows(snapshots, () => ({ net_flows_base: '0' })),
  };

  const files = Object.entries(rowsByFileName)
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => [name, createCsvFile(name, rows)]);
  const extractedAt = new Date().toISOString();
  return sendStaffRequest(
    'POST',
    '/admin/imports',
    createFormData({ businessDate, extractedAt, ...Object.fromEntries(files) }),
  );
}
