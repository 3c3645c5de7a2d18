import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fromMilli, sum } from '../decimal.js';
import {
  applyPick,
  deliveryLineFault,
  deliveryLineStatus,
  pickMovements,
  surplusOf,
  varianceOf,
} from './index.js';

test('a delivery line has the status of its figures, and "not ordered" is tested first', () => {
  for (const [orderedQty, acceptedQty, status, surplus] of [
    ['10', '10.0', 'accepted', null],
    ['10', '12', 'accepted', '2'],
    ['10', '9.999', 'partial', null],
    ['10', '0', 'rejected', null],
    ['0', '0', 'not_ordered', null],
    ['0', '3', 'not_ordered', null],
  ]) {
    const line = { orderedQty, acceptedQty };
    assert.deepEqual([deliveryLineStatus(line), surplusOf(line)], [status, surplus]);
  }
});

test('quantities are exact', () => {
  assert.equal(
    deliveryLineFault({ scannedQty: 0.3, acceptedQty: 0.1, rejectedQty: 0.2, reason: 'other' }),
    null,
  );
  assert.equal(varianceOf({ countedQty: '0.1', expectedQty: '0.3' }), '-0.2');
});

test('rounds of an internal order complete it at the last, and leave the store with as much as before', () => {
  const line = { productId: 'product', locationId: 'bin' };
  const property = fc.property(
    fc.array(fc.integer({ min: 1, max: 1e6 }).map(fromMilli), { minLength: 1 }),
    (rounds) => {
      let order = {
        type: 'internal',
        revision: 0,
        lines: [{ ...line, requestedQty: sum(rounds), pickedQty: '0' }],
      };
      for (const [index, pickedQty] of rounds.entries()) {
        const movements = pickMovements({ salesLocationId: 'floor' }, order, [{ ...line, pickedQty }]);
        assert.deepEqual(
          movements.map(({ qty }) => qty),
          [`-${pickedQty}`, pickedQty],
        );
        order = applyPick(order, [{ ...line, pickedQty }]);
        assert.equal(order.status, index === rounds.length - 1 ? 'completed' : 'partial');
      }
      assert.throws(() => applyPick(order, [{ ...line, pickedQty: '0.001' }]), {
        code: 'more_than_requested',
      });
    },
  );
  fc.assert(property, { seed: 6 });
});
