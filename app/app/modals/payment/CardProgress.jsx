import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import TerminalWait from '../../components/TerminalWait';
import { chargeCard } from '../../data/cards/payments';
import { useData } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import CardSlip from './CardSlip';

// Few customers take longer, so from then on the terminal may have frozen.
const SLOW_AFTER_MS = 30_000;

/** Follows a pending card payment to its end, which is the terminal's answer or a manager's reading of its slip. */
const CardProgress = ({ payment: { id, saleId, amount }, onSettled }) => {
  const { t } = useTranslation();
  const data = useData();
  const { money } = useFormat();
  const [state, setState] = useState({});
  const [failure, setFailure] = useState(null);
  const [readingSlip, setReadingSlip] = useState(false);
  const [isSlow, setSlow] = useState(false);
  const handleSettled = useEffectEvent(onSettled);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (readingSlip || failure) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    chargeCard(data, { id, saleId, amount }, { signal, onChange: setState }).then(
      (last) => !signal.aborted && last.status !== 'pending' && handleSettled(last),
      setFailure,
    );
    return () => controller.abort();
  }, [data, id, saleId, amount, readingSlip, failure]);

  if (failure) return <ErrorNotice error={failure} onRetry={() => setFailure(null)} />;
  return (
    <View className="gap-3">
      {state.unknown ? (
        <Notice
          tone="warn"
          title={t('cards.unknown.title', { amount: money(amount) })}
          message={t('cards.unknown.message')}
        />
      ) : (
        <TerminalWait amount={amount} unreachable={state.unreachable} />
      )}
      {(state.unknown || state.unreachable || isSlow) && (
        <ActionButton
          label={t('cards.slip.open')}
          icon="receipt"
          variant={state.unknown ? 'primary' : 'secondary'}
          onPress={() => setReadingSlip(true)}
        />
      )}
      {readingSlip && <CardSlip payment={{ id, saleId, amount }} onClose={() => setReadingSlip(false)} />}
    </View>
  );
};

export default CardProgress;
