import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// 8 MiB a hash, since each worker thread keeps that much once it has hashed. The high p makes up the work.
const PASSWORD_COST = Object.freeze({ N: 2 ** 13, r: 8, p: 10 });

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
