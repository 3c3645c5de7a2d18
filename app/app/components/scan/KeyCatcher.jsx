import { useEffect, useState } from 'react';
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

  useEffect(() => {
    const takeFocus = () => {
      if (!TextInput.State.currentlyFocusedInput()) keyCatcher.current?.focus();
      if (caught.isStale()) keyCatcher.current?.clear();
    };
    takeFocus();
    const timer = setInterval(takeFocus, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [caught]);

  // Android moves the focus on Tab and types nothing, so losing the focus in mid-scan is that suffix.
  const handleBlur = () => {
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
      onBlur={handleBlur}
    />
  );
};

export default KeyCatcher;
