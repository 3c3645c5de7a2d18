import { COUNT_TOPICS, listCounts } from './counts.js';
import { DELIVERY, listDocuments, PICK } from './documents.js';

const unfinished = (kind, finished) => ({
  count: async (data) => (await listDocuments(data, kind)).filter(({ status }) => status !== finished).length,
  topics: [kind, 'outbox'],
});

export const deliveriesToReceive = unfinished(DELIVERY, 'validated');

export const ordersToPick = unfinished(PICK, 'completed');

export const countsInProgress = {
  count: async (data) => (await listCounts(data)).filter(({ status }) => status === 'draft').length,
  topics: COUNT_TOPICS,
};
