const FIRST_DELAY_MS = 1000;
// Short enough that a device is synced within a minute of the network's return, even if the platform says nothing.
const LONGEST_DELAY_MS = 20_000;

/**
 * Runs `step` over and over until stopped. It answers 'again', 'rest' (until woken) or 'failed', which like an
 * exception waits a growing, jittered delay, so that a chain's tills don't all return in the same second.
 */
export const startLoop = (step, { random, onError }) => {
  let running = true;
  let woken = false;
  let endSleep = () => {};

  const sleep = (delayMs) =>
    new Promise((resolve) => {
      const timer = delayMs === undefined ? undefined : setTimeout(resolve, delayMs);
      endSleep = () => resolve(clearTimeout(timer));
    });

  const run = async () => {
    let failures = 0;
    while (running) {
      woken = false;
      const outcome = await step().catch((error) => {
        if (running) onError(error);
        return 'failed';
      });
      failures = outcome === 'failed' ? failures + 1 : 0;
      if (!running || woken || outcome === 'again') continue;
      const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failures - 1), LONGEST_DELAY_MS) * (0.5 + random() / 2);
      await sleep(outcome === 'rest' ? undefined : delayMs);
    }
  };
  const finished = run();

  return {
    wake: () => {
      woken = true;
      endSleep();
    },
    stop: () => {
      running = false;
      endSleep();
      return finished;
    },
  };
};
