import type { Table } from './documentContent.js';
import { COLORS, drawRule, drawText, PAGE, TEXT_STYLES, type Pdf, type TextStyle } from './pdfStyle.js';

const ROW_HEIGHT = 22;

function drawRow(pdf: Pdf, { columns }: Table, cells: string[], style: TextStyle, ruleColor: string): void {
  const top = pdf.y;
  let x = PAGE.margin;
  for (const [index, column] of columns.entries()) {
    const width = column.width * PAGE.contentWidth;
    drawText(pdf, cells[index] ?? '', style, { x, y: top + 7, width, align: column.align });
    x += width;
  }
  drawRule(pdf, top + ROW_HEIGHT, ruleColor);
  pdf.y = top + ROW_HEIGHT;
}

function drawColumnTitles(pdf: Pdf, table: Table): void {
  const titles = table.columns.map(({ title }) => title);
  if (titles.some(Boolean)) drawRow(pdf, table, titles, TEXT_STYLES.caption, COLORS.navy);
}

export function drawTable(pdf: Pdf, table: Table): void {
  drawColumnTitles(pdf, table);
  for (const cells of table.rows.length > 0 ? table.rows : [['None']]) {
    // The second row of space keeps the total with the last entry.
    if (pdf.y + 2 * ROW_HEIGHT > PAGE.contentBottom) drawColumnTitles(pdf.addPage(), table);
    drawRow(pdf, table, cells, TEXT_STYLES.body, COLORS.border);
  }
  if (table.totalRow) drawRow(pdf, table, table.totalRow, TEXT_STYLES.strong, COLORS.navy);
}
