import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import { HEADLINE_FONT, TEXT_FONT, transliterateUnsupportedText } from './confirmationFonts.js';

const TITLE = 'Payment confirmation';
const COLORS = {
  navy: '#0B1B45',
  gold: '#D9B873',
  white: '#FFFFFF',
  text: '#111827',
  muted: '#5B6474',
  border: '#E5E7EB',
};

// Lengths are in points.
const MARGIN = 56;
const HEADER_HEIGHT = 132;
const LABEL_WIDTH = 150;
const ROW_PADDING = 12;

export interface ConfirmationText {
  headline: string;
  subtitle: string;
  rows: { label: string; value: string }[];
  footnote: string;
}

function drawHeader(document: PDFKit.PDFDocument): void {
  document.rect(0, 0, document.page.width, HEADER_HEIGHT).fill(COLORS.navy);
  document
    .save()
    .translate(MARGIN - 10, 34)
    .lineCap('round')
    .lineJoin('round');
  document.path('M10 56V30a22 22 0 0 1 44 0v26z').lineWidth(2).stroke(COLORS.gold);
  document.path('M19 28l6.5 18L32 31l6.5 15L45 28').lineWidth(3).stroke(COLORS.white);
  document.restore();
  const wordmarkX = MARGIN + 62;
  document.font(HEADLINE_FONT).fontSize(26).fillColor(COLORS.white).text('Wrenfield', wordmarkX, 40);
  document
    .font(TEXT_FONT)
    .fontSize(8)
    .fillColor(COLORS.gold)
    .text('PRIVATE BANKING', wordmarkX, 78, { characterSpacing: 2.4 });
}

function drawDivider(document: PDFKit.PDFDocument): void {
  const y = document.y + ROW_PADDING;
  document
    .moveTo(MARGIN, y)
    .lineTo(document.page.width - MARGIN, y)
    .lineWidth(0.75)
    .stroke(COLORS.border);
  document.y = y + ROW_PADDING;
}

function drawRow(document: PDFKit.PDFDocument, label: string, value: string): void {
  const { y } = document;
  document.fontSize(11).fillColor(COLORS.muted).text(label, MARGIN, y);
  document.fillColor(COLORS.text).text(transliterateUnsupportedText(value), MARGIN + LABEL_WIDTH, y);
  drawDivider(document);
}

export function renderConfirmation({
  headline,
  subtitle,
  rows,
  footnote,
}: ConfirmationText): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    lang: 'en-GB',
    info: { Title: TITLE, Author: 'Wrenfield' },
  });
  drawHeader(document);
  document
    .font(TEXT_FONT)
    .fontSize(12)
    .fillColor(COLORS.muted)
    .text(TITLE, MARGIN, HEADER_HEIGHT + MARGIN);
  document.font(HEADLINE_FONT).fontSize(34).fillColor(COLORS.text).text(headline);
  document.font(TEXT_FONT).fontSize(14).text(transliterateUnsupportedText(subtitle)).moveDown();
  drawDivider(document);
  for (const { label, value } of rows) drawRow(document, label, value);
  document.moveDown().fontSize(9).fillColor(COLORS.muted).text(footnote, MARGIN, document.y, { lineGap: 3 });
  document.end();
  return buffer(document);
}
