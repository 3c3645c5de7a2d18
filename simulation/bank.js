import { startTerminal } from '../testing/terminal.js';

const MOVES_MONEY = ['approve', 'hangUp'];

/**
 * A real TCP terminal, and the money that it really moved. The customer whose id is in `waiting` shows their card
 * whenever asked, and so does one who has shown it before, so a second request for one id would charge twice.
 */
export const openBank = async (dice) => {
  const terminal = await startTerminal();
  const moves = [];
  const waiting = new Set();
  const hasMoved = (id) => moves.some((move) => move.id === id);

  return {
    terminal,
    moves,
    waiting,
    hasMoved,

    /** Watches the terminal while the server deals with one request about the transaction `about.id`. */
    async during(about, work) {
      const isPresent = waiting.has(about.id) || waiting.has(about.requestId) || hasMoved(about.id);
      terminal.behaviour = isPresent
        ? dice.weighted([
            [16, 'approve'],
            [2, 'decline'],
            [1, 'hangUp'],
            [1, 'acknowledgeOnly'],
          ])
        : 'redKey';
      const result = await work();
      for (const request of terminal.requests.splice(0)) {
        if (!MOVES_MONEY.includes(terminal.behaviour)) continue;
        const [, isCredit, cents] = /CD001(\d)CB\d{3}(\d+)$/.exec(request);
        moves.push({ ...about, isCredit: isCredit === '1', cents: Number(cents) });
      }
      return result;
    },
  };
};
