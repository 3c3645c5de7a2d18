import { Tinypool } from 'tinypool';
import { insertRows } from '../../core/db/bulk.js';
import { getDocument } from './documents.js';

export const FORMATS = Object.freeze({
  'factur-x': { extension: 'pdf', mimeType: 'application/pdf' },
  ubl: { extension: 'xml', mimeType: 'application/xml' },
});

const IDLE_MS = 30_000;

const pools = new WeakMap();

// The libraries are large and never yield. A process of their own keeps requests flowing, and ends when idle.
const openPool = ({ log }) =>
  new Tinypool({
    filename: new URL('./render/index.js', import.meta.url).href,
    runtime: 'child_process',
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  }).on('error', (err) => log.warn({ err }, 'The process that renders invoices ended while idle'));

const render = async (services, document, format) => {
  if (!pools.has(services)) pools.set(services, openPool(services));
  return pools.get(services).run({ document, format });
};

export const stopRendering = (services) => pools.get(services)?.destroy();

/** A document as `{ name, mimeType, base64 }`. Everyone gets the bytes that were made first. */
export const readFile = async (services, storeId, { number, format }) => {
  const { db } = services;
  const document = await getDocument(db, storeId, number);
  const kept = db
    .selectFrom('invoice_files')
    .select('base64')
    .where('number', '=', number)
    .where('format', '=', format);
  let file = await kept.executeTakeFirst();
  if (!file) {
    const base64 = await render(services, document, format);
    await insertRows(db, 'invoice_files', [{ number, format, base64 }], { skipDuplicates: true });
    file = await kept.executeTakeFirst();
  }
  const { extension, mimeType } = FORMATS[format];
  return { name: `${number}.${extension}`, mimeType, base64: file.base64 };
};
