import { useState } from 'react';
import { Refusal } from '../../../../rules/index.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useErrorText } from '../../hooks/useErrorText';
import { useScan } from '../../hooks/useScan';
import Notice from '../../components/Notice';
import ScanBar from './ScanBar';

/** Takes the codes of documents from any source. `onCode` refuses one by throwing a Refusal. */
const CodeScanner = ({ onCode, ...bar }) => {
  const errorText = useErrorText();
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState(null);

  useScan(async (code) => {
    setRefusal(null);
    try {
      await onCode(code);
      scanFeedback('accepted');
    } catch (error) {
      setRefusal(error);
      scanFeedback('refused');
      if (!(error instanceof Refusal)) throw error;
    }
  });

  return (
    <>
      <ScanBar text={text} onText={setText} {...bar} />
      {refusal && <Notice tone="bad" className="mx-4 mb-2" message={errorText(refusal)} />}
    </>
  );
};

export default CodeScanner;
