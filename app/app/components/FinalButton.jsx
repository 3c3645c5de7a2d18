import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useIsFront } from '../hooks/useIsFront';
import { useTapGuard } from '../hooks/useTapGuard';
import ActionButton from './ActionButton';

/**
 * An action that can't be undone. It rests a moment after a dialog closes over it, since the second half of a double
 * tap on the dialog's own button may land on it. One that was disabled meanwhile, as under a receipt, needs no rest.
 */
const FinalButton = ({ disabled = false, ...button }) => {
  const front = useIsFront();
  const [guard, rest] = useTapGuard();
  const exposed = useRef(!disabled);
  const handleUncovered = useEffectEvent(() => exposed.current && rest());

  useLayoutEffect(() => {
    if (front) handleUncovered();
  }, [front]);
  useLayoutEffect(() => {
    exposed.current = !disabled && (front || exposed.current);
  }, [front, disabled]);

  return <ActionButton disabled={disabled} resting={Boolean(guard)} {...button} />;
};

export default FinalButton;
