import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { askCard } from '../../data/cards/payments';
import { awaitsTerminal, pendingCard } from '../../data/till/cardFollowing.js';
import { useData, useSync } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { toast } from '../../components/toast';

const ASK_EVERY_MS = 1000;

// A round that fails changes nothing, and the next one tries again.
const useAsking = (queryKey, ask, enabled) =>
  useQuery({
    queryKey,
    queryFn: () => ask().then(() => true),
    enabled,
    refetchInterval: ASK_EVERY_MS,
    retry: false,
    gcTime: 0,
  });

/** Tells the cashier that the terminal overruled a slip. */
export const useLateAnswerText = () => {
  const { t } = useTranslation();
  const { money } = useFormat();
  return ({ amount, outcome }) => t(`cards.late.${outcome}`, { amount: money(amount) });
};

/** Keeps asking about the cards that the payment sheet is not showing, and books what the terminal says. */
export const useCardFollowing = (cart, { isSheetOpen, onPaid }) => {
  const { t } = useTranslation();
  const data = useData();
  const lateText = useLateAnswerText();
  const online = useSync((sync) => sync.online);
  const pending = useStore(cart.state, (state) => pendingCard(state.cart));
  const unwatched = !isSheetOpen && pending?.cardMode === 'linked' ? pending : null;
  const { data: isAwaited } = useLocalQuery(['awaitsTerminal'], awaitsTerminal, ['parked', 'cards']);

  const followOpenCart = async () => {
    const state = await askCard(data, unwatched);
    const { payment, sale } = await cart.settleCard(state);
    if (sale) onPaid(sale);
    if (payment?.status === 'declined')
      toast(t([`cards.reasons.${state.reason}`, 'till.payment.declined']), { tone: 'bad' });
  };
  const followOthers = async () => {
    const { late, sale } = await cart.followCards();
    if (sale) onPaid(sale);
    if (late) toast(lateText(late), { tone: 'bad' });
  };

  useAsking(['card', unwatched?.id], followOpenCart, online && Boolean(unwatched));
  useAsking(['cards', data.storeId()], followOthers, online && Boolean(isAwaited));
};
