import { hash } from 'node:crypto';

/** The same result as the rules' portable SHA-256, many times faster. */
export const nativeSha256 = (text) => hash('sha256', text);
