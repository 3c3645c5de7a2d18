import { useEffect, useLayoutEffect, useState } from 'react';
import { createFieldGuard } from '../devices/keyboard/fieldGuard';

/**
 * The props that keep a reader out of a text field. A phone gives a focused field every key, so the field shows
 * them as a draft, and its owner hears of them only once they prove to be a person's.
 */
export const useScanGuard = (field) => {
  const [draft, setDraft] = useState(null);
  const [guard] = useState(() => createFieldGuard(setDraft));

  useLayoutEffect(() => guard.follow(field));
  useEffect(() => guard.flush, [guard]);

  return { value: draft ?? field.value, onChangeText: guard.change, onSubmitEditing: guard.submit };
};
