const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
export const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => ENTITIES[character]);

// Tables and inline styles, since that is all that mail readers agree on.
const styleOf = ({ bold, large, center, detail }) =>
  [
    'padding:1px 0;vertical-align:top;overflow-wrap:anywhere',
    bold && 'font-weight:bold',
    large && 'font-size:18px',
    center && 'text-align:center',
    detail && 'font-size:12px',
  ]
    .filter(Boolean)
    .join(';');

const line = (cells, style, layout = 'auto') => {
  const placeOf = (index) =>
    index > 0
      ? ';text-align:right;white-space:nowrap;padding-left:8px'
      : style.detail
        ? ';padding-left:10px'
        : '';
  const html = cells.map(
    (cell, index) => `<td style="${styleOf(style)}${placeOf(index)}">${escapeHtml(cell)}</td>`,
  );
  return `<table role="presentation" style="width:100%;border-collapse:collapse;font-size:13px;table-layout:${layout}"><tr>${html.join('')}</tr></table>`;
};

const HTML = {
  text: (block) => line([block.text], block),
  row: (block) => line([block.label, block.value], block),
  columns: (block) => line(block.cells, block, 'fixed'),
  rule: () => '<hr style="border:0;border-top:1px dashed #000">',
  qr: (block, qrHtml) => `<div style="margin:10px auto;width:140px">${qrHtml.get(block.value)}</div>`,
};

export const qrValuesOf = (document) =>
  document.blocks.filter(({ type }) => type === 'qr').map(({ value }) => value);

/** A page for a print dialog or an email. `qrHtml` maps each of `qrValuesOf(document)` to its picture's markup. */
export const documentHtml = (document, qrHtml) =>
  [
    `<!doctype html><html lang="${escapeHtml(document.language)}"><head><meta charset="utf-8">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${escapeHtml(document.title)}</title></head>`,
    '<body style="margin:0 auto;padding:8px;max-width:320px;font-family:sans-serif;color:#000;background:#fff">',
    ...document.blocks.map((block) => HTML[block.type](block, qrHtml)),
    '</body></html>',
  ].join('\n');

const TEXT_WIDTH = 42;

const TEXT = {
  text: ({ text }) => text,
  row: ({ label, value }) => `${label} ${value.padStart(TEXT_WIDTH - label.length - 1)}`,
  columns: ({ cells: [first, ...others] }) =>
    [first.padEnd(9), ...others.map((cell) => cell.padStart(10))].join(' '),
  rule: () => '-'.repeat(TEXT_WIDTH),
  qr: ({ value }) => value,
};

/** The plain-text part of an email. */
export const documentText = (document) => document.blocks.map((block) => TEXT[block.type](block)).join('\n');
