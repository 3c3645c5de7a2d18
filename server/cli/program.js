import { readdirSync, readFileSync } from 'node:fs';
import { Command } from 'commander';

const COMMANDS = new URL('./commands/', import.meta.url);
const { description, version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

export const program = new Command('warehouse-pos')
  .description(description)
  .version(version)
  .showHelpAfterError();

for (const file of readdirSync(COMMANDS).filter((name) => !name.endsWith('.test.js'))) {
  const { default: register } = await import(new URL(file, COMMANDS));
  register(program);
}
