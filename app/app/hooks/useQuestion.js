import { useState } from 'react';

/** `[question, ask]`. While `ask(props)` waits, `question` is those props and the `onAnswer` that resolves it. */
export const useQuestion = () => {
  const [question, setQuestion] = useState(null);

  const ask = async (props) => {
    const answer = await new Promise((onAnswer) => setQuestion({ ...props, onAnswer }));
    setQuestion(null);
    return answer;
  };
  return [question, ask];
};
