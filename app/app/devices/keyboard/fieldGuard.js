import { createKeyBursts } from '../../data/scanning/keyBursts.js';
import { scanStream } from '../scanStream';

/** What was typed at the caret to turn `before` into `after`; empty for any other edit. */
const insertion = (before, after) => {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start += 1;
  const end = start + after.length - before.length;
  return end > start && after.slice(end) === before.slice(start) ? after.slice(start, end) : '';
};

/** Watches one text field of a phone. `setDraft` gets the text to show while keys are held, and null after. */
export const createFieldGuard = (setDraft) => {
  let field = {};
  // The native field's text. It can still hold the last scan when the next one starts.
  let shown = '';
  let holdsScan = false;

  const bursts = createKeyBursts({
    onScan: (text) => {
      holdsScan = true;
      setDraft(null);
      scanStream.scan(text, 'keyboard');
    },
    onTyped: () => {
      setDraft(null);
      field.onChangeText?.(shown);
    },
  });

  const addedBy = (text) => {
    if (bursts.isHolding()) return insertion(shown, text) || insertion(field.value ?? '', text);
    const added = (holdsScan && insertion(shown, text)) || insertion(field.value ?? '', text);
    // A paste or a suggested word arrives whole, while a key that replaces a selection is all that is left.
    if (added.length === 1) return added;
    return text.length === 1 && !field.value?.startsWith(text) ? text : '';
  };

  return {
    flush: () => void bursts.flush(),

    follow(latest) {
      field = latest;
    },

    change(text) {
      const added = addedBy(text);
      const at = performance.now();
      holdsScan = false;
      // A field of several lines gets the suffix as text.
      if (/^[\n\t]$/.test(added) && bursts.suffix(at)) {
        shown = text;
        return;
      }
      if (!added) bursts.flush();
      shown = text;
      if (added) {
        setDraft(text);
        [...added].forEach((character) => bursts.add({ text: character, at }));
      } else field.onChangeText?.(text);
    },

    submit(event) {
      if (!bursts.suffix(performance.now())) field.onSubmitEditing?.(event);
    },
  };
};
