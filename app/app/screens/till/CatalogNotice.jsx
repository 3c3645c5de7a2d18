import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Notice from '../../components/Notice';

const NAMED = 2;

const namesOf = (lines) => {
  const names = [...new Set(lines.map(({ name }) => name))];
  return names.slice(0, NAMED).join(', ') + (names.length > NAMED ? '…' : '');
};

const selectChanges = ({ cart: { lines } }) => ({
  retired: namesOf(lines.filter(({ isRetired }) => isRetired)),
  repriced: namesOf(lines.filter(({ formerPrice }) => formerPrice)),
});

/** What the catalog changed under the cart since its items were scanned. */
const CatalogNotice = ({ cart }) => {
  const { t } = useTranslation();
  const { retired, repriced } = useStore(cart.state, useShallow(selectChanges));
  const message = [
    retired && t('till.catalog.retired', { names: retired }),
    repriced && t('till.catalog.repriced', { names: repriced }),
  ];
  return retired || repriced ? <Notice tone="warn" message={message.filter(Boolean).join('\n')} /> : null;
};

export default CatalogNotice;
