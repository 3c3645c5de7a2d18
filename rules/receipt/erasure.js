import { sha256Hex } from '../digest.js';

/** How an erasure names an address without holding it, so that it can travel to every device. */
export const addressDigest = (salt, email, digest = sha256Hex) => digest(`${salt}:${email.toLowerCase()}`);

/** An erasure covers the receipts made until then. A customer may give their address again afterwards. */
export const isErasedBy = (erasure, { email, createdAt }, digest) =>
  Date.parse(createdAt) <= Date.parse(erasure.at) &&
  addressDigest(erasure.salt, email, digest) === erasure.digest;
