import { Refusal, SCALE_VALUES } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import {
  checkLocation,
  labelLocation,
  listLocations,
  saveLocations,
} from '../../company/products/locations.js';
import { checkStoreSettings } from '../../company/stores/settings.js';
import { createStore, SALES_FLOOR, saveStore, STORE_DEFAULTS } from '../../company/stores/stores.js';
import { listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { storageOptions, withServices } from '../context.js';

const NONE = 'none';

const withPoint = (text) => text.replace(',', '.');

const parseScaleRules = (text) =>
  text === NONE
    ? []
    : text.split(',').map((rule) => {
        const [prefix, value, ...digits] = rule.trim().split(':');
        const [valueDigits, itemDigits] = digits.map(Number);
        return { prefix, value, valueDigits, itemDigits };
      });

const settingOptions = (command) =>
  storageOptions(command)
    .option('--name <name>', 'as receipts and the store picker show it')
    .option('--currency <code>', 'ISO 4217 code; EUR at first')
    .option('--tax-mode <mode>', 'inclusive (at first) or exclusive: whether prices hold the tax')
    .option('--time-zone <zone>', 'IANA name; Europe/Paris at first')
    .option('--day-start <time>', 'when a business day begins; 00:00 at first')
    .option('--discount-limit <percent>', "deepest discount without a manager's PIN; 20 at first", withPoint)
    .option('--cash-rounding <step>', `such as 0.05, or ${NONE}`, withPoint)
    .option(
      '--scale-rules <rules>',
      `prefix:value[:valueDigits[:itemDigits]],… where value is ${SCALE_VALUES.join(', ')}; or ${NONE}`,
      parseScaleRules,
    )
    .option('--address <text>', 'for receipts and invoices')
    .option('--tax-id <number>', 'VAT number')
    .option('--siret <number>', 'French establishment number')
    .option('--vat-exemption <reason>', 'why goods at 0% bear no VAT, for invoices; or zero-rated')
    .option('--receipt-footer <text>', 'last line of a receipt');

const CLEARABLE = ['cashRounding', 'address', 'taxId', 'siret', 'vatExemption', 'receiptFooter'];

const settingsIn = (options) =>
  Object.fromEntries(
    Object.entries(options)
      .filter(([key]) => key === 'name' || key in STORE_DEFAULTS)
      .map(([key, value]) => [key, CLEARABLE.includes(key) && value === NONE ? null : value]),
  );

const audit = (write, action, details) =>
  recordAudit(write, { action, entityType: 'store', entityId: write.store.id, details });

const create = async (services, id, options) => {
  const settings = { id, name: id, ...settingsIn(options) };
  checkStoreSettings({ ...STORE_DEFAULTS, ...settings });
  await createStore(
    services,
    { ...settings, demo: services.config.demo },
    options.salesLocation || SALES_FLOOR,
  );
  await writeStore(services, id, (write) => audit(write, 'store.created', settings));
  console.log(`Created store ${id}`);
};

const locationId = async (write, code) => {
  if (!code) return undefined;
  const location = (await listLocations(write.trx, write.store.id)).find((found) => found.code === code);
  if (!location) throw new Refusal('location_not_found', `Store ${write.store.id} has no location ${code}`);
  return location.id;
};

const refuseNewCurrency = async ({ trx, store }, currency) => {
  if (!currency || currency === store.currency) return;
  if (
    await trx.selectFrom('ledger').select('id').where('store_id', '=', store.id).limit(1).executeTakeFirst()
  ) {
    throw new Refusal(
      'invalid',
      `Store ${store.id} has sold in ${store.currency}. Create another store for ${currency}.`,
    );
  }
};

const update = async (services, id, options) => {
  await writeStore(services, id, async (write) => {
    const settings = settingsIn(options);
    checkStoreSettings({ ...write.store, ...settings });
    await refuseNewCurrency(write, settings.currency);
    const changes = {
      ...settings,
      salesLocationId: await locationId(write, options.salesLocation),
      receivingLocationId: await locationId(write, options.receivingLocation),
    };
    await saveStore(write, changes);
    await audit(write, 'store.updated', changes);
  });
  console.log(`Updated store ${id}`);
};

const list = async ({ db }) => {
  const stores = await listStores(db);
  console.table(stores, [
    'id',
    'name',
    'currency',
    'taxMode',
    'timeZone',
    'dayStart',
    'discountLimit',
    'cashRounding',
  ]);
};

const addLocation = async (services, code, { store, zone, barcode }) => {
  await writeStore(services, store, async (write) => {
    const locations = await listLocations(write.trx, store);
    const stored = locations.find((location) => location.code === code);
    const before = stored ?? { id: services.newId(), ...labelLocation(code) };
    const location = { ...before, zone: zone ?? before.zone, barcode: barcode ?? before.barcode };
    checkLocation(
      location,
      locations.filter((other) => other !== stored),
    );
    await saveLocations(write, [location]);
    await recordAudit(write, {
      action: 'location.saved',
      entityType: 'location',
      entityId: location.id,
      details: { code },
    });
    console.log(`Saved location ${code} in zone ${location.zone}, with the barcode ${location.barcode}`);
  });
};

const run = (work) => (name, options) => withServices(options, (services) => work(services, name, options));

export default (program) => {
  const store = program.command('store').description('set up the stores of a shop with no ERP');
  settingOptions(store.command('create <id>').description('create a store and its sales floor'))
    .option('--sales-location <code>', `the code of its sales floor; ${SALES_FLOOR} at first`)
    .action(run(create));
  settingOptions(store.command('update <id>').description('change the settings that are given'))
    .option('--sales-location <code>', 'where sales take stock from')
    .option('--receiving-location <code>', 'where deliveries land')
    .action(run(update));
  storageOptions(store.command('list').description('list the stores')).action((options) =>
    withServices(options, list),
  );
  storageOptions(store.command('location <code>').description('add or change a location'))
    .requiredOption('--store <id>', 'its store')
    .option('--zone <zone>', 'at first, the code up to its first hyphen')
    .option('--barcode <text>', 'what its label holds; LOC-<code> at first')
    .action(run(addLocation));
};
