import { checkShape, Refusal } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { linkTerminal, listTerminals, setCardMode, unlinkTerminal } from '../../company/stores/terminals.js';
import { writeStore } from '../../core/db/writeStore.js';
import { storageOptions, withServices } from '../context.js';

const CAISSE_AP_PORT = 8888;
const ADDRESS = /^(?:\[([\da-f:]+)\]|([\w.-]+))(?::(\d{1,5}))?$/i;

const parseAddress = (text) => {
  const [, ipv6, name, port = CAISSE_AP_PORT] = ADDRESS.exec(text) ?? [];
  if (!(ipv6 ?? name) || Number(port) < 1 || Number(port) > 65535) {
    throw new Refusal('invalid', 'An address is HOST or HOST:PORT, such as 192.168.1.50:8888');
  }
  return { host: (ipv6 ?? name).toLowerCase(), port: Number(port) };
};

const changeAndShow = (options, change) =>
  withServices(options, async (services) => {
    const lines = await writeStore(services, options.store, async (write) => {
      await change?.(write);
      const terminals = await listTerminals(write.trx, write.store.id);
      return [
        `${write.store.id}: ${write.store.cardMode}`,
        ...terminals.map(({ id, protocol, host, port }) => `  ${id}  ${host ? `${host}:${port}` : protocol}`),
      ];
    });
    console.log(lines.join('\n'));
  });

export default (program) => {
  const terminal = program.command('terminal').description('set how a store takes cards');
  const command = (usage, description) =>
    storageOptions(
      terminal.command(usage).description(description).requiredOption('--store <id>', 'the store'),
    );

  command('list', 'show the card mode and the linked terminals').action((options) => changeAndShow(options));
  command('link <id> <address>', 'link a Caisse-AP terminal at HOST[:PORT]').action(
    (id, address, options) => {
      checkShape(Id, id, 'id');
      const place = parseAddress(address);
      return changeAndShow(options, (write) => linkTerminal(write, { id, ...place }));
    },
  );
  command('unlink <id>', 'remove a linked terminal').action((id, options) =>
    changeAndShow(options, (write) => unlinkTerminal(write, id)),
  );
  command('standalone', 'cashiers key the amount on the terminal and confirm its slip').action((options) =>
    changeAndShow(options, (write) => setCardMode(write, 'standalone')),
  );
  command('none', 'take no cards').action((options) =>
    changeAndShow(options, (write) => setCardMode(write, 'none')),
  );
};
