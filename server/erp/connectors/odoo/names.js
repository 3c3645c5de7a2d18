import { Decimal, toPlain } from '../../../../rules/index.js';
import { refused } from '../../errors.js';

export const idOf = (kind, odooId) => `${kind}-${odooId}`;

/** Odoo's id behind one of ours, or null where that came from elsewhere. */
export const findOdooId = (kind, id) => Number(new RegExp(`^${kind}-(\\d+)$`).exec(id)?.[1]) || null;

export const missing = (name) =>
  refused(`Odoo has no record "${name}".`, { code: 'missing', name: String(name) });

export const odooId = (kind, id) => {
  const found = findOdooId(kind, id);
  if (!found) throw missing(id);
  return found;
};

const toHex = (character) => `%${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

export const TAG_START = 'POS:warehouse-';

/** What a posting's records carry in Odoo, and are found by. It goes through Odoo's HTML fields unchanged. */
export const tagOf = ({ store, reference }) => `POS:${store.id}:${reference.replace(/[^\w:.~/-]/g, toHex)}`;

export const tagsIn = (text) => (text || '').match(/POS:warehouse-\d+:[\w:.~/%-]+/g) ?? [];

export const toHtml = (text) =>
  text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`).replaceAll('\n', '<br>');

/** Odoo's figures are binary floats, whose noise lies far below these places. */
export const toQuantity = (float) => toPlain(new Decimal(float.toFixed(6)).round(3));
export const toPrice = (float) => toPlain(float.toFixed(6));
export const toFloat = (decimal) => new Decimal(decimal).toNumber();

/** Odoo's times are in UTC, to the second. */
export const toOdooTime = (instant) => new Date(instant).toISOString().slice(0, 19).replace('T', ' ');
export const fromOdooTime = (text) => Date.parse(`${text.replace(' ', 'T')}Z`);

export const byId = (rows) => new Map(rows.map((row) => [row.id, row]));
export const distinct = (values) => [...new Set(values.filter(Boolean))];

// Odoo's commands for a list of linked records.
export const added = (values) => [0, 0, values];
export const changed = (id, values) => [1, id, values];
export const linked = (id) => [4, id];

export const WITH_ARCHIVED = { active_test: false };
