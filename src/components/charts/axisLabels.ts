import { differenceInDays } from 'date-fns/differenceInDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import { TEXT_VARIANTS } from '../../constants/typography';
import { formatDate, parseCalendarDate, toCalendarDate } from '../../utils/dates';
import type { DateScale } from './lineGeometry';

/** Axis labels share a fixed plot, so they grow less than other text. The readout grows in full. */
export const AXIS_MAX_FONT_SCALE = 1.3;

// An upper bound of the mean glyph width of a month name, a year or a compact amount.
const GLYPH_WIDTH_EM = 0.68;

const YEAR_UNIT = { listDates: eachYearOfInterval, style: 'year' } as const;
const SHORTER_UNITS = [
  { maxDayCount: 62, listDates: eachDayOfInterval, style: 'dayMonth' },
  { maxDayCount: 400, listDates: eachMonthOfInterval, style: 'month' },
  { maxDayCount: 900, listDates: eachMonthOfInterval, style: 'shortMonthYear' },
] as const;

export interface AxisLabel {
  text: string;
  /** The label's center, along its axis. */
  position: number;
}

export function estimateMaxLabelWidth(labels: readonly AxisLabel[], fontScale: number): number {
  const fontSize = TEXT_VARIANTS.caption.fontSize * Math.min(fontScale, AXIS_MAX_FONT_SCALE);
  const maxLength = Math.max(0, ...labels.map(({ text }) => text.length));
  return Math.ceil(maxLength * GLYPH_WIDTH_EM * fontSize);
}

/** Labels the start of every day, month or year that the sorted `dates` span, whichever suits that span. */
export function listDateLabels(dates: readonly string[], dateScale: DateScale): AxisLabel[] {
  const [startDate] = dates;
  const endDate = dates.at(-1);
  if (!startDate || !endDate) return [];

  const interval = { start: parseCalendarDate(startDate), end: parseCalendarDate(endDate) };
  const dayCount = differenceInDays(interval.end, interval.start);
  const { listDates, style } = SHORTER_UNITS.find(({ maxDayCount }) => dayCount <= maxDayCount) ?? YEAR_UNIT;
  return listDates(interval)
    .map(toCalendarDate)
    .filter((date) => date >= startDate)
    .map((date) => ({ text: formatDate(date, style), position: dateScale(date) }));
}

/** Of the labels that fit inside the axis, keeps every nth, so that neighbors are at least `gap` apart. */
export function selectSpacedLabels(
  labels: readonly AxisLabel[],
  { axisWidth, labelWidth, gap }: { axisWidth: number; labelWidth: number; gap: number },
): AxisLabel[] {
  const fittingLabels = labels.filter(
    ({ position }) => position >= labelWidth / 2 && position <= axisWidth - labelWidth / 2,
  );
  const distances = fittingLabels.map(
    ({ position }, index) => (fittingLabels[index + 1]?.position ?? Infinity) - position,
  );
  const stride = Math.max(Math.ceil((labelWidth + gap) / Math.min(...distances)), 1);
  return fittingLabels.filter((_, index) => index % stride === 0);
}
