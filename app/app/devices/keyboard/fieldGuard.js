import { createKeyBursts } from '../../data/scanning/keyBursts.js';
import { scanStream } from '../scanStream';

// Android joins the keys of one frame, so several can arrive as one change. So does a word from the soft keyboard.
const PART_OF_CODE = /^\S*\d\S*$/;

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

  const nextKeys = (text) => insertion(shown, text) || insertion(field.value ?? '', text);

  const firstKeys = (text) => {
    const value = field.value ?? '';
    const isErasure = text.length > 1 && insertion(text, value).length === 1;
    if (isErasure) return '';
    // Keys that replace a selection are all that is left.
    const added = (holdsScan && insertion(shown, text)) || insertion(value, text) || text;
    return added.length === 1 || PART_OF_CODE.test(added) ? added : '';
  };

  return {
    flush: () => void bursts.flush(),

    follow(latest) {
      field = latest;
    },

    change(text) {
      const mayBePasted = !bursts.isHolding();
      const added = mayBePasted ? firstKeys(text) : nextKeys(text);
      const at = performance.now();
      if (!added) bursts.flush();
      holdsScan = false;
      shown = text;
      if (added) {
        setDraft(text);
        [...added].forEach((character) => bursts.add({ text: character, at, mayBePasted }));
      } else field.onChangeText?.(text);
    },

    submit(event) {
      // Android reports a hardware Enter twice, as the key goes down and as it comes up.
      const repeatsSuffix = holdsScan && event?.nativeEvent.text === shown;
      if (!repeatsSuffix && !bursts.suffix(performance.now())) field.onSubmitEditing?.(event);
    },
  };
};
