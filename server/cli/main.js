#!/usr/bin/env node
import { Refusal } from '../../rules/index.js';
import { program } from './program.js';

try {
  await program.parseAsync();
} catch (error) {
  // A refusal or a system error (a port in use, a missing file) is the operator's to mend, and needs no stack.
  console.error(error instanceof Refusal || error.syscall ? error.message : error);
  process.exitCode = 1;
}
