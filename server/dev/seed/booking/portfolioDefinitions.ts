import { TEST_LOGINS } from '../testLogins.js';
import {
  defineBond,
  defineDeposit,
  defineHolding,
  type HoldingDefinition,
  type SeedCurrency,
} from './holdingDefinitions.js';

export interface PortfolioDefinition {
  portfolioId: string;
  clientNumber: string;
  name: string;
  baseCurrency: SeedCurrency;
  mandate: 'advisory' | 'discretionary' | 'execution';
  historyMonthCount: number;
  annualFeePercent: number;
  /** The simulation keeps each account near its target balance. */
  cashAccounts: {
    currency: SeedCurrency;
    accountNumber: string;
    targetBalance: number;
    reservedAmount?: number;
  }[];
  holdings: HoldingDefinition[];
}

const GLOBAL_GROWTH: PortfolioDefinition = {
  portfolioId: 'P-004217-1',
  clientNumber: TEST_LOGINS.established.clientNumber,
  name: 'Global Growth',
  baseCurrency: 'GBP',
  mandate: 'discretionary',
  historyMonthCount: 60,
  annualFeePercent: 0.75,
  cashAccounts: [
    { currency: 'GBP', accountNumber: '20584417', targetBalance: 140_000, reservedAmount: 2500 },
    { currency: 'EUR', accountNumber: '20584425', targetBalance: 45_000 },
    { currency: 'USD', accountNumber: '20584433', targetBalance: 30_000 },
  ],
  holdings: [
    defineHolding('equity', 'Microsoft', 'USD', 520, 512.4, 0.7),
    defineHolding('equity', 'AstraZeneca', 'GBP', 1300, 13842, 2),
    defineHolding('equity', 'ASML Holding', 'EUR', 190, 948.1, 0.9),
    defineHolding('equity', 'Nestlé', 'CHF', 1250, 81.04, 3.4),
    defineHolding('equity', 'RELX', 'GBP', 2800, 3716, 1.7),
    defineHolding('equity', 'Shell', 'GBP', 3400, 2754.5, 4),
    defineHolding('equity', 'LVMH', 'EUR', 150, 642.3, 2),
    defineHolding('equity', 'Roche Holding', 'CHF', 300, 288.6, 3.3),
    defineHolding('equity', 'Schneider Electric', 'EUR', 360, 243.85, 1.6),
    defineHolding('equity', 'London Stock Exchange Group', 'GBP', 700, 10_465, 1.2),
    defineHolding('equity', 'SAP', 'EUR', 320, 236.7, 1),
    defineHolding('equity', 'Compass Group', 'GBP', 2300, 2588, 1.8),
    defineHolding('equity', 'Sony Group', 'JPY', 2600, 3874, 0.6),
    defineHolding('equity', 'Toyota Motor', 'JPY', 2400, 2912, 2.8),
    defineHolding('equity', 'Diageo', 'GBP', 1700, 1984, 3.9),
    defineBond('UK Treasury 4⅛%', 'GBP', 150_000, 100.02, 4.125, 21),
    defineBond('US Treasury 3⅞%', 'USD', 150_000, 99.41, 3.875, 1057),
    defineBond('UK Treasury 4%', 'GBP', 120_000, 98.64, 4, 1748),
    defineBond('European Investment Bank 2¾%', 'EUR', 80_000, 100.37, 2.75, 1299),
    defineHolding('fund', 'Aldermoor Emerging Markets Fund', 'GBP', 42_000, 2.846, 1.4),
    defineHolding('fund', 'Kestrel Global Technology Fund', 'GBP', 5200, 21.37),
    defineHolding('fund', 'Harrowgate Asia Pacific Fund', 'USD', 2400, 38.92, 1.9),
    defineHolding('alternative', 'Physical Gold ETC', 'USD', 460, 291.55),
    { ...defineHolding('alternative', 'Thornbury Private Equity IV', 'GBP', 900, 142.6), priceAgeDays: 24 },
    defineHolding('other', 'UK 100 Autocall Note', 'GBP', 400, 108.15),
    defineDeposit(50_000, 4.35, 66),
  ],
};

const STERLING_INCOME: PortfolioDefinition = {
  portfolioId: 'P-004217-2',
  clientNumber: TEST_LOGINS.established.clientNumber,
  name: 'Sterling Income',
  baseCurrency: 'GBP',
  mandate: 'advisory',
  historyMonthCount: 60,
  annualFeePercent: 0.5,
  cashAccounts: [{ currency: 'GBP', accountNumber: '20589062', targetBalance: 55_000 }],
  holdings: [
    defineBond('UK Treasury 4¼%', 'GBP', 180_000, 99.18, 4.25, 1977),
    defineBond('UK Treasury 4½%', 'GBP', 150_000, 100.86, 4.5, 516),
    defineBond('UK Treasury 4⅜%', 'GBP', 120_000, 100.44, 4.375, 1154),
    defineBond('National Grid 5⅝%', 'GBP', 90_000, 102.35, 5.625, 703),
    defineBond('Nationwide 3¼%', 'GBP', 60_000, 99.93, 3.25, 12),
    defineBond('Tesco 5½%', 'GBP', 70_000, 101.72, 5.5, 2197),
    defineBond('Wellcome Trust 4⅝%', 'GBP', 80_000, 97.25, 4.625, 3486),
    defineBond('Severn Trent 6¼%', 'GBP', 60_000, 103.9, 6.25, 881),
    defineHolding('equity', 'Unilever', 'GBP', 1200, 4687, 3.2),
    defineHolding('equity', 'HSBC Holdings', 'GBP', 6200, 964.2, 5.1),
    defineHolding('equity', 'Legal & General', 'GBP', 16_000, 247.6, 8.2),
    defineHolding('equity', 'GSK', 'GBP', 2700, 1562, 3.9),
    defineHolding('equity', 'Rio Tinto', 'GBP', 700, 5134, 5.6),
    defineHolding('fund', 'Aldermoor Sterling Corporate Bond Fund', 'GBP', 85_000, 1.124, 4.6),
    defineHolding('fund', 'Harrowgate UK Equity Income Fund', 'GBP', 21_000, 3.918, 4.2),
    defineHolding('alternative', 'Fenwick Infrastructure Trust', 'GBP', 46_000, 1.287, 6),
    defineHolding('alternative', 'Marlowe Commercial Property Trust', 'GBP', 52_000, 0.842, 5.5),
    defineDeposit(40_000, 4.1, 158),
  ],
};

