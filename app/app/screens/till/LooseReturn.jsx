import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chips from '../../components/Chips';
import ListRow from '../../components/ListRow';
import { takesLooseReturns } from '../../data/till/looseReturn.js';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useData';
import CancelOrReturn from '../../modals/CancelOrReturn';

export const LooseReturnRow = ({ cart, hasLines, onQuote }) => {
  const { t } = useTranslation();
  const isOffered = useSession(({ store }) => takesLooseReturns(store));
  const start = useAction(() => onQuote(cart.quoteLooseReturn()));

  if (!isOffered) return null;
  return (
    <ListRow
      icon="assignment-return"
      title={t('history.kinds.looseReturn')}
      subtitle={!hasLines && t('errors.loose_return_unfit')}
      onPress={start.run}
    />
  );
};

/** Takes back the goods in the cart for store credit. */
const LooseReturn = ({ cart, quote, onClose }) => {
  const { t } = useTranslation();
  const [restock, setRestock] = useState(true);
  return (
    <CancelOrReturn
      kind="looseReturn"
      quote={quote}
      onBook={(decision) => cart.returnLoose({ ...decision, restock })}
      onClose={onClose}
    >
      <Chips
        label={t('history.looseReturn.state')}
        options={[
          { value: true, label: t('history.return.restock') },
          { value: false, label: t('history.return.damaged') },
        ]}
        value={restock}
        onChange={setRestock}
      />
    </CancelOrReturn>
  );
};

export default LooseReturn;
