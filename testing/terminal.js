import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

// Answers are spelt out as captured from a terminal simulator, not built with the code under test.
const APPROVED = 'AE00210CC003001CI0011AC006973580AA016617460######6892AB0042807CG006424242';
const REFUSED = 'AE00201AF00204';
const RED_KEY = 'CZ0040300AE00201AF00206';

const BEHAVIOURS = {
  approve: (socket, request) => socket.end(request + APPROVED),
  approveAndStayOpen: (socket, request) => socket.write(request + APPROVED),
  approveOtherAmount: (socket, request) => socket.end(request.replace(/CB\d+$/, 'CB00201') + APPROVED),
  decline: (socket, request) => socket.end(request + REFUSED),
  redKey: (socket) => socket.end(RED_KEY),
  acknowledgeOnly: (socket, request) => socket.end(`${request}AE00211`),
  hangUp: (socket) => socket.destroy(),
  babble: (socket) => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n'),
  split: async (socket, request) => {
    for (const piece of (request + APPROVED).match(/.{1,7}/g)) {
      socket.write(piece);
      await sleep(2);
    }
    socket.end();
  },
};

/**
 * A Caisse-AP terminal on loopback. Set `behaviour` to a key above, or to `stall`, which waits for `answer(key)`.
 * `requests` holds what it was sent.
 */
export const startTerminal = async (behaviour = 'approve') => {
  const sockets = new Set();
  const stalled = [];
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.once('data', (bytes) => {
      const request = bytes.toString('latin1');
      terminal.requests.push(request);
      if (terminal.behaviour === 'stall') stalled.push([socket, request]);
      else BEHAVIOURS[terminal.behaviour](socket, request);
      server.emit('asked');
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const terminal = {
    host: '127.0.0.1',
    port: server.address().port,
    behaviour,
    requests: [],
    asked: () => stalled.length > 0 || once(server, 'asked'),
    answer: async (key) => {
      await terminal.asked();
      BEHAVIOURS[key](...stalled.shift());
    },
    close: () => {
      sockets.forEach((socket) => socket.destroy());
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return terminal;
};
