import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 16 MiB a hash: OWASP's choice for little memory is this N with p = 5.
export const PASSWORD_COST = Object.freeze({ N: 2 ** 14, r: 8, p: 5 });

const derive = (password, salt, cost) => promisify(scrypt)(password.normalize('NFKC'), salt, 32, cost);

export const hashPassword = async (password, { N, r, p } = PASSWORD_COST) => {
  const salt = randomBytes(16).toString('hex');
  return ['scrypt', N, r, p, salt, (await derive(password, salt, { N, r, p })).toString('hex')].join('$');
};

export const matchesPassword = async (password, stored) => {
  const [, N, r, p, salt, hash] = stored.split('$');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(hash, 'hex'));
};
