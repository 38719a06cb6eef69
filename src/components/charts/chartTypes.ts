import type { ColorName } from '../../constants/colors';

/** One part of a total, such as an asset class or a currency. */
export interface Share {
  label: string;
  color: ColorName;
  value: string | null;
  percent: string | null;
}

/** The return of one month or year. */
export interface PeriodReturn {
  label: string;
  /** The text under the bar, or null for a bar without one. */
  axisText: string | null;
  returnPercent: string | null;
}

export interface ShareChartProps {
  /** Names the chart in its spoken summary. */
  title: string;
  shares: readonly Share[];
  currency: string;
}
