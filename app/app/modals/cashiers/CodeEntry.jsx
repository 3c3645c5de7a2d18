import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import NumberPad from '../../components/NumberPad';
import PinReadout from '../../components/PinReadout';
import { CODE_DIGITS } from '../../data/session/shortCodes.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';

/** Asks for `user`'s short code. Its last digit hands them the till. */
const CodeEntry = ({ user, onCancel }) => {
  const { t } = useTranslation();
  const data = useData();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState(null);

  const submit = useAction((typed) => data.session.changeCashier({ userId: user.id, code: typed }), {
    onError: (_error, text) => {
      setCode('');
      setProblem(text);
    },
  });

  const handleChange = (typed) => {
    setCode(typed);
    setProblem(null);
    if (typed.length === CODE_DIGITS) submit.run(typed);
  };

  const label = t('cashiers.codeOf', { name: user.displayName });
  return (
    <Dialog
      title={user.displayName}
      onClose={onCancel}
      readout={<PinReadout label={label} length={code.length} fewest={CODE_DIGITS} problem={problem} />}
      keypad={<NumberPad digitsOnly maxLength={CODE_DIGITS} value={code} onChange={handleChange} />}
    />
  );
};

export default CodeEntry;