const US_OPPORTUNITIES: PortfolioDefinition = {
  portfolioId: 'P-004217-3',
  clientNumber: TEST_LOGINS.established.clientNumber,
  name: 'US Opportunities',
  baseCurrency: 'USD',
  mandate: 'execution',
  historyMonthCount: 60,
  annualFeePercent: 0.2,
  cashAccounts: [{ currency: 'USD', accountNumber: '20597730', targetBalance: 35_000 }],
  holdings: [
    defineHolding('equity', 'Apple', 'USD', 340, 261.74, 0.4),
    defineHolding('equity', 'NVIDIA', 'USD', 480, 186.52),
    defineHolding('equity', 'Alphabet', 'USD', 280, 254.18, 0.3),
    defineHolding('equity', 'Amazon', 'USD', 290, 231.06),
    defineHolding('equity', 'Berkshire Hathaway', 'USD', 120, 497.33),
    defineHolding('equity', 'JPMorgan Chase', 'USD', 170, 304.89, 1.9),
    defineHolding('equity', 'Visa', 'USD', 140, 348.27, 0.7),
    defineHolding('equity', 'Eli Lilly', 'USD', 50, 842.6, 0.7),
    defineHolding('equity', 'Costco Wholesale', 'USD', 40, 936.45, 0.5),
    defineHolding('equity', 'Johnson & Johnson', 'USD', 170, 184.12, 2.8),
    defineHolding('equity', 'Caterpillar', 'USD', 60, 472.9, 1.3),
    defineHolding('equity', 'Walt Disney', 'USD', 190, 112.48, 0.9),
    defineHolding('fund', 'Kestrel US Smaller Companies Fund', 'USD', 1100, 47.63),
    defineHolding('fund', 'Kestrel Healthcare Innovation Fund', 'USD', 1300, 26.14),
    defineHolding('alternative', 'Calloway Absolute Return Fund', 'USD', 300, 128.71),
    defineBond('US Treasury 4¼%', 'USD', 40_000, 100.58, 4.25, 417),
  ],
};

const BALANCED: PortfolioDefinition = {
  portfolioId: 'P-004388-1',
  clientNumber: TEST_LOGINS.firstSignIn.clientNumber,
  name: 'Balanced',
  baseCurrency: 'GBP',
  mandate: 'discretionary',
  historyMonthCount: 2,
  annualFeePercent: 0.75,
  cashAccounts: [{ currency: 'GBP', accountNumber: '20611854', targetBalance: 60_000 }],
  holdings: [
    defineHolding('fund', 'Aldermoor World Equity Fund', 'GBP', 64_000, 6.412),
    defineBond('UK Treasury 3¾%', 'GBP', 250_000, 99.62, 3.75, 424),
  ],
};

const FAMILY_TRUST: PortfolioDefinition = {
  portfolioId: 'P-003951-1',
  clientNumber: TEST_LOGINS.locked.clientNumber,
  name: 'Family Trust',
  baseCurrency: 'GBP',
  mandate: 'advisory',
  historyMonthCount: 26,
  annualFeePercent: 0.5,
  cashAccounts: [{ currency: 'GBP', accountNumber: '20473306', targetBalance: 80_000 }],
  holdings: [
    defineHolding('fund', 'Harrowgate European Growth Fund', 'EUR', 18_000, 34.27, 1.1),
    defineHolding('equity', 'Experian', 'GBP', 6000, 3642, 1.3),
    defineBond('UK Treasury 4¾%', 'GBP', 300_000, 102.11, 4.75, 1429),
  ],
};

const CASH_RESERVE: PortfolioDefinition = {
  portfolioId: 'P-004102-1',
  clientNumber: TEST_LOGINS.cashOnly.clientNumber,
  name: 'Cash Reserve',
  baseCurrency: 'GBP',
  mandate: 'execution',
  historyMonthCount: 14,
  annualFeePercent: 0.05,
  cashAccounts: [{ currency: 'GBP', accountNumber: '20552981', targetBalance: 350_000 }],
  holdings: [],
};

/** Invented portfolios. The prices, ISINs and fund names are not market data. */
export const PORTFOLIO_DEFINITIONS = [
  GLOBAL_GROWTH,
  STERLING_INCOME,
  US_OPPORTUNITIES,
  BALANCED,
  FAMILY_TRUST,
  CASH_RESERVE,
];
