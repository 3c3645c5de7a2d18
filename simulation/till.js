import { setImmediate as nextTurn } from 'node:timers/promises';
import { readPin } from '../app/app/data/session/pins.js';
import { Refusal, signApproval, stretch } from '../rules/index.js';
import { DEMO_PASSWORD, DEMO_PIN } from '../server/demo/index.js';
import { startDevice } from '../testing/device.js';
import { createDisk, Killed } from './disk.js';

export const STORE_ID = 'store-1';

const isMishap = (error) => error instanceof Killed || error.code === 'SQLITE_FULL';

/** One device of the shop, running the app's real data layer, and the person who keeps it going. */
export const openTill = async (world, { name, username, hasWildClock = false }) => {
  const { server, dice, network } = world;
  const disk = createDisk(world.sabotage.disk);
  const onError = (error) => isMishap(error) || world.problems.push(`${name}: ${error.stack}`);
  const device = await startDevice({
    server,
    driver: disk.driver,
    username: null,
    storeId: STORE_ID,
    newId: dice.newId,
    onError,
  });
  // No device has the right time when it leaves its box.
  device.clock.shift(dice.between(-180, 180) * 60_000);
  await device.signIn(username);
  device.network.intercept = (request) =>
    disk.isKilled() ? Promise.reject(new Killed()) : network.carry(request);

  const recipe = await readPin(device.vault, STORE_ID, 'manager');
  const pinKey = await stretch(DEMO_PIN, recipe);

  const till = {
    name,
    device,
    disk,
    hasWildClock,
    get data() {
      return device.data;
    },

    async restart() {
      disk.killIn(0);
      // Whatever the old app still had under way meets the dead disk first.
      await nextTurn();
      disk.recover();
      disk.makeRoom();
      await device.restart();
    },

    /** Runs `work` to its end, to a refusal or to a mishap. Gives `{ result }` only if the person saw it succeed. */
    async survive(work) {
      let outcome = null;
      try {
        outcome = { result: await work() };
      } catch (error) {
        // The app must never build what its own schemas refuse.
        if (error instanceof Refusal && error.code !== 'invalid') world.count(`refusal.${error.code}`);
        else if (isMishap(error)) world.count(error instanceof Killed ? 'mishap.killed' : 'mishap.diskFull');
        else throw error;
      }
      if (!disk.isKilled()) return outcome;
      await till.restart();
      return outcome;
    },

    isSignedIn: () => Boolean(device.data.storeId()),

    signIn: (as = username) =>
      till.survive(async () => {
        await device.data.session.signIn({ username: as, password: DEMO_PASSWORD });
        if (!till.isSignedIn()) await device.data.session.chooseStore(STORE_ID);
      }),

    // Stretching the PIN each time would take most of the run.
    approve: (subject) =>
      signApproval(pinKey, {
        approverId: 'manager',
        salt: recipe.salt,
        at: new Date(device.data.clock.now()).toISOString(),
        subject,
      }),

    /** Like `survive`, and gives the item of that type that the operation left on the disk, if it got that far. */
    async queued(entityType, work) {
      const [{ last }] = disk.read('SELECT coalesce(max(position), 0) AS last FROM outbox');
      const seen = await till.survive(work);
      const [row] = disk.read(
        'SELECT body FROM outbox JOIN outbox_bodies USING (position) WHERE position > ? AND entity_type = ?',
        last,
        entityType,
      );
      if (seen && !row) world.problems.push(`${name} showed a ${entityType} as done, and queued nothing`);
      if (row) world.count(`done.${entityType}`);
      return row && JSON.parse(row.body);
    },
  };
  return till;
};
