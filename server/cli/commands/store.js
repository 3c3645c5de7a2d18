import { SCALE_VALUES, SWITCHABLE_TENDERS } from '../../../rules/index.js';
import { changeLocation } from '../../company/products/locations.js';
import { addStore, changeStore } from '../../company/stores/settings.js';
import { SALES_FLOOR } from '../../company/stores/stores.js';
import { listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { subcommand, withOpenServices } from '../context.js';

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
  command
    .option('--name <name>', 'as receipts and the store picker show it')
    .option('--currency <code>', 'ISO 4217 code; EUR at first')
    .option('--tax-mode <mode>', 'inclusive (at first) or exclusive: whether prices hold the tax')
    .option('--time-zone <zone>', 'IANA name; Europe/Paris at first')
    .option('--day-start <time>', 'when a business day begins; 00:00 at first')
    .option('--discount-limit <percent>', "deepest discount without a manager's PIN; 20 at first", withPoint)
    .option('--cash-rounding <step>', `such as 0.05, or ${NONE}`, withPoint)
    .option(
      '--promotion-cap <percent>',
      'the depth above which a promotion gets a warning; 34 at first',
      withPoint,
    )
    .option('--deposit-tax-rate <percent>', `the tax on deposits; ${NONE} at first`, withPoint)
    .option(
      '--scale-rules <rules>',
      `prefix:value[:valueDigits[:itemDigits]],… where value is ${SCALE_VALUES.join(', ')}; or ${NONE}`,
      parseScaleRules,
    )
    .option(
      '--tenders <list>',
      `what the till takes besides cash, among ${SWITCHABLE_TENDERS.join(',')}; or ${NONE}`,
      (text) => (text === NONE ? [] : text.split(',').map((method) => method.trim())),
    )
    .option('--meal-voucher-cap <amount>', 'most that meal vouchers pay of a sale; 25 at first', withPoint)
    .option('--meal-voucher-goods <class>', 'ready (at first): food that is ready to eat; or food: all food')
    .option('--cash-ceiling <amount>', `most cash in a sale, or ${NONE}; 1000 at first in France`, withPoint)
    .option(
      '--offline-card-limit <amount>',
      'most that an offline till takes of one gift card; 50 at first',
      withPoint,
    )
    .option('--address <text>', 'for receipts and invoices')
    .option('--tax-id <number>', 'VAT number')
    .option('--siret <number>', 'French establishment number')
    .option('--vat-exemption <reason>', 'why goods at 0% bear no VAT, for invoices; or zero-rated')
    .option('--receipt-footer <text>', 'last line of a receipt');

const CLEARABLE = [
  'cashRounding',
  'cashCeiling',
  'depositTaxRate',
  'promotionCap',
  'address',
  'taxId',
  'siret',
  'vatExemption',
  'receiptFooter',
];

const LISTED = 'id name currency taxMode timeZone dayStart discountLimit cashRounding'.split(' ');

const settingsIn = (options) => ({
  ...options,
  ...Object.fromEntries(CLEARABLE.filter((key) => options[key] === NONE).map((key) => [key, null])),
});

const create = async (services, id, options) => {
  await addStore(services, { ...settingsIn(options), id });
  console.log(`Created store ${id}`);
};

const update = async (services, id, options) => {
  await writeStore(services, id, (write) => changeStore(write, settingsIn(options)));
  console.log(`Updated store ${id}`);
};

const list = async ({ db }) => console.table(await listStores(db), LISTED);

const location = async (services, code, options) => {
  const { zone, barcode } = await writeStore(services, options.store, (write) =>
    changeLocation(write, { ...options, code }),
  );
  console.log(`Saved location ${code} in zone ${zone}, with the barcode ${barcode}`);
};

export default (program) => {
  const store = program.command('store').description('set up the stores of a shop with no ERP');
  settingOptions(subcommand(store, 'create <id>', 'create a store and its sales floor'))
    .option('--sales-location <code>', `the code of its sales floor; ${SALES_FLOOR} at first`)
    .action(withOpenServices(create));
  settingOptions(subcommand(store, 'update <id>', 'change the settings that are given'))
    .option('--sales-location <code>', 'where sales take stock from')
    .option('--receiving-location <code>', 'where deliveries land')
    .action(withOpenServices(update));
  subcommand(store, 'list', 'list the stores').action(withOpenServices(list));
  subcommand(store, 'location <code>', 'add or change a location')
    .requiredOption('--store <id>', 'its store')
    .option('--zone <zone>', 'at first, the code up to its first hyphen')
    .option('--barcode <text>', 'what its label holds; LOC-<code> at first')
    .action(withOpenServices(location));
};
