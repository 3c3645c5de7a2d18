/** A refusal with no cause comes in the ERP's own words. */
export const refusalText = (t, { reason, cause }) =>
  cause ? t([`erp.causes.${cause.code}`, 'errors.erp_refused'], { name: cause.name }) : reason;
