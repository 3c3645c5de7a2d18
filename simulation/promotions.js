// The model's own account of the demo's promotions, unit by unit. Amounts are in cents.

const TEAS = { 'off-001': 600, 'off-002': 400, 'off-003': 200 };
const CRACKERS = { 'off-006': 200, 'off-007': 220 };
export const NOUGAT = 'off-004';
const JUICE = 'off-005';

export const PROMOTED = [...Object.keys(TEAS), ...Object.keys(CRACKERS), NOUGAT, JUICE];

const countOf = (lines, id) =>
  lines.filter(({ productId }) => productId === id).reduce((count, { qty }) => count + Number(qty), 0);

const inThrees = (lines, prices, savingOf) => {
  const units = Object.entries(prices)
    .flatMap(([id, price]) => Array(countOf(lines, id)).fill(price))
    .sort((a, b) => b - a);
  let saved = 0;
  while (units.length >= 3) saved += savingOf(units.splice(0, 3));
  return saved;
};

/** Only nougat is marked down: 30% of the 3.00 that its promotion leaves. */
export const savingsOf = (lines) => {
  const juices = countOf(lines, JUICE);
  const markedDown = lines.filter(({ discount }) => discount?.kind === 'markdown');
  return (
    inThrees(lines, TEAS, ([, , cheapest]) => cheapest) +
    inThrees(lines, CRACKERS, ([a, b, c]) => a + b + c - 500) +
    (juices >= 12 ? juices * 20 : 0) +
    countOf(lines, NOUGAT) * 100 +
    countOf(markedDown, NOUGAT) * 90
  );
};

/** No honest till is ever told that it took off too much. */
export async function* checkSavings({ server }) {
  const flags = await server.db
    .selectFrom('flags')
    .selectAll()
    .where('code', 'like', '%not_in_force')
    .execute();
  for (const { code, entity_id: id } of flags) yield `money: ${id} is flagged ${code}`;
}
