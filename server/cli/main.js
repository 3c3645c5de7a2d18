#!/usr/bin/env node
import { readdirSync, readFileSync } from 'node:fs';
import { Command } from 'commander';
import { Refusal } from '../../rules/index.js';

const COMMANDS = new URL('./commands/', import.meta.url);
const { description, version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

const program = new Command('warehouse-pos').description(description).version(version).showHelpAfterError();

for (const file of readdirSync(COMMANDS).filter((name) => !name.endsWith('.test.js'))) {
  const { default: register } = await import(new URL(file, COMMANDS));
  register(program);
}

try {
  await program.parseAsync();
} catch (error) {
  // A refusal or a system error (a port in use, a missing file) is the operator's to mend, and needs no stack.
  console.error(error instanceof Refusal || error.syscall ? error.message : error);
  process.exitCode = 1;
}
