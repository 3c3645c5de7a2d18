// An action is `<subject>.<verb>`, and its locale key has an underscore for the point.
const SUBJECTS = {
  sales: 'sale return exchange payout history',
  cart: 'cart',
  payments: 'payment card refund',
  cash: 'till',
  documents: 'receipt invoice credit_note',
  customers: 'customer customers account balance giftCard',
  receiving: 'delivery deliveries',
  picking: 'pick pickOrders',
  counting: 'count',
  stock: 'stock location',
  catalog: 'catalog promotion markdownKey priceList',
  people: 'session token user pin approval language',
  devices: 'device printer reader terminal',
  store: 'store server erp partner archive backup outbox item flag',
};

/** The actions that have `words` (by locale key), as `{ group, action, label }` in the order of their groups. */
export const groupActions = (words) =>
  Object.entries(SUBJECTS).flatMap(([group, subjects]) =>
    subjects.split(' ').flatMap((subject) =>
      Object.entries(words)
        .filter(([key]) => key.startsWith(`${subject}_`))
        .map(([key, label]) => ({ group, action: `${subject}.${key.slice(subject.length + 1)}`, label })),
    ),
  );
