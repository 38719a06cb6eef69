import type { ImportFileName } from '../importTypes.js';
import type { CellParser } from './cellParser.js';
import {
  parseDecimal,
  parseNonNegativeDecimal,
  parsePercentage,
  parsePositiveDecimal,
} from './decimalParsers.js';
import { parseDate } from './parseDate.js';
import { createEnumParser, parseBoolean, parseCurrency, parseId, parseText } from './textParsers.js';

export interface Column {
  sqlType: string;
  parseCell: CellParser;
  /** The value of an empty cell or an absent column. Without it, the column is required. */
  defaultValue?: string | null;
}

export type ColumnsByName = Record<string, Column>;

interface FileFormat {
  keyColumnNames: string[];
  columns: ColumnsByName;
}

function defineEnum(sqlType: string, values: string[]): Column {
  return { sqlType, parseCell: createEnumParser(values) };
}

export function makeOptional(column: Column, defaultValue: string | null = null): Column {
  return { ...column, defaultValue };
}

export const ID: Column = { sqlType: 'text COLLATE "C"', parseCell: parseId };
export const TEXT: Column = { sqlType: 'text', parseCell: parseText };
const CURRENCY: Column = { sqlType: 'text COLLATE "C"', parseCell: parseCurrency };
const DECIMAL: Column = { sqlType: 'numeric', parseCell: parseDecimal };
export const DATE: Column = { sqlType: 'date', parseCell: parseDate };
export const RATE: Column = { sqlType: 'numeric', parseCell: parsePositiveDecimal };

const RATES_FORMAT: FileFormat = {
  keyColumnNames: ['currency', 'date'],
  columns: { date: DATE, currency: CURRENCY, per_eur: RATE },
};

/** The columns of each file, which are also those of its staging table. */
export const FILE_FORMATS: Record<ImportFileName, FileFormat> = {
  portfolios: {
    keyColumnNames: ['portfolio_id'],
    columns: {
      portfolio_id: ID,
      client_number: ID,
      name: TEXT,
      base_currency: CURRENCY,
      mandate: defineEnum('mandate', ['advisory', 'discretionary', 'execution']),
      closed_date: makeOptional(DATE),
    },
  },
  instruments: {
    keyColumnNames: ['instrument_id'],
    columns: {
      instrument_id: ID,
      isin: makeOptional(ID),
      name: TEXT,
      asset_class: defineEnum('asset_class', [
        'equity',
        'fixed_income',
        'cash',
        'fund',
        'alternative',
        'other',
      ]),
      currency: CURRENCY,
      price_unit: makeOptional(defineEnum('price_unit', ['unit', 'percent', 'pence']), 'unit'),
      maturity_date: makeOptional(DATE),
      coupon_rate: makeOptional({ sqlType: 'numeric', parseCell: parsePercentage }),
    },
  },
  positions: {
    keyColumnNames: ['portfolio_id', 'instrument_id'],
    columns: {
      portfolio_id: ID,
      instrument_id: ID,
      quantity: DECIMAL,
      price: DECIMAL,
      price_date: DATE,
      market_value_local: DECIMAL,
      cost_local: DECIMAL,
      accrued_interest: makeOptional(DECIMAL, '0'),
    },
  },
  cash_accounts: {
    keyColumnNames: ['account_id'],
    columns: {
      account_id: ID,
      portfolio_id: ID,
      currency: CURRENCY,
      ledger_balance: DECIMAL,
      reserved_amount: makeOptional({ sqlType: 'numeric', parseCell: parseNonNegativeDecimal }, '0'),
      iban_or_account: ID,
      closed_date: makeOptional(DATE),
    },
  },
  transactions: {
    keyColumnNames: ['transaction_id'],
    columns: {
      transaction_id: ID,
      portfolio_id: ID,
      instrument_id: makeOptional(ID),
      type: defineEnum('transaction_type', [
        'buy',
        'sell',
        'dividend',
        'coupon',
        'fee',
        'deposit',
        'withdrawal',
        'fx',
        'maturity',
      ]),
      trade_date: DATE,
      value_date: DATE,
      booking_date: makeOptional(DATE),
      quantity: makeOptional(DECIMAL),
      amount: DECIMAL,
      currency: CURRENCY,
      description: makeOptional(TEXT),
      is_cancelled: makeOptional({ sqlType: 'boolean', parseCell: parseBoolean }, 'false'),
    },
  },
  snapshots: {
    keyColumnNames: ['portfolio_id', 'date'],
    columns: { portfolio_id: ID, date: DATE, value_base: DECIMAL, net_flows_base: DECIMAL },
  },
  fx_rates: RATES_FORMAT,
  // The file has a column per currency; `fileLayouts` converts it to these rows.
  ecb_rates: RATES_FORMAT,
};
