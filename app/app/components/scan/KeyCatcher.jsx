import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { createCaughtText } from '../../devices/keyboard/caughtText';
import { keyCatcher } from '../../devices/keyboard/focus';

const REFOCUS_MS = 200;

/**
 * A phone gives keys only to a focused field. This unseen one takes the focus whenever no other field has it.
 * It has no `value`: a controlled field glues fast scans together.
 */
const KeyCatcher = () => {
  const [caught] = useState(createCaughtText);
  const hasFocus = useRef(false);

  useEffect(() => {
    const takeFocus = () => {
      const focused = TextInput.State.currentlyFocusedInput();
      // React Native counts a field as focused once it has asked, and never asks again. The system can say no, as
      // behind the photo camera.
      const wasRefused = focused === keyCatcher.current && !hasFocus.current;
      if (wasRefused) keyCatcher.current?.blur();
      if (wasRefused || !focused) keyCatcher.current?.focus();
      if (caught.isStale()) keyCatcher.current?.clear();
    };
    takeFocus();
    const timer = setInterval(takeFocus, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [caught]);

  // Android moves the focus on Tab and types nothing, so losing the focus in mid-scan is that suffix.
  const handleBlur = () => {
    hasFocus.current = false;
    if (caught.endsScan()) keyCatcher.current?.focus();
  };

  return (
    <TextInput
      ref={keyCatcher}
      testID="key-catcher"
      className="absolute h-px w-px opacity-0"
      multiline
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableKeyboardShortcuts
      caretHidden
      contextMenuHidden
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
      onChangeText={caught.change}
      onKeyPress={({ nativeEvent }) => caught.press(nativeEvent.key)}
      onFocus={() => (hasFocus.current = true)}
      onBlur={handleBlur}
    />
  );
};

export default KeyCatcher;
