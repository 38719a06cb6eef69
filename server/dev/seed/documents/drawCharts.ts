import type { SnapshotRecord } from './clientRecords.js';
import type { Bar, Figure } from './documentContent.js';
import { formatDate, formatMoney } from './formatters.js';
import { COLORS, drawRule, drawText, PAGE, TEXT_STYLES, type Pdf } from './pdfStyle.js';

const PLOT = { width: 446, height: 132, gridLineCount: 4, dateLabelCount: 5 };
const BAR = { left: 140, width: 270, height: 7, rowHeight: 22 };
const BAR_COLORS = [COLORS.primary, '#0D9488', '#4F91F5', '#B7791F', '#7C5CD6', '#7B8798'];
const TILE = { height: 64, gap: 10, padding: 14 };

export function drawFigures(pdf: Pdf, figures: Figure[]): void {
  const top = pdf.y;
  const width = (PAGE.contentWidth + TILE.gap) / figures.length - TILE.gap;
  for (const [index, [label, value]] of figures.entries()) {
    const left = PAGE.margin + index * (width + TILE.gap);
    pdf.roundedRect(left, top, width, TILE.height, 8).fill(COLORS.tint);
    drawText(pdf, label, TEXT_STYLES.caption, { x: left + TILE.padding, y: top + TILE.padding });
    drawText(pdf, value, TEXT_STYLES.figure, { x: left + TILE.padding, y: top + TILE.height / 2 });
  }
  pdf.y = top + TILE.height;
}

export function drawBars(pdf: Pdf, bars: Bar[]): void {
  for (const [index, { label, fraction, value }] of bars.entries()) {
    const top = pdf.y;
    const box = { x: PAGE.margin, y: top + 7, width: PAGE.contentWidth };
    drawText(pdf, label, TEXT_STYLES.body, box);
    drawText(pdf, value, TEXT_STYLES.body, { ...box, align: 'right' });
    drawText(pdf, `${(fraction * 100).toFixed(1)}%`, TEXT_STYLES.strong, {
      x: BAR.left + BAR.width,
      y: box.y,
      width: 44,
      align: 'right',
    });
    pdf.roundedRect(BAR.left, box.y, BAR.width, BAR.height, BAR.height / 2).fill(COLORS.tint);
    const filledWidth = Math.max(BAR.width * fraction, BAR.height);
    pdf.roundedRect(BAR.left, box.y, filledWidth, BAR.height, BAR.height / 2).fill(BAR_COLORS[index]);
    pdf.y = top + BAR.rowHeight;
  }
}

export function drawLineChart(pdf: Pdf, snapshots: SnapshotRecord[], currency: string): void {
  const top = pdf.y + 10;
  const bottom = top + PLOT.height;
  const right = PAGE.margin + PLOT.width;
  const values = snapshots.map(({ value }) => Number(value));
  const minValue = Math.min(...values) * 0.98;
  const valueRange = Math.max(...values) * 1.01 - minValue;
  const getX = (index: number): number => PAGE.margin + (PLOT.width * index) / Math.max(values.length - 1, 1);
  const getY = (value: number): number => bottom - (PLOT.height * (value - minValue)) / valueRange;

  const line = `M${values.map((value, index) => `${getX(index).toFixed(1)},${getY(value).toFixed(1)}`).join('L')}`;
  const fill = pdf.linearGradient(0, top, 0, bottom).stop(0, '#CFDDFB').stop(1, COLORS.white);
  pdf.path(`${line}V${bottom}H${PAGE.margin}Z`).fill(fill);

  for (let index = 0; index < PLOT.gridLineCount; index += 1) {
    const value = minValue + (valueRange * index) / (PLOT.gridLineCount - 1);
    const label = formatMoney(value, currency, {
      notation: 'compact',
      minimumSignificantDigits: 3,
      maximumSignificantDigits: 3,
    });
    drawRule(pdf, getY(value), COLORS.border, PLOT.width);
    drawText(pdf, label.toLowerCase(), TEXT_STYLES.caption, { x: right, y: getY(value) - 4, align: 'right' });
  }
  pdf.path(line).lineWidth(1.5).lineJoin('round').stroke(COLORS.primary);

  const labelWidth = PLOT.width / PLOT.dateLabelCount;
  for (let index = 0; index < PLOT.dateLabelCount; index += 1) {
    const snapshot = snapshots[Math.floor((snapshots.length * (index + 0.5)) / PLOT.dateLabelCount)];
    const box = {
      x: PAGE.margin + index * labelWidth,
      y: bottom + 8,
      width: labelWidth,
      align: 'center',
    } as const;
    if (snapshot) drawText(pdf, formatDate(snapshot.date, 'MMM yyyy'), TEXT_STYLES.caption, box);
  }
}
