import { flushSync } from 'react-dom';
import { createKeyBursts } from '../../data/scanning/keyBursts.js';
import { scanStream } from '../scanStream';

const MODIFIERS = ['Shift', 'Control', 'Alt', 'AltGraph', 'Meta', 'CapsLock', 'NumLock'];
const FUNCTION_KEY = /^F\d+$/;
const TEXT_FIELD = 'textarea, input:not([type=checkbox], [type=radio], [type=file])';
// These take digits only from real key presses, so a held key can't be given back to them.
const PICKER = 'select, input[type=date], input[type=time]';
const CONTROL =
  'a, button, input, select, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab]';

const SEARCH_FIELD = 'input[enterkeyhint=search]';

const focusIs = (selector) => document.activeElement?.matches(selector) ?? false;

// Nearly every barcode starts with a digit, so a first letter in a search is shown without waiting to be sure.
const isLikelyTyped = ({ key, target }) =>
  /^[a-z]$/i.test(key) && focusIs(SEARCH_FIELD) && target.selectionStart === target.selectionEnd;

const stop = (event) => {
  event.preventDefault();
  event.stopImmediatePropagation();
};

const isShortcut = (event) => event.metaKey || (event.ctrlKey && !event.getModifierState('AltGraph'));

// A reader sends LF as Ctrl+J, and GS1's separator as Ctrl+].
const isSuffix = (event) => ['Enter', 'Tab'].includes(event.key) || (event.ctrlKey && event.code === 'KeyJ');

const scannedCharacter = (event) => {
  if (event.ctrlKey && event.code === 'BracketRight' && !event.altKey) return '\u001d';
  if (event.key.length !== 1 || isShortcut(event) || event.repeat || event.isComposing) return undefined;
  // A reader presses Shift for a capital, whatever caps lock then makes of it.
  if (!event.getModifierState('CapsLock')) return event.key;
  return event.shiftKey ? event.key.toUpperCase() : event.key.toLowerCase();
};

/**
 * Takes every key before the page does. A reader's become a scan and reach no field or button; a person's are
 * given back a moment later. Returns the function that stops listening.
 */
export const listenToKeys = () => {
  // Enter presses the focused button, unless the person has typed since the focus went there.
  let typedAt = null;

  // Each key is rendered before the next, so that its handler sees the state that the last one left.
  const type = (key) => flushSync(() => scanStream.type(key));

  const giveBack = ({ key }) => {
    if (key.length !== 1) return;
    // The only way to type at the caret that keeps the field's undo history and its length limit.
    if (focusIs(TEXT_FIELD)) document.execCommand('insertText', false, key);
    else if (type(key)) typedAt = document.activeElement;
  };

  const bursts = createKeyBursts({
    knowsPressTimes: true,
    onScan: (text, [{ shownIn }]) => {
      if (shownIn === document.activeElement) document.execCommand('delete');
      scanStream.scan(text, 'keyboard');
    },
    onTyped: (keys) => keys.filter(({ shownIn }) => !shownIn).forEach(giveBack),
  });

  const handleNamedKey = (event) => {
    if (event.key === 'Tab') typedAt = null;
    if (FUNCTION_KEY.test(event.key) && !event.repeat) return void type(event.key);
    if (focusIs(TEXT_FIELD) || isShortcut(event) || ['Tab', ' '].includes(event.key)) return;
    if (event.key !== 'Enter') type(event.key);
    else if ((!focusIs(CONTROL) || typedAt === document.activeElement) && type('Enter')) stop(event);
  };

  const handleKeyDown = (event) => {
    // Autofill sends key events that have no key.
    if (!event.key || MODIFIERS.includes(event.key)) return;
    if (isSuffix(event) && bursts.suffix(event.timeStamp)) return stop(event);
    const text = scannedCharacter(event);
    if (text && !bursts.isHolding() && isLikelyTyped(event)) {
      return bursts.add({ text, at: event.timeStamp, shownIn: event.target });
    }
    // No code starts with a space, and a space must go on pressing buttons.
    if (text && (text !== ' ' || bursts.isHolding())) {
      if (bursts.isHolding() || !focusIs(PICKER)) stop(event);
      return bursts.add({ text, key: event.ctrlKey && !event.altKey ? '' : event.key, at: event.timeStamp });
    }
    bursts.flush();
    handleNamedKey(event);
  };

  window.addEventListener('keydown', handleKeyDown, true);
  // Held keys belong to the field that has the focus now, not to the one that is being clicked.
  window.addEventListener('pointerdown', bursts.flush, true);
  return () => {
    window.removeEventListener('keydown', handleKeyDown, true);
    window.removeEventListener('pointerdown', bursts.flush, true);
  };
};
