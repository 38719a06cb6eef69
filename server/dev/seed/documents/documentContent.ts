import type { CalendarDate } from '../../../src/calendar/calendarDates.js';
import type { Schemas } from '../../../src/http/apiTypes.js';
import type { PortfolioRecords, SnapshotRecord } from './clientRecords.js';

export type Figure = [label: string, value: string];

export interface Bar {
  label: string;
  fraction: number;
  value: string;
}

export interface Table {
  /** `width` is a fraction of the table's width. */
  columns: { title: string; width: number; align?: 'right' }[];
  rows: string[][];
  totalRow?: string[];
}

export type Section = { heading?: string } & (
  | { kind: 'text'; text: string }
  | { kind: 'figures'; figures: Figure[] }
  | { kind: 'lineChart'; snapshots: SnapshotRecord[]; currency: string }
  | { kind: 'bars'; bars: Bar[] }
  | ({ kind: 'table' } & Table)
);

export interface DocumentContent {
  category: Schemas['DocumentCategory'];
  title: string;
  subtitle: string;
  issueDate: CalendarDate;
  portfolio?: PortfolioRecords;
  taxYear?: string;
  /** Each entry starts a new page, and continues on further pages if it overflows. */
  pages: Section[][];
}

export const LABEL_AND_VALUE_COLUMNS: Table['columns'] = [
  { title: '', width: 0.5 },
  { title: '', width: 0.5, align: 'right' },
];

export const RISK_WARNING: Section = {
  kind: 'text',
  heading: 'Important information',
  text: 'The value of investments and the income from them can fall as well as rise, and you may get back less than you invested. Past performance is not a guide to future returns. Please check this document and tell your private banker within 30 days if anything looks wrong.',
};
