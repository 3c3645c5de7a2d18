import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import { LIMITS } from '../../../rules/index.js';
import { useFormat } from '../hooks/useFormat';
import { useLargeText } from '../hooks/useLayout';
import { useTypedKeys } from '../hooks/useScan';
import Icon from './Icon';

/** The text of a keypad after a key, or null when that key has no place there. */
const pressKey = (text, key, { places, maxLength = Infinity, digitsOnly }) => {
  if (key === 'Backspace') return text.slice(0, -1);
  if (text.length >= maxLength) return null;
  const [whole, fraction] = text.split('.');
  if (key === '.' || key === ',') {
    return !digitsOnly && places > 0 && fraction === undefined ? `${whole || '0'}.` : null;
  }
  if (!/^\d$/.test(key)) return null;
  if (digitsOnly) return text + key;
  if (fraction !== undefined) return fraction.length < places ? text + key : null;
  if (whole === '0') return key;
  return whole.length < LIMITS.wholeDigits ? text + key : null;
};

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'Backspace'],
];

/**
 * Edits a number as text, with a point whatever the language. `digitsOnly` keeps leading zeros, for a PIN.
 * With `replace`, the next key starts afresh, as if the value were selected.
 */
const NumberPad = ({
  value,
  onChange,
  onSubmit,
  places = 0,
  maxLength,
  digitsOnly = false,
  replace = false,
}) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const format = useFormat();
  const labels = { '.': t('common.decimalPoint'), Backspace: t('common.erase') };

  // Hardware keys can arrive faster than React renders.
  const typed = useRef('');
  useLayoutEffect(() => {
    typed.current = replace ? '' : value;
  });

  const handleKey = (key) => {
    if (key === 'Enter') return onSubmit?.(replace ? typed.current || value : typed.current);
    const next = pressKey(typed.current, key, { places, maxLength, digitsOnly });
    if (next === null) return undefined;
    typed.current = next;
    return onChange(next);
  };
  useTypedKeys(handleKey);

  return (
    <View className={largeText ? 'gap-1' : 'gap-2'}>
      {ROWS.map((row) => (
        <View key={row[0]} className={`flex-row ${largeText ? 'gap-1' : 'gap-2'}`}>
          {row.map((key) =>
            key === '.' && (digitsOnly || places === 0) ? (
              <View key={key} className="flex-1" />
            ) : (
              <Pressable
                key={key}
                role="button"
                aria-label={labels[key] ?? key}
                onPress={() => handleKey(key)}
                className="min-h-12 flex-1 items-center justify-center rounded bg-ground active:bg-brand-soft md:min-h-14"
              >
                {key === 'Backspace' ? (
                  <Icon name="backspace" tone="muted" />
                ) : (
                  <Text className={`font-semibold text-ink ${largeText ? 'text-base' : 'text-2xl'}`}>
                    {format.typed(key)}
                  </Text>
                )}
              </Pressable>
            ),
          )}
        </View>
      ))}
    </View>
  );
};

export default NumberPad;
