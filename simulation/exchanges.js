const onDisk = ({ disk }, id) => disk.read('SELECT record FROM ledger WHERE id = ?', id)[0]?.record;

/** Adds to the model's take-backs the return of each exchange whose sale a till booked. */
export const noteFinishedExchanges = ({ exchanges, model: { carts, takeBacks } }) => {
  for (const [id, { cartId, ...takeBack }] of exchanges) {
    const sale = JSON.parse(onDisk(takeBack.till, cartId) ?? null);
    if (sale?.exchange?.returnId === id) takeBacks.set(id, { ...takeBack, at: carts.get(cartId).at });
  }
};

/** What an exchange takes from its return is what pays its sale, and no money moves both ways. An account is no money. */
export function* checkExchanges({ exchanges, model }, { tenders }) {
  const through = (id, isWanted) =>
    tenders
      .filter((row) => row.entry_id === id && isWanted(row.method))
      .reduce((total, row) => total + row.amount_minor, 0);
  for (const [id, { cartId }] of exchanges) {
    if (!model.takeBacks.has(id)) continue;
    const [out, paid] = [id, cartId].map((entry) => through(entry, (method) => method === 'exchange'));
    if (out + paid !== 0) yield `money: the exchange ${cartId} took ${-out} and paid ${paid}`;
    const moved = [id, cartId].map((entry) =>
      through(entry, (method) => !['exchange', 'account'].includes(method)),
    );
    if (!moved.includes(0)) yield `money: the exchange ${cartId} moved more than its difference`;
  }
}
