import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { utils, write as writeWorkbook } from '@e965/xlsx';
import { fromMilli } from '../rules/index.js';
import { listLocations } from '../server/company/products/locations.js';
import { listProducts } from '../server/company/products/products.js';
import { importFile, previewImport } from '../server/features/import/importFile.js';
import { createStore } from '../server/company/stores/stores.js';
import { startServer } from './server.js';

/** The bytes of a workbook. `sheets` maps a name to its rows, and `change(workbook)` may merge or hide. */
export const toWorkbook = (sheets, { bookType = 'xlsx', change } = {}) => {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(structuredClone(rows), { UTC: true }), name);
  }
  change?.(workbook);
  return writeWorkbook(workbook, { type: 'buffer', bookType, compression: true });
};

/** An empty server, whose `openShop(settings)` makes a store to import into. */
export const startImports = async (options) => {
  const server = await startServer({ demo: false, listen: false, jobs: false, ...options });
  const folder = mkdtempSync(join(tmpdir(), 'import-'));
  let count = 0;

  const write = (content, extension = 'csv') => {
    const file = join(folder, `${(count += 1)}.${extension}`);
    writeFileSync(file, content);
    return file;
  };

  const openShop = async (settings) => {
    const { id } = await createStore(server.services, { id: `shop-${(count += 1)}`, ...settings });
    const rowsOf = (table) =>
      server.db.selectFrom(table).selectAll().where('store_id', '=', id).orderBy('seq').execute();
    const load = async (kind, content, { extension, ...flags } = {}) =>
      (await importFile(server.services, kind, write(content, extension), { store: id, ...flags })).join(
        '\n',
      );
    return {
      id,
      load,
      preview: (kind, content, flags) =>
        previewImport(server.services, kind, write(content), { store: id, ...flags }),
      /** The lines of the refusal. */
      refusal: (...args) =>
        load(...args).then(
          (report) => Promise.reject(new Error(`Accepted: ${report}`)),
          (error) => (error.name === 'Refusal' ? error.message.split('\n') : Promise.reject(error)),
        ),
      products: async () =>
        Object.fromEntries(
          (await listProducts(server.db, id)).map(({ sku, ...product }) => {
            delete product.updatedAt;
            delete product.id;
            return [sku, product];
          }),
        ),
      async stock() {
        const codes = new Map((await listLocations(server.db, id)).map((each) => [each.id, each.code]));
        const entry = (level) => [
          `${level.product_id} ${codes.get(level.location_id)}`,
          fromMilli(level.quantity_milli),
        ];
        return Object.fromEntries((await rowsOf('stock_levels')).map(entry));
      },
      documents: async (table) =>
        (await rowsOf(table)).filter(({ removed }) => !removed).map(({ document }) => JSON.parse(document)),
      /** Moves with any change to the store, its activity log included. */
      async version() {
        const { seq } = await server.db
          .selectFrom('stores')
          .select('seq')
          .where('id', '=', id)
          .executeTakeFirst();
        const entries = await server.db
          .selectFrom('audit_entries')
          .select('id')
          .where('store_id', '=', id)
          .execute();
        return `${seq} ${entries.length}`;
      },
    };
  };

  const stop = () => server.stop().then(() => rmSync(folder, { recursive: true }));
  return { server, write, openShop, stop };
};
