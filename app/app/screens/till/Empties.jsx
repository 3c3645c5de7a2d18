import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Decimal } from '../../../../rules/index.js';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import { listDeposits } from '../../data/catalog/shelves.js';
import { emptiesItem } from '../../data/till/empties.js';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import NumberEntry from '../../modals/NumberEntry';

const useDeposits = () => useLocalQuery(['deposits'], listDeposits, ['catalog']).data;

/** The way in from the cart's menu, in a store that has deposits. */
export const EmptiesRow = ({ onPress }) => {
  const { t } = useTranslation();
  const deposits = useDeposits();
  return (
    deposits?.length > 0 && <ListRow icon="recycling" title={t('goods.empties.title')} onPress={onPress} />
  );
};

/** Takes containers back: which deposit, then how many. */
const Empties = ({ cart, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const deposits = useDeposits();
  const [deposit, setDeposit] = useState(null);
  const name = t('goods.empties.title');
  const each = (amount) => t('goods.empties.each', { amount: format.money(amount) });

  const handleCount = async (qty) => {
    await cart.add(emptiesItem({ name, deposit, qty }));
    onClose();
  };

  return deposit ? (
    <NumberEntry
      title={t('goods.empties.count')}
      subtitle={`${name} · ${each(deposit)}`}
      figure={{ kind: 'pieces' }}
      validate={(qty) => (new Decimal(qty).gt(0) ? null : t('errors.quantity_empty'))}
      confirmLabel={t('till.add')}
      onSubmit={handleCount}
      onCancel={() => setDeposit(null)}
    />
  ) : (
    <Dialog rows title={name} subtitle={t('goods.empties.which')} onClose={onClose}>
      {deposits?.map((row) => (
        <ListRow
          key={row.deposit}
          title={each(row.deposit)}
          subtitle={row.name}
          onPress={() => setDeposit(row.deposit)}
        />
      ))}
    </Dialog>
  );
};

export default Empties;
