import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { createScanStream, SCREENS } from './scanStream.js';

const start = () => {
  const log = [];
  const stream = createScanStream({
    onRefused: () => log.push('refused'),
    onError: ({ message }) => log.push(message),
  });
  const listener = (name, layer = SCREENS, rest = {}) => ({
    layer,
    isActive: () => true,
    handle: (text) => log.push(`${name} ${text}`),
    ...rest,
  });
  return { log, stream, listener };
};

test('slow handlers run in order, and one that fails does not stop the rest', async () => {
  const { log, stream, listener } = start();
  const handle = async (turns) => {
    for (let turn = 0; turn < turns; turn += 1) await nextTurn();
    if (turns === 2) throw new Error('failed');
    log.push(turns);
  };
  stream.onScan(listener('till', SCREENS, { handle }));
  await Promise.all([5, 2, 3, 0].map((turns) => stream.scan(turns)));
  assert.deepEqual(log, [5, 'failed', 3, 0]);
});

test('only the front receives, and a dialog that takes no scans refuses them', async () => {
  const { log, stream, listener } = start();
  const [voucher, pin, notice] = [{ order: 1 }, { order: 2 }, { order: 3, passesScans: true }];
  stream.onScan(listener('till'));
  stream.onScan(listener('hidden screen', SCREENS, { isActive: () => false }));
  stream.onScan(listener('voucher', voucher));
  stream.onKey(listener('till key'));
  stream.onKey(listener('pin key', pin));
  const [closePin, closeVoucher] = [pin, voucher].map(stream.open);
  await stream.scan('a');
  stream.type('1');
  closePin();
  await stream.scan('b');
  closeVoucher();
  stream.open(notice);
  await stream.scan('c');
  assert.equal(stream.type('2'), false);
  assert.deepEqual(log, ['refused', 'pin key 1', 'voucher b', 'till c']);
});

test('a waiting scan stays with its screen when a dialog opens, and is refused if the screen has gone', async () => {
  const { log, stream, listener } = start();
  const leave = stream.onScan(listener('till'));
  const waiting = stream.scan('a');
  const close = stream.open({ order: 1 });
  await waiting;
  close();
  const late = stream.scan('b');
  leave();
  await late;
  assert.deepEqual(log, ['till a', 'refused']);
});

test('the backlog of a layer lasts until its last scan is dealt with', async () => {
  const { log, stream, listener } = start();
  stream.onScan(listener('till', SCREENS, { handle: async (text) => log.push(await nextTurn(text)) }));
  assert.equal(stream.backlog(SCREENS), null);

  ['first', 'second'].forEach((text) => stream.scan(text));
  assert.equal(stream.backlog({ order: 1 }), null);
  await stream.backlog(SCREENS);
  assert.deepEqual(log, ['first', 'second']);
  assert.equal(stream.backlog(SCREENS), null);
});
