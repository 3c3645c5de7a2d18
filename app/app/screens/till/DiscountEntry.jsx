import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DEFAULT_DISCOUNT_LIMIT, minorPlaces } from '../../../../rules/index.js';
import Chips from '../../components/Chips';
import IconButton from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import Approval from '../../modals/Approval';
import NumberEntry from '../../modals/NumberEntry';
import MarkdownKeys from './MarkdownKeys';

const PERCENT_PLACES = 2;

export const DiscountApproval = ({ subject, onApproved, onCancel }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const message = t('till.discount.approve', {
    amount: format.money(subject.amount),
    percent: format.percent(subject.percent),
  });
  return <Approval subject={subject} message={message} onApproved={onApproved} onCancel={onCancel} />;
};

/** A discount on `line`, or on the whole cart when there is none. */
const DiscountEntry = ({ cart, line, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useSession((session) => session.store);
  const [current] = useState(() => (line ?? cart.state.getState().cart).discount);
  const kinds = line ? ['percent', 'amount', 'price'] : ['percent', 'amount'];
  const [kind, setKind] = useState(kinds.includes(current?.kind) ? current.kind : 'percent');
  const [asked, setAsked] = useState(null);

  const apply = useAction(async (discount, approval) => {
    setAsked(null);
    await cart.setDiscount({ lineId: line?.id, discount, approval });
    onClose();
  });

  const handleSubmit = async (value) => {
    const discount = { kind, value };
    const { toApprove } = cart.previewDiscount({ lineId: line?.id, discount });
    if (toApprove) setAsked({ discount, subject: toApprove });
    else await apply.run(discount);
  };

  const limit = format.percent(store.discountLimit ?? DEFAULT_DISCOUNT_LIMIT);

  return (
    <>
      <NumberEntry
        title={t(line ? 'till.lineDiscount' : 'till.cartDiscount')}
        subtitle={line?.name ?? t('till.discount.limit', { limit })}
        initial={kind === current?.kind ? current.value : ''}
        places={kind === 'percent' ? PERCENT_PLACES : minorPlaces(store.currency)}
        unit={kind === 'percent' ? '%' : store.currency}
        confirmLabel={t('till.discount.apply')}
        onSubmit={handleSubmit}
        onCancel={onClose}
      >
        {line && <MarkdownKeys cart={cart} line={line} onDone={onClose} />}
        <View className="flex-row">
          <Chips
            className="flex-1"
            label={t('till.discount.kind')}
            options={kinds.map((value) => ({ value, label: t(`till.discount.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          {current && (
            <IconButton
              icon="delete-outline"
              tone="bad"
              label={t('till.discount.remove')}
              onPress={() => apply.run(null)}
            />
          )}
        </View>
      </NumberEntry>
      {asked && (
        <DiscountApproval
          subject={asked.subject}
          onApproved={(approval) => apply.run(asked.discount, approval)}
          onCancel={onClose}
        />
      )}
    </>
  );
};

export default DiscountEntry;
