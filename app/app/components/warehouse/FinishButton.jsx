import { useEffect, useState } from 'react';
import { useIsFront } from '../../hooks/useIsFront';
import ActionButton from '../ActionButton';

const DOUBLE_TAP_MS = 400;

/** An action that can't be undone. It rests a moment after a dialog closes, whose own button sat on the same spot. */
const FinishButton = ({ label, action }) => {
  const front = useIsFront();
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(front), front ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [front]);

  return <ActionButton large label={label} disabled={!ready} busy={action.busy} onPress={action.run} />;
};

export default FinishButton;
