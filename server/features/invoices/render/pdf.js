import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PdfDocument from 'pdfkit';
import { formatMoney, formatPercent, formatPrice, formatQty } from '../../../../rules/index.js';
import { day, kindOf, notesOf, REASONS, termsOf, titleOf } from './words.js';

// PDF/A embeds its fonts, which rules out the standard fourteen.
const require = createRequire(import.meta.url);
const REGULAR = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');

const [INK, MUTED, RULE] = ['#1c1917', '#57534e', '#d6d3d1'];
const MARGIN = 48;
const WIDTH = 499;
const GAP = 8;
const ROW_PADDING = 4;

const LINE_COLUMNS = [191, 64, 72, 58, 42, 72];
const LINE_HEADINGS = ['Désignation', 'Quantité', 'Prix unit. HT', 'Remise HT', 'TVA', 'Montant HT'];
const TAX_COLUMNS = [355, 72, 72];
const TOTAL_COLUMNS = [399, 100];
const HALVES = [260, 239];

/** One row of cells, each of which wraps. They are set to the right unless `align` says otherwise. */
const drawRow = (pdf, widths, cells, { bold, size = 9, color = INK, rule, align = [], onNewPage } = {}) => {
  const style = () =>
    pdf
      .font(bold ? BOLD : REGULAR)
      .fontSize(size)
      .fillColor(color);
  const box = (column) => ({
    width: widths[column] - (column < widths.length - 1 ? GAP : 0),
    align: align[column] ?? 'right',
  });
  style();
  const height =
    Math.max(...cells.map((cell, column) => pdf.heightOfString(cell, box(column)))) + 2 * ROW_PADDING;
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
    onNewPage?.();
    style();
  }
  const top = pdf.y;
  let left = MARGIN;
  cells.forEach((cell, column) => {
    pdf.text(cell, left, top + ROW_PADDING, box(column));
    left += widths[column];
  });
  pdf.y = top + height;
  if (rule)
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + WIDTH, pdf.y)
      .lineWidth(0.5)
      .stroke(rule);
};

const LEFT = { align: ['left', 'left'] };
const FIRST_LEFT = { align: ['left'] };

const partyText = ({ street, postcode, city, siren, vatNumber }) =>
  [street, `${postcode} ${city}`, `SIREN ${siren}`, vatNumber && `N° TVA ${vatNumber}`]
    .filter(Boolean)
    .join('\n');

const drawHead = (pdf, document) => {
  const { seller, buyer, invoice } = document;
  drawRow(pdf, HALVES, [kindOf(document), document.number], { bold: true, size: 20, ...FIRST_LEFT });
  const origin = invoice
    ? `Sur la facture ${invoice.number} du ${day(invoice.issueDate)}`
    : `Livraison de biens du ${day(document.deliveryDate)}`;
  drawRow(pdf, HALVES, [origin, `Date d’émission : ${day(document.issueDate)}`], {
    rule: INK,
    ...FIRST_LEFT,
  });
  pdf.y += 2 * GAP;
  drawRow(pdf, HALVES, ['VENDEUR', 'CLIENT'], { size: 8, color: MUTED, ...LEFT });
  pdf.y -= GAP;
  drawRow(pdf, HALVES, [seller.name, buyer.name], { bold: true, size: 11, ...LEFT });
  pdf.y -= GAP;
  drawRow(pdf, HALVES, [partyText(seller), partyText(buyer)], LEFT);
  pdf.y += 2 * GAP;
};

const drawFigures = (pdf, document) => {
  const { currency } = document;
  const money = (amount) => formatMoney(amount, currency, 'fr');
  const percent = (rate) => formatPercent(rate, 'fr');
  const drawHeadings = () =>
    drawRow(pdf, LINE_COLUMNS, LINE_HEADINGS, { bold: true, size: 8, rule: INK, ...FIRST_LEFT });
  const drawLine = (cells) =>
    drawRow(pdf, LINE_COLUMNS, cells, { rule: RULE, onNewPage: drawHeadings, ...FIRST_LEFT });

  drawHeadings();
  for (const { name, qty, unit, price, discount, rate, net } of document.lines) {
    const discountText = Number(discount) === 0 ? '' : money(discount);
    drawLine([
      name,
      formatQty(qty, 'fr', unit),
      formatPrice(price, currency, 'fr'),
      discountText,
      percent(rate),
      money(net),
    ]);
  }
  for (const { reason, rate, amount } of document.adjustments)
    drawLine([REASONS[reason], '', '', '', percent(rate), money(amount)]);

  pdf.y += 2 * GAP;
  drawRow(pdf, TAX_COLUMNS, ['Taux', 'Base HT', 'TVA'], { bold: true, size: 8 });
  for (const { rate, net, tax } of document.taxes)
    drawRow(pdf, TAX_COLUMNS, [percent(rate), money(net), money(tax)]);
  pdf.y += GAP;
  drawRow(pdf, TOTAL_COLUMNS, ['Total HT', money(document.net)]);
  drawRow(pdf, TOTAL_COLUMNS, ['Total TVA', money(document.tax)]);
  const totalLabel = document.kind === 'invoice' ? 'Total TTC' : 'Total TTC à votre crédit';
  drawRow(pdf, TOTAL_COLUMNS, [totalLabel, money(document.total)], { bold: true, size: 12 });
};

const drawPageNumbers = (pdf, title) => {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page += 1) {
    pdf.switchToPage(page);
    const top = pdf.page.maxY() + GAP;
    // Text in the margin would otherwise start a new page.
    pdf.page.margins.bottom = 0;
    pdf.font(REGULAR).fontSize(8).fillColor(MUTED);
    pdf.text(`${title} · page ${page + 1} sur ${count}`, MARGIN, top, { width: WIDTH, align: 'center' });
  }
};

/** The pages that a person reads. */
export const drawPdf = (document) => {
  const pdf = new PdfDocument({ size: 'A4', margin: MARGIN, font: REGULAR, bufferPages: true });
  drawHead(pdf, document);
  drawFigures(pdf, document);
  pdf.y += 2 * GAP;
  drawRow(pdf, [WIDTH], [termsOf(document)], { bold: true, ...LEFT });
  const notes = notesOf(document).map(([, text]) => text);
  drawRow(pdf, [WIDTH], [notes.join('\n')], { size: 8, color: MUTED, ...LEFT });
  drawPageNumbers(pdf, titleOf(document));
  pdf.end();
  return buffer(pdf);
};
