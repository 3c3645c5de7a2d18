import { startTerminal } from '../testing/terminal.js';

const MOVES_MONEY = ['approve', 'hangUp'];

/**
 * A real TCP terminal, and the money that it really moved. The customer whose id is in `waiting` shows their card
 * whenever asked, and so does one who has shown it before, so a second request for one id would charge twice.
 * One whose id is in `slow` keeps the terminal waiting until `answerLate`.
 */
export const openBank = async (dice) => {
  const terminal = await startTerminal();
  const moves = [];
  const waiting = new Set();
  const slow = new Set();
  let stalled = null;
  const hasMoved = (id) => moves.some((move) => move.id === id);

  const settle = (about, requests, behaviour) => {
    for (const request of MOVES_MONEY.includes(behaviour) ? requests : []) {
      const [, isCredit, cents] = /CD001(\d)CB\d{3}(\d+)$/.exec(request);
      moves.push({ ...about, isCredit: isCredit === '1', cents: Number(cents) });
    }
  };

  return {
    terminal,
    moves,
    waiting,
    slow,
    hasMoved,

    /** The slow customer is done at last. False if the terminal was never asked. */
    async answerLate(behaviour) {
      slow.clear();
      if (!stalled) return false;
      const { about, requests, ended } = stalled;
      stalled = null;
      await terminal.answer(behaviour);
      await ended;
      settle(about, requests, behaviour);
      return true;
    },

    /**
     * Watches the terminal while the server deals with one request about the transaction `about.id`.
     * `hangUps()` resolves once the server has no more business with the terminal.
     */
    async during(about, send, hangUps) {
      if (stalled) return send();
      if (slow.has(about.id)) {
        terminal.behaviour = 'stall';
        const answer = await send();
        const ended = hangUps();
        await Promise.race([ended, terminal.asked()]);
        const requests = terminal.requests.splice(0);
        if (requests.length > 0) stalled = { about, requests, ended };
        return answer;
      }
      const isPresent = waiting.has(about.id) || waiting.has(about.requestId) || hasMoved(about.id);
      terminal.behaviour = isPresent
        ? dice.weighted([
            [16, 'approve'],
            [2, 'decline'],
            [1, 'hangUp'],
            [1, 'acknowledgeOnly'],
          ])
        : 'redKey';
      const result = await send();
      await hangUps();
      settle(about, terminal.requests.splice(0), terminal.behaviour);
      return result;
    },
  };
};
