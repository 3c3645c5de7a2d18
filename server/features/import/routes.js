import { Type } from '@sinclair/typebox';
import { ACCESS, canonical, LIMITS, Refusal } from '../../../rules/index.js';
import { Code, Id, maybe, Name, oneOf } from '../../../rules/schemas/common.js';
import { listProducts } from '../../company/products/products.js';
import { getSetting, saveSetting } from '../../core/db/settings.js';
import { getStore } from '../../core/db/stores.js';
import { nativeSha256 } from '../../core/digest.js';
import { inStore } from '../../core/http/access.js';
import { authorOf, refuseIfOwned } from '../../core/http/editing.js';
import { STOCK_OUTCOMES } from './catalog.js';
import { exportCatalog } from './exportCatalog.js';
import { COLUMNS, REPEATABLE } from './headings.js';
import { importFile, previewImport } from './importFile.js';
import { DECIMAL_MARKS } from './numbers.js';

const SHOWN_ROWS = 200;
const FIELDS = Object.keys(COLUMNS.catalog);
const ENCODINGS = ['windows-1252', 'macintosh'];

const Upload = Type.Object({
  name: Name,
  base64: Type.String({ maxLength: Math.ceil(LIMITS.uploadBytes / 3) * 4 }),
  answers: Type.Optional(
    Type.Partial(
      Type.Object(
        {
          columns: Type.Record(Type.String({ pattern: '^\\d{1,4}$' }), maybe(oneOf(FIELDS)), {
            additionalProperties: false,
          }),
          taxRate: Type.String({
            pattern: '^\\d{1,2}(\\.\\d{1,4})?$',
            description: 'a percentage such as 5.5',
          }),
          encoding: oneOf(ENCODINGS),
          sheet: Name,
          decimal: oneOf(Object.keys(DECIMAL_MARKS)),
          ownBarcodes: Type.Boolean(),
          acceptPriceJumps: Type.Boolean(),
        },
        { additionalProperties: false },
      ),
    ),
  ),
});

// Columns are remembered for a whole row of headings, since one word means different things in different files.
const layoutKey = (storeId, columns) =>
  `import.columns.${storeId}.${nativeSha256(canonical(columns.map(({ number, heading }) => [number, heading])))}`;

/** The preview of an upload, with the columns that were chosen for the last file like it unless it brings its own. */
const readUpload = async (services, request) => {
  refuseIfOwned(services, 'products');
  const { name, base64, answers = {} } = request.body;
  const store = request.params.id;
  const options = {
    columns: {},
    ...answers,
    store,
    bytes: Buffer.from(base64, 'base64'),
    by: authorOf(request),
  };
  const read = () =>
    previewImport(services, 'catalog', name, options).catch((error) => {
      if (error.code !== 'invalid') throw error;
      const { unreadable: cause = 'format', line } = error.details;
      throw new Refusal('file_unreadable', error.message, { status: 400, field: 'base64', cause, line });
    });
  const preview = await read();
  const remembered =
    !answers.columns && preview.columns && (await getSetting(services.db, layoutKey(store, preview.columns)));
  if (!remembered) return { options, preview };
  options.columns = remembered;
  return { options, preview: await read() };
};

const versionOf = ({ records }) => nativeSha256(canonical(records ?? []));

// Bad rows that one answer mends are that question.
const questionOf = ({ question, problems = [] }, { taxRate, ownBarcodes }) => {
  if (question) return question.ask === 'encoding' ? { ...question, choices: ENCODINGS } : question;
  const about = (ask, problem) => problem && { ask, line: problem.line, value: problem.value };
  const first = (code) => problems.find((problem) => problem.code === code);
  const lacksRate = !taxRate && problems.some(({ field }) => field === 'taxRate');
  return (
    about('decimal', first('decimalMark')) ??
    about('ownBarcodes', ownBarcodes === undefined ? first('checkDigit') : undefined) ??
    (lacksRate ? { ask: 'missing', field: 'taxRate' } : undefined)
  );
};

const toAnswer = ({ options, preview }) => {
  const { columns = [], counts = {}, problems = [], records = [], notes = [], priceJumps = [] } = preview;
  const shown = (rows) => rows.slice(0, SHOWN_ROWS);
  return {
    version: versionOf(preview),
    fields: FIELDS.map((field) => ({ field, repeats: REPEATABLE.includes(field) })),
    chosen: options.columns,
    columns,
    question: questionOf(preview, options),
    counts: {
      ...Object.fromEntries(
        ['added', 'changed', 'unchanged'].map((outcome) => [outcome, counts[outcome] ?? 0]),
      ),
      ...Object.fromEntries(Object.entries(STOCK_OUTCOMES).map(([key, words]) => [key, counts[words] ?? 0])),
      problems: problems.length,
      priceJumps: priceJumps.length,
    },
    problems: shown(problems),
    notes: shown(notes),
    priceJumps: shown(priceJumps),
    // What is replaced needs a look more than what is new.
    records: shown(records.toSorted((a, b) => (a.outcome === 'added') - (b.outcome === 'added'))),
  };
};

const routes = (api, services) => {
  const config = inStore(ACCESS.management);
  const params = Type.Object({ id: Id });
  const upload = (summary, body) => ({
    schema: { summary, params, body },
    config,
    bodyLimit: LIMITS.bodyBytes,
  });

  api.post(
    '/stores/:id/import/preview',
    upload('What importing a catalog file would change. Nothing is saved', Upload),
    async (request) => toAnswer(await readUpload(services, request)),
  );

  api.post(
    '/stores/:id/import',
    upload(
      'Import a catalog file, if that still does what its preview showed',
      Type.Object({ ...Upload.properties, version: Code }),
    ),
    async (request) => {
      const { options, preview } = await readUpload(services, request);
      if (versionOf(preview) !== request.body.version)
        throw new Refusal('preview_outdated', 'The catalog has changed since the preview');
      await importFile(services, 'catalog', request.body.name, options);
      await saveSetting(services.db, layoutKey(options.store, preview.columns), options.columns);
      return { counts: toAnswer({ options, preview }).counts };
    },
  );

  const querystring = Type.Object({ language: Type.Optional(oneOf(['en', 'fr'])) });
  api.get(
    '/stores/:id/export',
    { schema: { summary: 'The catalog, as CSV that imports again unchanged', params, querystring }, config },
    async ({ params: { id }, query: { language = 'en' } }, reply) => {
      const products = await listProducts(services.db, id);
      const sorted = products.toSorted((a, b) => (a.sku < b.sku ? -1 : 1));
      return reply
        .type('text/csv; charset=utf-8')
        .send(exportCatalog(sorted, await getStore(services.db, id), language));
    },
  );
};

export default { routes };
