export type Pdf = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = {
  width: 595,
  height: 842,
  margin: 48,
  contentWidth: 499,
  contentTop: 88,
  contentBottom: 780,
};

export const COLORS = {
  navy: '#0B1B45',
  primary: '#1E40AF',
  tint: '#EBF1FF',
  gold: '#D9B873',
  white: '#FFFFFF',
  onNavyMuted: '#CFD8F0',
  text: '#111827',
  textMuted: '#5B6474',
  border: '#E5E7EB',
};

export const TEXT_STYLES = {
  title: { font: 'Times-Bold', size: 28, color: COLORS.white },
  heading: { font: 'Times-Bold', size: 16, color: COLORS.navy },
  figure: { font: 'Times-Bold', size: 20, color: COLORS.navy },
  body: { font: 'Helvetica', size: 10.5, color: COLORS.text },
  strong: { font: 'Helvetica-Bold', size: 10.5, color: COLORS.text },
  caption: { font: 'Helvetica', size: 9, color: COLORS.textMuted },
};

export type TextStyle = (typeof TEXT_STYLES)['body'];

interface TextBox extends PDFKit.Mixins.TextOptions {
  x: number;
  y: number;
}

/** The standard PDF fonts have halves and quarters, but not the eighths in the names of some bonds. */
function spellEighths(text: string): string {
  return text.replaceAll(/[⅛⅜⅝⅞]/g, (fraction) => ` ${fraction.normalize('NFKD').replace('⁄', '/')}`);
}

export function drawText(pdf: Pdf, text: string, style: TextStyle, { x, y, ...options }: TextBox): void {
  pdf.font(style.font, style.size).fillColor(style.color).text(spellEighths(text), x, y, options);
}

export function drawRule(pdf: Pdf, y: number, color = COLORS.border, width = PAGE.contentWidth): void {
  pdf
    .moveTo(PAGE.margin, y)
    .lineTo(PAGE.margin + width, y)
    .lineWidth(0.75)
    .stroke(color);
}
