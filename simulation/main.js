import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { Command, Option } from 'commander';
import { SABOTAGE } from './sabotage.js';
import { simulate } from './world.js';

const OPERATIONS_PER_SHOP = 2000;
const SHOWN_PROBLEMS = 5;

const runShops = async ({ seeds, sabotage, trace }) => {
  for (const seed of seeds) {
    const outcome = await simulate({
      seed,
      sabotage,
      operations: OPERATIONS_PER_SHOP,
      trace: trace && console.log,
    });
    parentPort.postMessage({ seed, ...outcome });
  }
};

const main = async ({ operations, seed: firstSeed, workers, ...options }) => {
  const seeds = Array.from(
    { length: Math.ceil(operations / OPERATIONS_PER_SHOP) },
    (_, index) => firstSeed + index,
  );
  const totals = {};
  let failed = 0;
  const onShop = ({ seed, problems, tally }) => {
    for (const [event, times] of Object.entries(tally)) totals[event] = (totals[event] ?? 0) + times;
    if (problems.length === 0) return;
    failed += 1;
    console.log(
      `Seed ${seed}, replayed by: npm run simulate -- --seed ${seed} --operations ${OPERATIONS_PER_SHOP}`,
    );
    for (const problem of problems.slice(0, SHOWN_PROBLEMS)) console.log(`  ${problem}`);
  };
  const runWorker = (_, worker) =>
    new Promise((resolve, reject) => {
      const share = seeds.filter((_seed, index) => index % workers === worker);
      new Worker(new URL(import.meta.url), { workerData: { ...options, seeds: share } })
        .on('message', onShop)
        .on('error', reject)
        .on('exit', resolve);
    });
  await Promise.all(Array.from({ length: Math.min(workers, seeds.length) }, runWorker));

  for (const event of Object.keys(totals).sort())
    console.log(`${String(totals[event]).padStart(9)}  ${event}`);
  console.log(
    `${seeds.length * OPERATIONS_PER_SHOP} operations in ${seeds.length} shops; ${failed} with problems`,
  );
  process.exitCode = failed > 0 ? 1 : 0;
};

if (isMainThread) {
  await new Command('simulate')
    .option('--operations <count>', `in shops of ${OPERATIONS_PER_SHOP} each`, Number, 1_000_000)
    .option('--seed <number>', "the first shop's seed", Number, 1)
    .option('--workers <count>', 'shops run at once', Number, availableParallelism())
    .option('--trace', 'print every step')
    .addOption(new Option('--sabotage <what>', 'break this on purpose').choices(Object.keys(SABOTAGE)))
    .action(main)
    .parseAsync();
} else {
  await runShops(workerData);
}
