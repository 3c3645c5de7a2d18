import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('../server/cli/main.js', import.meta.url));

/** Runs `warehouse-pos` to its end: `{ code, stdout, stderr }`. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    execFile(
      process.execPath,
      [MAIN, ...args],
      { env: { ...process.env, ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** `warehouse-pos serve` as a process of its own, on a free port of loopback. */
export const spawnServer = async (flags, { env, nodeFlags = [], main = MAIN } = {}) => {
  const child = spawn(process.execPath, [...nodeFlags, main, 'serve', '--port', '0', ...flags], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const setUpCode = new Promise((resolve) => {
    createInterface({ input: child.stderr }).on('line', (line) => {
      const [, code] = /enter the code (\S+)/.exec(line) ?? [];
      if (code) resolve(code);
      else if (line) console.error(line);
    });
  });
  const exited = once(child, 'close');
  const logLines = [];
  const url = await new Promise((resolve, reject) => {
    exited.then(([code]) => reject(new Error(`The server exited with code ${code}`)));
    createInterface({ input: child.stdout }).on('line', (line) => {
      logLines.push(line);
      const [, address] = /listening at ([^"]+)/.exec(line) ?? [];
      if (address) resolve(address);
    });
  });

  const call = async (path, { body, token } = {}) => {
    const headers = {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    };
    const answer = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers,
      body: JSON.stringify(body),
    });
    return { status: answer.status, data: await answer.json() };
  };

  /** Resolves with the exit code. */
  const kill = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };

  return { url, pid: child.pid, logLines, setUpCode, call, kill };
};
