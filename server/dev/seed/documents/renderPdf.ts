import { buffer as readBuffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { ClientRecords } from './clientRecords.js';
import type { DocumentContent, Section } from './documentContent.js';
import { drawBars, drawFigures, drawLineChart } from './drawCharts.js';
import { drawFooter, drawLetterhead, drawRunningHeader } from './drawLetterhead.js';
import { drawTable } from './drawTable.js';
import { drawText, PAGE, TEXT_STYLES, type Pdf } from './pdfStyle.js';

const SECTION_GAP = 28;
/** A section starts on a new page when less than this remains. */
const MIN_SECTION_HEIGHT = 90;

function drawSectionBody(pdf: Pdf, section: Section): void {
  switch (section.kind) {
    case 'text':
      return drawText(pdf, section.text, TEXT_STYLES.body, { x: PAGE.margin, y: pdf.y + 4, lineGap: 4 });
    case 'figures':
      return drawFigures(pdf, section.figures);
    case 'lineChart':
      return drawLineChart(pdf, section.snapshots, section.currency);
    case 'bars':
      return drawBars(pdf, section.bars);
    case 'table':
      return drawTable(pdf, section);
  }
}

function drawSection(pdf: Pdf, section: Section): void {
  if (pdf.y + MIN_SECTION_HEIGHT > PAGE.contentBottom) pdf.addPage();
  if (section.heading) drawText(pdf, section.heading, TEXT_STYLES.heading, { x: PAGE.margin, y: pdf.y });
  drawSectionBody(pdf, section);
  pdf.y += SECTION_GAP;
}

/** The same content gives the same bytes, so seeding twice publishes nothing new. */
export function renderPdf(content: DocumentContent, client: ClientRecords): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: {
      top: PAGE.contentTop,
      bottom: PAGE.height - PAGE.contentBottom,
      left: PAGE.margin,
      right: PAGE.margin,
    },
    bufferPages: true,
    lang: 'en-GB',
    info: { Title: content.title, Author: 'Wrenfield', CreationDate: new Date(content.issueDate) },
  });

  drawLetterhead(pdf, content, client);
  for (const [index, sections] of content.pages.entries()) {
    if (index > 0) pdf.addPage();
    for (const section of sections) drawSection(pdf, section);
  }

  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    if (pageIndex > 0) drawRunningHeader(pdf, content.title);
    drawFooter(pdf, pageIndex, pageCount);
  }
  pdf.end();
  return readBuffer(pdf);
}
