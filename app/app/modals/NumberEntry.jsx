import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { parseTyped } from '../../../rules/index.js';
import ActionButton from '../components/ActionButton';
import Dialog from '../components/Dialog';
import Notice from '../components/Notice';
import NumberPad from '../components/NumberPad';
import { useFigureCheck } from './useFigureCheck';
import { useAction } from '../hooks/useAction';
import { useFormat } from '../hooks/useFormat';
import { useLargeText } from '../hooks/useLayout';

/**
 * Asks for one number. `validate` returns a sentence or null; `onSubmit` gets a decimal string.
 * With `figure`, `{ kind, expected?, unit? }` as for `useFigureCheck`, an implausible number is asked about first.
 */
const NumberEntry = ({
  title,
  subtitle,
  initial = '',
  places = 0,
  unit,
  confirmLabel,
  validate,
  figure,
  onSubmit,
  onCancel,
  children,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const largeText = useLargeText();
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);
  const [isMeant, figureCheck] = useFigureCheck();
  const text = typed ?? String(initial);

  const submit = useAction(
    async (entered) => {
      const value = parseTyped(entered, places);
      const refusal = value === null ? t('common.enterNumber') : validate?.(value);
      setProblem(refusal);
      if (refusal || (figure && !(await isMeant({ ...figure, value })))) return;
      await onSubmit(value);
    },
    { onError: (_error, message) => setProblem(message) },
  );

  const handleChange = (next) => {
    setTyped(next);
    setProblem(null);
  };

  // The problem goes above the figure, so that the figure stays next to its keys.
  const readout = (
    <>
      {problem ? <Notice tone="bad" message={problem} /> : null}
      <View
        role="status"
        className="flex-row items-baseline justify-end gap-2 rounded border-2 border-brand px-3 py-1"
      >
        <Text
          testID="number-entry"
          className={`shrink font-bold tabular-nums ${largeText ? 'text-row' : 'text-total'} ${text ? 'text-ink' : 'text-muted'} ${typed === null && text ? 'bg-brand-soft' : ''}`}
        >
          {format.typed(text || '0')}
        </Text>
        {unit ? <Text className={`text-muted ${largeText ? 'text-sm' : 'text-xl'}`}>{unit}</Text> : null}
      </View>
    </>
  );
  const keypad = (
    <NumberPad
      value={text}
      replace={typed === null}
      places={places}
      onChange={handleChange}
      onSubmit={submit.run}
    />
  );
  const footer = (
    <ActionButton
      label={confirmLabel ?? t('common.confirm')}
      busy={submit.busy}
      onPress={() => submit.run(text)}
    />
  );

  return (
    <Dialog
      title={title}
      subtitle={subtitle}
      onClose={onCancel}
      readout={readout}
      keypad={keypad}
      footer={footer}
    >
      {children}
      {figureCheck}
    </Dialog>
  );
};

export default NumberEntry;
