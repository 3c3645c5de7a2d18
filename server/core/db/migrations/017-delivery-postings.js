import { sql } from 'kysely';

export const up = (db) => sql`update erp_postings set kind = 'delivery' where kind = 'receipt'`.execute(db);
