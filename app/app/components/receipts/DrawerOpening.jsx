import { useEffect } from 'react';
import { usePrinter } from '../../hooks/usePrinter';

/** Opens the cash drawer once. A component of its own, so that the printer's progress redraws nothing. */
const DrawerOpening = ({ onFault }) => {
  const { openDrawer } = usePrinter({ onFault });
  useEffect(() => void openDrawer(), [openDrawer]);
  return null;
};

export default DrawerOpening;
