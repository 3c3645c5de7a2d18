import { useMemo, useRef, useState } from 'react';

/** Brings the line that was scanned last to the top of its list, so a scan shows however long the list is. */
export const useLastScanned = (allLines) => {
  const listRef = useRef(null);
  const [lastId, setId] = useState(null);
  const lines = useMemo(
    () => [
      ...allLines.filter(({ productId }) => productId === lastId),
      ...allLines.filter(({ productId }) => productId !== lastId),
    ],
    [allLines, lastId],
  );
  const setLastId = (productId) => {
    setId(productId);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  };
  return { listRef, lines, lastId, setLastId };
};
