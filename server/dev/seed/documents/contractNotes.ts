import Big from 'big.js';

import type { ClientRecords, PortfolioRecords, TransactionRecord } from './clientRecords.js';
import {
  LABEL_AND_VALUE_COLUMNS,
  RISK_WARNING,
  type DocumentContent,
  type Section,
} from './documentContent.js';
import { formatChange, formatDate, formatMoney, formatQuantity } from './formatters.js';

const CONTRACT_NOTE_COUNT = 6;

const TERMS_PAGE: Section[] = [
  {
    kind: 'text',
    heading: 'How we dealt',
    text: 'We acted as your agent and placed this order under our order execution policy, which weighs price, cost, speed and the likelihood of settlement. The time and venue of the trade are available on request.',
  },
  {
    kind: 'text',
    heading: 'Settlement and custody',
    text: 'The trade settles through the cash account of your portfolio, so there is nothing for you to do. Your investments are registered in the name of our nominee and held apart from our own. Please keep this note for your tax records.',
  },
  RISK_WARNING,
];

function createContractNote(portfolio: PortfolioRecords, trade: TransactionRecord): DocumentContent {
  const isPurchase = trade.type === 'buy';
  const detailsPage: Section[] = [
    {
      kind: 'figures',
      figures: [
        [isPurchase ? 'Quantity bought' : 'Quantity sold', formatQuantity(trade.quantity)],
        [
          isPurchase ? 'Total cost' : 'Total proceeds',
          formatMoney(new Big(trade.amount).abs(), trade.currency),
        ],
        ['Settlement date', formatDate(trade.valueDate, 'd MMM yyyy')],
      ],
    },
    {
      kind: 'table',
      heading: 'Trade details',
      columns: LABEL_AND_VALUE_COLUMNS,
      rows: [
        ['Investment', trade.name],
        ['ISIN', trade.isin ?? 'n/a'],
        ['Order', isPurchase ? 'Purchase' : 'Sale'],
        ['Quantity', formatQuantity(trade.quantity)],
        ['Trade date', formatDate(trade.tradeDate)],
        ['Settlement date', formatDate(trade.valueDate)],
        ['Settlement currency', trade.currency],
        ['Our reference', trade.reference],
      ],
      totalRow: ['Entry on your cash account', formatChange(trade.amount, trade.currency)],
    },
  ];
  return {
    category: 'advice',
    title: `Contract note: ${trade.name}`,
    subtitle: `Confirmation of your ${isPurchase ? 'purchase' : 'sale'} on ${formatDate(trade.tradeDate)}`,
    issueDate: trade.tradeDate,
    portfolio,
    pages: [detailsPage, TERMS_PAGE],
  };
}

/** Returns the notes of the latest trades, newest first. */
export function createContractNotes({ portfolios }: ClientRecords): DocumentContent[] {
  return portfolios
    .flatMap((portfolio) => portfolio.transactions.map((transaction) => ({ portfolio, transaction })))
    .filter(({ transaction }) => transaction.type === 'buy' || transaction.type === 'sell')
    .sort((first, second) => second.transaction.tradeDate.localeCompare(first.transaction.tradeDate))
    .slice(0, CONTRACT_NOTE_COUNT)
    .map(({ portfolio, transaction }) => createContractNote(portfolio, transaction));
}
