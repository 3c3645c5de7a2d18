import { rmSync } from 'node:fs';
import { sql } from 'kysely';
import { listQueue, resolveItem, retryItems } from '../app/app/data/outbox/queue.js';
import { MAX_ATTEMPTS } from '../rules/index.js';
import { linkTerminal } from '../server/company/stores/terminals.js';
import { listLocations } from '../server/company/products/locations.js';
import { DEMO_PRODUCTS, demoLocations, openingStock } from '../server/demo/catalog.js';
import { saveStore } from '../server/company/stores/stores.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { createClock, startServer } from '../testing/server.js';
import { openBank } from './bank.js';
import { checkQueues, checkWorld } from './checks.js';
import { createDice } from './dice.js';
import { createModel } from './model.js';
import { createNetwork } from './network.js';
import { SABOTAGE } from './sabotage.js';
import { STEPS } from './steps/index.js';
import { CONFLICTS } from './steps/mishaps.js';
import { closeCashUp, finishCart } from './steps/selling.js';
import { openTill, STORE_ID } from './till.js';

const TILLS = [
  { name: 'the front till', username: 'cashier' },
  { name: 'the office tablet', username: 'manager' },
  { name: 'the stockroom phone', username: 'manager' },
  { name: 'the phone with a wild clock', username: 'manager', hasWildClock: true },
];
const GOODS = 16;

const openWorld = async (seed, sabotage) => {
  const dice = createDice(seed);
  const tally = {};
  const server = await startServer({
    clock: createClock('2026-10-20T07:00:00Z'),
    newId: dice.newId,
    config: { cardWaitMs: 0 },
    persistent: true,
    listen: false,
    jobs: false,
  });
  // No power is cut here, so waiting for the disk would only make the run slow.
  const hurry = () => sql`pragma synchronous = off`.execute(server.db);
  await hurry();
  const bank = await openBank(dice);
  const store = await writeStore(server.services, STORE_ID, async (write) => {
    await linkTerminal(write, { ...bank.terminal, id: 'T1' });
    await saveStore(write, { cashRounding: dice.pick([null, '0.05']) });
    return write.store;
  });

  const goods = DEMO_PRODUCTS.filter(({ unit }) => unit !== 'kg')
    .slice(0, GOODS)
    .map(({ id }) => id);
  const [countedGoods, neverCounted] = [goods.slice(0, GOODS / 2), goods.slice(GOODS / 2)];
  const world = {
    dice,
    server,
    bank,
    sabotage,
    tally,
    count: (event) => (tally[event] = (tally[event] ?? 0) + 1),
    problems: [],
    model: createModel(openingStock(demoLocations(STORE_ID))),
    documents: new Map(),
    /** By the id of its return, each exchange that was begun: a take-back, with the `cartId` of its sale. */
    exchanges: new Map(),
    backup: { folder: `${server.storage.config.data}.backup` },
    floorId: store.salesLocationId,
    binId: (await listLocations(server.db, STORE_ID)).find(({ id }) => id !== store.salesLocationId).id,
    goods,
    countedGoods,
    // After several unseen jumps of its clock, nobody can tell whether a sale came before a count or after it.
    goodsFor: (till) => (till.hasWildClock ? neverCounted : goods),
    startServer: () => server.start().then(hurry),
    tills: [],
  };
  world.network = createNetwork({ ...world, tamper: sabotage.tamper ?? ((send) => send) });
  for (const till of TILLS) world.tills.push(await openTill(world, till));
  return world;
};

const syncAll = async ({ tills }, rounds) => {
  for (let round = 0; round < rounds; round += 1) {
    for (const till of tills) {
      await retryItems(
        till.data,
        (await listQueue(till.data)).filter(({ failed }) => failed && round === 0).map(({ id }) => id),
      );
      await till.data.sync.once();
    }
  }
};

/** The network mends, and a manager closes every till and deals with the conflicts. */
const endTheDay = async (world) => {
  const { network, tills, server } = world;
  network.heal();
  while (await network.deliverOneLate());
  for (const till of tills) {
    server.clock.advance(5000);
    till.device.network.offline = false;
    await till.restart();
    await till.signIn('manager');
    await till.data.sync.once();
    for (let tries = 0; tries < 10; tries += 1) await till.survive(() => finishCart(world, till));
    await closeCashUp(world, till);
  }
  for (let hadConflict = true; hadConflict;) {
    await syncAll(world, MAX_ATTEMPTS + 1);
    for await (const problem of checkQueues(world)) world.problems.push(problem);
    hadConflict = false;
    for (const till of tills) {
      for (const { id, lastError, resolvable } of await listQueue(till.data)) {
        if (!resolvable || !CONFLICTS.includes(lastError.code)) continue;
        await resolveItem(till.data, id);
        hadConflict = true;
      }
    }
  }
};

/** Lives through `operations` steps of one shop. Gives its `problems`, and a `tally` of what happened. */
export const simulate = async ({ seed, operations, sabotage, trace, steps = STEPS }) => {
  const world = await openWorld(seed, SABOTAGE[sabotage] ?? {});
  const { dice, server, tills, problems } = world;
  try {
    for (let done = 0; done < operations; done += 1) {
      server.clock.advance(dice.between(5, 120) * 1000);
      const till = dice.pick(tills);
      const step = dice.weighted(steps);
      trace?.(`${done} ${new Date(server.clock.now()).toISOString()} ${till.name}: ${step.name}`);
      if (!till.isSignedIn()) await till.signIn();
      // Out of its 72 hours, a device is carried back to the network sooner or later.
      if (till.isSignedIn()) await step(world, till);
      else till.device.network.offline = dice.oneIn(2);
    }
    await endTheDay(world);
    for await (const problem of checkWorld(world)) problems.push(problem);
  } catch (error) {
    problems.push(`crash: ${error.stack}`);
  }
  for (const till of tills) await till.device.stop();
  await server.stop();
  await world.bank.terminal.close();
  rmSync(world.backup.folder, { recursive: true, force: true });
  return { problems, tally: world.tally };
};
