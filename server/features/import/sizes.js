import { LIMITS, Refusal } from '../../../rules/index.js';

const MEBIBYTE = 2 ** 20;

export const tooManyRows = () =>
  new Refusal(
    'too_large',
    `The file has more than ${LIMITS.importRows} rows. Split it, and import each part.`,
  );

export const refuseSize = (what, bytes, limit) => {
  if (bytes <= limit) return;
  throw new Refusal(
    'too_large',
    `${what} ${Math.ceil(bytes / MEBIBYTE)} MiB, and the limit is ${limit / MEBIBYTE} MiB. Split it, and import each part.`,
  );
};
