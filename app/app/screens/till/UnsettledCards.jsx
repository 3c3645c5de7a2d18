import { useTranslation } from 'react-i18next';
import { setAsideCards } from '../../data/till/cardFollowing.js';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import Notice from '../../components/Notice';
import { useCardFollowing } from '../../modals/payment/useCardFollowing';

/** Follows the till's unsettled cards, and keeps in sight the oldest cart that was set aside with one. */
const UnsettledCards = ({ cart, isSheetOpen, onPaid, onResumed }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { data: cards } = useLocalQuery(['setAsideCards'], (data) => setAsideCards(data), [
    'parked',
    'cards',
  ]);
  useCardFollowing(cart, { isSheetOpen, onPaid });
  const resume = useAction(async (cartId) => {
    await cart.resume(cartId);
    onResumed();
  });

  if (!cards?.length) return null;
  const [{ saleId, amount, status }] = cards;
  const others = cards.length - 1;
  return (
    <Notice
      tone="warn"
      className="mx-4 mt-2"
      message={[
        t(`cards.setAside.${status}`, { amount: money(amount) }),
        others > 0 ? t('cards.setAside.others', { count: others }) : '',
      ]
        .join(' ')
        .trim()}
      actionLabel={t('cards.setAside.resume')}
      onAction={() => resume.run(saleId)}
    />
  );
};

export default UnsettledCards;
