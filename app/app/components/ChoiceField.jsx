import { useState } from 'react';
import { Pressable, Text } from 'react-native';
import { useLargeText } from '../hooks/useLayout';
import Dialog from './Dialog';
import Icon from './Icon';
import ListRow from './ListRow';

/** One choice among too many for chips: the field shows it, and opens the list. */
const ChoiceField = ({ label, options, value, onChange, className = '' }) => {
  const [open, setOpen] = useState(false);
  const largeText = useLargeText();
  const chosen = options.find((option) => option.value === value);

  const handleChoose = (option) => {
    setOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${chosen?.label}`}
        onPress={() => setOpen(true)}
        className={`min-h-12 flex-row items-center rounded border border-edge pl-3 pr-1 active:bg-line ${largeText ? 'min-w-full' : ''} ${className}`}
      >
        <Text numberOfLines={1} className="flex-1 text-base text-ink">
          {chosen?.label}
        </Text>
        <Icon name="arrow-drop-down" tone="muted" />
      </Pressable>
      {open && (
        <Dialog rows title={label} onClose={() => setOpen(false)}>
          {options.map((option) => (
            <ListRow
              key={String(option.value)}
              title={option.label}
              selected={option === chosen}
              mark={option === chosen && 'check'}
              onPress={() => handleChoose(option)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
};

export default ChoiceField;
