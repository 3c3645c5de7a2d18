// Only Node's own modules here: on a fresh clone this runs before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, accessSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const APP = join(ROOT, 'app');

/**
 * Runs a command and resolves to what it printed. A failure rejects with all of its output.
 * With `show`, the output goes straight to the terminal instead.
 */
export const run = async (command, args, { cwd = ROOT, env, show = false } = {}) => {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: show ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  let printed = '';
  let everything = '';
  child.stdout?.setEncoding('utf8').on('data', (text) => {
    printed += text;
    everything += text;
  });
  child.stderr?.setEncoding('utf8').on('data', (text) => (everything += text));
  const [status] = await once(child, 'close');
  if (status !== 0) throw new Error(`${everything}\nFailed: ${[command, ...args].join(' ')}`);
  return printed;
};

export const runNode = (args, options) => run(process.execPath, args, options);

// npm names its own program in this variable for the scripts that it runs.
export const runNpm = (args, options) =>
  runNode([process.env.npm_execpath ?? findOnPath('npm'), ...args], options);

/** `script` is a path under node_modules. Going through Node spares a shell, which Windows would need. */
export const runTool = (script, args, options) =>
  runNode([join(ROOT, 'node_modules', script), ...args], options);

export const runExpo = (args) =>
  runTool('expo/bin/cli', args, {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

const isExecutable = (file) => {
  try {
    accessSync(file, constants.X_OK);
    return true;
  } catch {
    return false;
  }
};

export const findOnPath = (...names) =>
  names
    .flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name)))
    .find(isExecutable);

export const findChromium = () => findOnPath('chromium', 'chromium-browser', 'google-chrome');
