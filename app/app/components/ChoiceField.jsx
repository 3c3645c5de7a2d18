import { useState } from 'react';
import { Pressable, Text } from 'react-native';
import { useLargeText } from '../hooks/useLayout';
import Dialog from './Dialog';
import Icon from './Icon';
import ListRow from './ListRow';

/** One choice among too many for chips: the field shows it, and opens the list. Options with a `group` lie behind its row. */
const ChoiceField = ({ label, options, value, onChange, className = '' }) => {
  const [open, setOpen] = useState(false);
  const [group, setGroup] = useState(undefined);
  const largeText = useLargeText();
  const chosen = options.find((option) => option.value === value);
  const groups = [...new Set(options.map((option) => option.group))].filter(Boolean);

  const handleOpen = () => {
    setGroup(undefined);
    setOpen(true);
  };

  const handleChoose = (option) => {
    setOpen(false);
    onChange(option.value);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${chosen?.label}`}
        onPress={handleOpen}
        className={`min-h-12 flex-row items-center rounded border border-edge pl-3 pr-1 active:bg-line ${largeText ? 'min-w-full' : ''} ${className}`}
      >
        <Text numberOfLines={1} className="flex-1 text-base text-ink">
          {chosen?.label}
        </Text>
        <Icon name="arrow-drop-down" tone="muted" />
      </Pressable>
      {open && (
        <Dialog
          key={group}
          rows
          title={group ?? label}
          onClose={() => (group ? setGroup(undefined) : setOpen(false))}
        >
          {options
            .filter((option) => option.group === group)
            .map((option) => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                selected={option === chosen}
                mark={option === chosen && 'check'}
                onPress={() => handleChoose(option)}
              />
            ))}
          {!group &&
            groups.map((name) => (
              <ListRow
                key={name}
                title={name}
                selected={name === chosen?.group}
                mark="chevron-right"
                onPress={() => setGroup(name)}
              />
            ))}
        </Dialog>
      )}
    </>
  );
};

export default ChoiceField;
