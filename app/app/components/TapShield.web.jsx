import { useEffect } from 'react';
import { createPortal } from 'react-dom';
import { noteTap, useShield } from './secondTap';

// A browser's dialogs are children of the body, at 9999.
const ABOVE_DIALOGS = { position: 'fixed', zIndex: 10_000 };

const handlePointerUp = ({ clientX, clientY }) => noteTap(clientX, clientY);
const keepFocus = (event) => event.preventDefault();

const TapShield = ({ children }) => {
  const square = useShield((shield) => shield.square);

  useEffect(() => {
    document.addEventListener('pointerup', handlePointerUp, true);
    return () => document.removeEventListener('pointerup', handlePointerUp, true);
  }, []);

  return (
    <>
      {children}
      {square &&
        createPortal(<div style={{ ...ABOVE_DIALOGS, ...square }} onMouseDown={keepFocus} />, document.body)}
    </>
  );
};

export default TapShield;
