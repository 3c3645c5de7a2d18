import { nanoid } from 'nanoid';

/**
 * A new id: the time, then 78 random bits. Ids made together sort together, so a batch of sales writes a few pages
 * of each index, here and on the server, where random ids would write one page each.
 */
export const timeOrderedId = () => Date.now().toString(36) + nanoid(13);
