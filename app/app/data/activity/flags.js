// Flags are the server's alone, so all of this needs the network.

const storeUrl = (storeId) => `/stores/${encodeURIComponent(storeId)}`;

export const countUnseenFlags = async (data) =>
  (await data.api({ url: '/flags', params: { storeId: data.storeId(), unseen: true, limit: 1 } }))
    .unseenCount;

export const markFlagSeen = (data, { storeId, seq }, { andEarlier } = {}) =>
  data.api({ method: 'POST', url: `${storeUrl(storeId)}/flags/seen`, data: { seq, andEarlier } });

export const readClosing = async (data, { storeId, entityId }) =>
  (await data.api({ url: `${storeUrl(storeId)}/closings`, params: { closingId: entityId } })).closings[0];

/** The newest entry of the log about a flag's record, if there is one. */
export const readLastEntry = async (data, { storeId, entityId }) =>
  (await data.api({ url: '/audit', params: { storeId, entityId, limit: 1 } })).entries[0];
