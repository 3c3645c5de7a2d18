import {
  linkTerminal,
  listTerminals,
  parseAddress,
  setCardMode,
  unlinkTerminal,
} from '../../company/stores/terminals.js';
import { writeStore } from '../../core/db/writeStore.js';
import { subcommand, withOpenServices } from '../context.js';

const changeAndShow = (change) =>
  withOpenServices(async (services, ...args) => {
    const lines = await writeStore(services, args.at(-2).store, async (write) => {
      await change?.(write, ...args);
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
  const command = (usage, description, change) =>
    subcommand(terminal, usage, description)
      .requiredOption('--store <id>', 'the store')
      .action(changeAndShow(change));

  command('list', 'show the card mode and the linked terminals');
  command('link <id> <address>', 'link a Caisse-AP terminal at HOST[:PORT]', (write, id, address) =>
    linkTerminal(write, { id, ...parseAddress(address) }),
  );
  command('unlink <id>', 'remove a linked terminal', (write, id) => unlinkTerminal(write, id));
  command('standalone', 'cashiers key the amount on the terminal and confirm its slip', (write) =>
    setCardMode(write, 'standalone'),
  );
  command('none', 'take no cards', (write) => setCardMode(write, 'none'));
};
