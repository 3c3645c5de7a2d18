import { findDocument, putDocument } from './documents.js';

/**
 * Keeps a document's `workers`: who has started it, and on which device. It informs and reserves nothing, so a word
 * that comes after its round has ended is dropped and never refused.
 */
export const progressHandler = ({ table, roles, isOpenAt }) => ({
  roles,
  async apply(write, { payload, authorId, deviceId }) {
    const stored = await findDocument(write, table, payload.documentId);
    if (!stored || stored.removed || !isOpenAt(stored.document, payload.revision)) return;
    const others = (stored.document.workers ?? []).filter((worker) => worker.deviceId !== deviceId);
    const workers = payload.status === 'started' ? [...others, { deviceId, userId: authorId }] : others;
    await putDocument(write, table, {
      ...stored.document,
      workers: workers.length > 0 ? workers : undefined,
    });
  },
});
