import assert from 'node:assert/strict';
import { test } from 'node:test';
import { i18n } from '../../locales/index.js';
import { groupActions } from './actionGroups.js';

const { audit, activity } = i18n.getResourceBundle('en', 'translation');

test('every action of the log is in one group, which has a name', () => {
  const grouped = groupActions(audit);
  assert.deepEqual(grouped.map(({ action }) => action.replace('.', '_')).sort(), Object.keys(audit).sort());
  assert.deepEqual([...new Set(grouped.map(({ group }) => group))], Object.keys(activity.groups));
});

test('a subject of two words keeps its underscore', () => {
  const actions = groupActions({ credit_note_issued: '', till_cash_in: '' }).map(({ action }) => action);
  assert.deepEqual(actions, ['till.cash_in', 'credit_note.issued']);
});
