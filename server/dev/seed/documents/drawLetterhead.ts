import type { ClientRecords } from './clientRecords.js';
import type { DocumentContent, Figure } from './documentContent.js';
import { formatDate } from './formatters.js';
import { COLORS, drawRule, drawText, PAGE, TEXT_STYLES, type Pdf } from './pdfStyle.js';

const BAND_HEIGHT = 188;
const MAX_TITLE_WIDTH = 470;

function drawLogo(pdf: Pdf, top: number, size: number, letterColor: string): void {
  // The mark is drawn on a 64-unit grid, and its left edge is at 10.
  pdf
    .save()
    .translate(PAGE.margin, top)
    .scale(size / 64)
    .translate(-10, 0)
    .lineCap('round')
    .lineJoin('round');
  pdf.path('M10 56V30a22 22 0 0 1 44 0v26z').lineWidth(2).stroke(COLORS.gold);
  pdf.path('M19 28l6.5 18L32 31l6.5 15L45 28').lineWidth(3).stroke(letterColor);
  pdf.restore();
}

export function drawLetterhead(pdf: Pdf, content: DocumentContent, client: ClientRecords): void {
  const { title, body, strong, caption } = TEXT_STYLES;
  const gradient = pdf
    .linearGradient(0, 0, PAGE.width, BAND_HEIGHT)
    .stop(0, COLORS.navy)
    .stop(1, COLORS.primary);
  pdf.rect(0, 0, PAGE.width, BAND_HEIGHT).fill(gradient);
  drawLogo(pdf, 32, 46, COLORS.white);
  drawText(pdf, 'Wrenfield', { ...title, size: 21 }, { x: 92, y: 41 });
  drawText(
    pdf,
    'PRIVATE BANKING',
    { ...caption, size: 7, color: COLORS.gold },
    { x: 92, y: 65, characterSpacing: 1.8 },
  );
  const titleWidthPerPoint = pdf.font(title.font, 1).widthOfString(content.title);
  const titleSize = Math.min(title.size, Math.floor(MAX_TITLE_WIDTH / titleWidthPerPoint));
  drawText(pdf, content.title, { ...title, size: titleSize }, { x: PAGE.margin, y: 114 });
  drawText(
    pdf,
    content.subtitle,
    { ...body, size: 12, color: COLORS.onNavyMuted },
    { x: PAGE.margin, y: 150 },
  );

  const details: Figure[] = [
    ['Prepared for', client.fullName],
    ['Client number', client.clientNumber],
    ['Portfolio', content.portfolio?.name ?? 'All portfolios'],
    ['Issued', formatDate(content.issueDate)],
  ];
  for (const [index, [label, value]] of details.entries()) {
    const x = PAGE.margin + (index * PAGE.contentWidth) / details.length;
    drawText(pdf, label, caption, { x, y: BAND_HEIGHT + 22 });
    drawText(pdf, value, strong, { x, y: BAND_HEIGHT + 37 });
  }
  drawRule(pdf, BAND_HEIGHT + 66);
  pdf.y = BAND_HEIGHT + 90;
}

export function drawRunningHeader(pdf: Pdf, title: string): void {
  drawLogo(pdf, 28, 26, COLORS.navy);
  drawText(pdf, 'Wrenfield', { ...TEXT_STYLES.heading, size: 13 }, { x: 74, y: 37 });
  drawText(pdf, title, TEXT_STYLES.caption, { x: PAGE.margin, y: 39, align: 'right' });
  drawRule(pdf, 64);
}

export function drawFooter(pdf: Pdf, pageIndex: number, pageCount: number): void {
  // An explicit height lets text sit below the bottom margin without starting a page.
  const box = { x: PAGE.margin, y: PAGE.contentBottom + 24, width: PAGE.contentWidth, height: 20 };
  drawRule(pdf, PAGE.contentBottom + 14);
  drawText(pdf, 'Sample document with invented figures', TEXT_STYLES.caption, box);
  drawText(pdf, `Page ${pageIndex + 1} of ${pageCount}`, TEXT_STYLES.caption, { ...box, align: 'right' });
}
