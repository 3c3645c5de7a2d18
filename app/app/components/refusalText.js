export const refusalText = (t, { code, name }) => t([`erp.causes.${code}`, 'errors.erp_refused'], { name });
