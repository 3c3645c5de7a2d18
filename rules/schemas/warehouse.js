/** Outbox payload schemas by entity type. */
export const payloads = {};
