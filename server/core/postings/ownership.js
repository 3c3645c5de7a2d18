import { getSetting } from '../db/settings.js';

/** The setting that holds how far the ERP's products have been read. */
export const PRODUCTS_CURSOR = 'erp.products';

/** Asks the database, since a command is not told which connector the server runs. */
export const erpOwnsCatalog = async (db) => Boolean(await getSetting(db, PRODUCTS_CURSOR));
