import { useState } from 'react';
import { Refusal } from '../../../../rules/index.js';
import ErrorNotice from '../../components/ErrorNotice';
import { scanFeedback } from '../../devices/scanFeedback';
import { useScan } from '../../hooks/useScan';
import ScanBar from './ScanBar';

/** Takes the codes of documents from any source. `onCode` refuses one by throwing a Refusal. */
const CodeScanner = ({ onCode, ...bar }) => {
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
      <ErrorNotice className="mx-4 mb-2" error={refusal} />
    </>
  );
};

export default CodeScanner;
