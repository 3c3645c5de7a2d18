import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { exchangeCredit } from '../../../../rules/index.js';
import Notice from '../../components/Notice';
import { dueAfterEmpties } from '../../data/till/empties';
import { useFormat } from '../../hooks/useFormat';
import Confirm from '../../modals/Confirm';

/** While an exchange is under way: what came back is worth, and the difference so far. */
const ExchangeNotice = ({ cart }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { cart: contents, priced, empties } = useStore(cart.state);
  const [dropping, setDropping] = useState(false);
  const credit = exchangeCredit(contents.exchange.figures);
  const difference = credit.minus(dueAfterEmpties({ priced, empties }));
  const standing = priced.lines.length === 0 ? 'scan' : difference.gt(0) ? 'back' : 'due';

  return (
    <>
      <Notice
        message={t(`exchange.standing.${standing}`, {
          credit: format.money(credit),
          amount: format.money(difference.abs()),
        })}
        actionLabel={t('exchange.drop.action')}
        onAction={() => setDropping(true)}
      />
      {dropping && (
        <Confirm
          danger
          title={t('exchange.drop.title')}
          message={t('exchange.drop.message')}
          onConfirm={cart.dropExchange}
          onCancel={() => setDropping(false)}
        />
      )}
    </>
  );
};

export default ExchangeNotice;
