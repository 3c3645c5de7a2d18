import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Every choice of a simulation comes from here, so that its seed replays it. */
export const createDice = (seed) => {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (low, high) => uniformInt(generator, low, high);
  const pick = (list) => (list.length > 0 ? list[between(0, list.length - 1)] : undefined);
  return {
    between,
    pick,
    oneIn: (times) => between(1, times) === 1,
    /** From `[[weight, value], …]`. */
    weighted: (choices) => {
      let left = between(
        1,
        choices.reduce((total, [weight]) => total + weight, 0),
      );
      return choices.find(([weight]) => (left -= weight) <= 0)[1];
    },
    newId: () => between(0, 2 ** 48).toString(36),
  };
};
