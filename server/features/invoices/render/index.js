import { createRequire } from 'node:module';
import { toEn16931 } from './en16931.js';
import { drawPdf } from './pdf.js';
import { titleOf } from './words.js';

// The package's ES module build calls `require`, and so runs only through a bundler.
const require = createRequire(import.meta.url);
const { InvoiceService } = require('@e-invoice-eu/core');

const service = new InvoiceService(console);

const LANGUAGE = 'fr-FR';

// The library's XML writer decodes entities, then leaves alone what still looks like one, such as the `&B;` of a
// name. Only an ampersand that was escaped twice always comes out as `&amp;`.
const escapeAmpersands = (node) => {
  for (const [key, value] of Object.entries(node)) {
    if (typeof value === 'string') node[key] = value.replaceAll('&', '&amp;amp;');
    else if (value) escapeAmpersands(value);
  }
};

const FORMAT_OPTIONS = {
  ubl: async () => ({ format: 'UBL' }),
  'factur-x': async (document) => {
    const title = titleOf(document);
    return {
      format: 'Factur-X-EN16931',
      pdf: {
        buffer: await drawPdf(document),
        filename: `${document.number}.pdf`,
        mimetype: 'application/pdf',
      },
      // The default would put the seller's name into the PDF's own XML, through the same writer.
      customMetadata: { title, subject: title, creator: document.seller.vatNumber },
    };
  },
};

/** A stored document as a file, in base64. Runs in a process of its own. */
export default async ({ document, format }) => {
  const file = await service.generate(toEn16931(document, format), {
    ...(await FORMAT_OPTIONS[format](document)),
    lang: LANGUAGE,
    postProcessor: escapeAmpersands,
  });
  return Buffer.from(file).toString('base64');
};
