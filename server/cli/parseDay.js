import { InvalidArgumentError } from 'commander';
import { isMatch } from 'date-fns/isMatch';

/** Reads a command's `--from` or `--to`. */
export const parseDay = (text) => {
  if (text.length !== 10 || !isMatch(text, 'yyyy-MM-dd')) {
    throw new InvalidArgumentError('It must be a date such as 2026-07-14.');
  }
  return text;
};
