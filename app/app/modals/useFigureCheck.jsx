import { useState } from 'react';
import { isImplausible } from '../../../rules/index.js';
import { useSession } from '../hooks/useSession';
import FigureCheck from './FigureCheck';

/**
 * `[isMeant, dialog]`: render the dialog. `await isMeant({ kind, value, expected?, unit? })` is true at once for a
 * plausible figure (see `isImplausible`). For any other it asks "Is that right?", and gives the answer.
 */
export const useFigureCheck = () => {
  const currency = useSession((session) => session.store?.currency);
  const [question, setQuestion] = useState(null);

  const isMeant = async (figure) => {
    if (!isImplausible({ ...figure, currency })) return true;
    const answer = await new Promise((onAnswer) => setQuestion({ figure, onAnswer }));
    setQuestion(null);
    return answer;
  };

  return [isMeant, question && <FigureCheck {...question} />];
};
