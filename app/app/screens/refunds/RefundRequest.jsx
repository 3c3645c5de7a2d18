import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { settlementsFrom } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import TerminalWait from '../../components/TerminalWait';
import Dialog from '../../components/Dialog';
import FigureRow from '../../components/FigureRow';
import Notice from '../../components/Notice';
import { findRefund, REFUND_TOPICS } from '../../data/cards/refundList';
import { refundOnTerminal } from '../../data/cards/refunds';
import { useAction } from '../../hooks/useAction';
import { useData, useSession, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTapGuard } from '../../hooks/useTapGuard';
import SettleRefund from './SettleRefund';

const TONES = { refunded: 'ok', held: 'warn', unknown: 'warn' };

const RefundRequest = ({ requestId, onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const { money, dateTime } = useFormat();
  const online = useSync((sync) => sync.online);
  const linked = useSession((session) => session.store.cardMode === 'linked');
  const staff = useSession((session) => session.staff);
  const { data: request } = useLocalQuery(
    ['refund', requestId],
    () => findRefund(data, requestId),
    REFUND_TOPICS,
  );
  const [settling, setSettling] = useState(false);
  const [guard] = useTapGuard(true);
  const asking = useRef(null);
  useEffect(() => () => asking.current?.abort(), []);

  const refund = useAction(() => {
    asking.current = new AbortController();
    return refundOnTerminal(data, requestId, { signal: asking.current.signal });
  });

  if (!request) return null;
  const { status } = request;
  const waiting = status === 'running' || (refund.busy && status === 'open');
  const onTerminal = status === 'open' && linked;
  const advice = status === 'open' && !linked ? 'standalone' : onTerminal && !online ? 'offline' : status;
  const settler = staff.find(({ id }) => id === request.settledBy)?.displayName;

  const footer = !waiting && settlementsFrom(status).length > 0 && (
    <View style={guard} className="gap-2">
      {onTerminal && (
        <ActionButton
          large
          label={t('refunds.refund')}
          icon="credit-card"
          disabled={!online}
          onPress={refund.run}
        />
      )}
      <ActionButton
        label={t('refunds.settle.open')}
        variant={onTerminal ? 'secondary' : 'primary'}
        onPress={() => setSettling(true)}
      />
    </View>
  );

  return (
    <>
      <Dialog title={t('refunds.one')} onClose={onClose} footer={footer}>
        {waiting ? (
          <TerminalWait amount={request.amount} unreachable={!online} />
        ) : (
          <>
            <FigureRow strong label={t('refunds.amount')} value={money(request.amount)} />
            <Notice
              tone={TONES[status]}
              title={t(`refunds.statuses.${status}`)}
              message={t(`refunds.advice.${advice}`)}
            />
            {status === 'open' && request.reason && (
              <Notice
                tone="bad"
                title={t('refunds.lastTry')}
                message={t([`cards.reasons.${request.reason}`, 'cards.reasons.refused'])}
              />
            )}
          </>
        )}
        <FigureRow label={t(`refunds.causes.${request.cause}`)} value={dateTime(request.createdAt)} />
        {request.saleNumber && <FigureRow label={t('receipts.title')} value={request.saleNumber} />}
        {request.terminalRef && <FigureRow label={t('refunds.reference')} value={request.terminalRef} />}
        {settler && <FigureRow label={t('refunds.settledBy')} value={settler} />}
        {request.note && <FigureRow label={t('refunds.settle.note')} value={request.note} />}
      </Dialog>
      {settling && <SettleRefund request={request} onClose={() => setSettling(false)} />}
    </>
  );
};

export default RefundRequest;
