import { saveRefunds } from './refundList.js';

export const feed = {
  refundRequests: {
    apply: saveRefunds,
    // Replays make again the requests that the restored server has lost.
    reset: async (tx, storeId) => {
      await tx.run("DELETE FROM refund_requests WHERE store_id = ? AND status <> 'queued'", [storeId]);
      tx.touch('refunds');
    },
  },
};
