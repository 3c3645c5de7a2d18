import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { minorPlaces } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Difference from '../../components/Difference';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Spinner from '../../components/Spinner';
import { moveCash } from '../../data/cashUp/operations.js';
import { listClosings, readOpenTill } from '../../data/cashUp/reports.js';
import { useAction } from '../../hooks/useAction';
import { useData, useIsManager, useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import NumberEntry from '../../modals/NumberEntry';
import TillReport from '../../modals/receipt/TillReport';
import CashMove from './CashMove';
import CloseTill from './CloseTill';
import OpenTill from './OpenTill';

const CashUpScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const currency = useSession((session) => session.store.currency);
  const isManager = useIsManager();
  const { data: report, isPending } = useLocalQuery(['openTill'], readOpenTill, ['cashUp', 'ledger']);
  const { data: closings } = useLocalQuery(['closings'], listClosings, ['cashUp']);
  const [dialog, setDialog] = useState(null);
  const [shown, setShown] = useState(null);

  const handleClose = () => setDialog(null);
  const handleMove = async (move) => {
    await moveCash(data, move);
    handleClose();
  };
  const handleClosed = (closing) => {
    handleClose();
    setShown({ report: closing });
  };
  // Read afresh: the screen may not show the last movement yet.
  const reading = useAction(async () =>
    setShown({
      report: { ...(await readOpenTill(data)), createdAt: new Date(data.clock.now()).toISOString() },
      blind: !isManager,
    }),
  );

  const footer = report && (
    <View className="flex-row flex-wrap gap-2">
      <ActionButton variant="secondary" className="grow" label={t('cashUp.xReport')} onPress={reading.run} />
      <ActionButton className="grow-[3]" label={t('cashUp.close')} onPress={() => setDialog('close')} />
    </View>
  );

  return (
    <Screen scroll title={t('cashUp.title')} footer={footer}>
      {isPending && <Spinner />}
      {report && <OpenTill report={report} onMove={setDialog} />}
      {report === null && (
        <EmptyState
          icon="point-of-sale"
          title={t('cashUp.notOpenTitle')}
          message={t('cashUp.notOpen')}
          actionLabel={t('cashUp.enterFloat')}
          onAction={() => setDialog('float')}
        />
      )}
      {closings?.length > 0 && (
        <Section title={t('cashUp.closings')}>
          <View className="-mx-4 -mt-3">
            {closings.map((closing) => (
              <ListRow
                key={closing.id}
                title={t('cashUp.zReport', { number: closing.number })}
                subtitle={format.dateTime(closing.createdAt)}
                value={format.money(closing.total, closing.currency)}
                trailing={<Difference amount={closing.difference} currency={closing.currency} />}
                onPress={() => setShown({ report: closing, duplicate: true })}
              />
            ))}
          </View>
        </Section>
      )}
      {dialog === 'float' && (
        <NumberEntry
          title={t('cashUp.float')}
          subtitle={t('cashUp.floatHint')}
          places={minorPlaces(currency)}
          unit={currency}
          figure={{ kind: 'drawer' }}
          onSubmit={(amount) => handleMove({ kind: 'float', amount })}
          onCancel={handleClose}
        />
      )}
      {(dialog === 'in' || dialog === 'out') && (
        <CashMove kind={dialog} held={report?.expectedCash} onSubmit={handleMove} onCancel={handleClose} />
      )}
      {dialog === 'close' && report && (
        <CloseTill report={report} onClosed={handleClosed} onCancel={handleClose} />
      )}
      {shown && <TillReport {...shown} onClose={() => setShown(null)} />}
    </Screen>
  );
};

export default CashUpScreen;
