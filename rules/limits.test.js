import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkLotCount, checkShape, LIMITS, PAYLOADS, REQUEST_TIMEOUT_MS } from './index.js';

// Every field at its longest, in the characters that take the most bytes.
const largest = (schema) => {
  if (schema.anyOf) return largest(schema.anyOf[0]);
  if (schema.const) return schema.const;
  if (schema.type === 'array') return Array(schema.maxItems).fill(largest(schema.items));
  if (schema.type === 'object') {
    return Object.fromEntries(Object.entries(schema.properties).map(([name, each]) => [name, largest(each)]));
  }
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer') return schema.maximum;
  return [
    '€'.repeat(schema.maxLength ?? 0),
    `/9j/${'A'.repeat((schema.maxLength ?? 4) - 4)}`,
    `${'a'.repeat(LIMITS.emailLength - 12)}@example.com`,
    '9999999999.999999',
    '-999999999999999999.999',
    '2026-07-14T21:50:00.000Z',
    '2026-07-14',
    'f'.repeat(64),
    'EUR',
  ].find((text) => new RegExp(schema.pattern).test(text));
};

// The lots' limit is for a whole document, so one line takes them all.
const largestPayload = (entityType) => {
  const payload = largest(PAYLOADS[entityType]);
  if (!payload.lines?.[0].lots) return payload;
  const [first, ...others] = payload.lines;
  return { ...payload, lines: [first, ...others.map((line) => ({ ...line, lots: [] }))] };
};

for (const entityType of [
  'sale',
  'cancellation',
  'return',
  'till_closing',
  'deliveryPhoto',
  'delivery',
  'pick',
  'count',
]) {
  test(`the largest ${entityType} that the other limits allow fits in an outbox item`, () => {
    const payload = largestPayload(entityType);
    checkShape(PAYLOADS[entityType], payload);
    const bytes = Buffer.byteLength(JSON.stringify(payload));
    assert.ok(bytes < LIMITS.itemBytes, `${bytes} bytes`);
  });
}

test('one lot more than the largest delivery holds is refused, on whichever line', () => {
  const { lines } = largestPayload('delivery');
  checkLotCount(lines);
  assert.throws(() => checkLotCount([...lines, { lots: [{ lot: 'A', qty: '1' }] }]), {
    code: 'lots_too_many',
  });
});

test('other systems can count on batches of 500 items and on 15 s to answer', () => {
  assert.deepEqual([LIMITS.batchItems, REQUEST_TIMEOUT_MS], [500, 15_000]);
});
