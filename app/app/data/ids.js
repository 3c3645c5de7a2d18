import { nanoid } from 'nanoid';
import { sha256Hex } from '../../../rules/index.js';

/**
 * A new id: the time, then 78 random bits. Ids made together sort together, so a batch of sales writes a few pages
 * of each index, here and on the server, where random ids would write one page each.
 */
export const timeOrderedId = () => Date.now().toString(36) + nanoid(13);

// No I, L, O or U: these are read aloud and typed from paper.
const CODE_LETTERS = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

// From the device's own id, so that tills need no server to keep their receipt numbers apart.
export const tillCodeOf = (deviceId) =>
  sha256Hex(deviceId)
    .slice(0, 10)
    .replace(/../g, (byte) => CODE_LETTERS[parseInt(byte, 16) % CODE_LETTERS.length]);
