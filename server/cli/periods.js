import { InvalidArgumentError } from 'commander';
import { isMatch } from 'date-fns/isMatch';
import { Refusal } from '../../rules/index.js';
import { getStore } from '../core/db/stores.js';

/** Reads a command's `--from` or `--to`. */
export const parseDay = (text) => {
  if (text.length !== 10 || !isMatch(text, 'yyyy-MM-dd')) {
    throw new InvalidArgumentError('It must be a date such as 2026-07-14.');
  }
  return text;
};

/** Reads a command's `--store`. */
export const namedStore = async (db, id) => {
  const store = await getStore(db, id);
  if (!store) throw new Refusal('store_not_found', `There is no store ${id}.`);
  return store;
};
