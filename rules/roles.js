export const ROLES = Object.freeze(['cashier', 'receiver', 'picker', 'counter', 'manager']);

/** Who may use each part of the product. Home's tiles and the server's checks both read this table. */
export const ACCESS = Object.freeze({
  till: ['cashier', 'manager'],
  history: ['cashier', 'manager'],
  receiving: ['receiver', 'manager'],
  picking: ['picker', 'manager'],
  counting: ['counter', 'manager'],
  moving: ['receiver', 'picker', 'counter', 'manager'],
  stock: ROLES,
  sync: ROLES,
  settings: ROLES,
  management: ['manager'],
});

export const hasRole = (user, roles) => user.roles.some((role) => roles.includes(role));
