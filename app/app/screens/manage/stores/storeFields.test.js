import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SETTABLE } from '../../../../../server/company/stores/settings.js';
import { i18n } from '../../../locales/index.js';
import { storeFields } from './storeFields.js';

test('every store setting has a labelled field on screen', () => {
  const names = storeFields(i18n.t, { currency: 'EUR' }, []).map(({ name }) => name);
  assert.deepEqual(names.toSorted(), [...SETTABLE, 'cardMode', 'salesLocation', 'receivingLocation'].sort());
  assert.deepEqual(
    names.filter((name) => !i18n.exists(`stores.fields.${name}`)),
    [],
  );
});
