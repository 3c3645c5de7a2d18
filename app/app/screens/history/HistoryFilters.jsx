import { useTranslation } from 'react-i18next';
import { ACCESS, hasRole, STANDARD_TENDERS } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Chips from '../../components/Chips';
import Dialog from '../../components/Dialog';
import Section from '../../components/Section';
import { compareText } from '../../data/catalog/index.js';
import { listCashiers, listTenders } from '../../data/history/list.js';
import { useSession } from '../../hooks/useData';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useNameOf } from '../../hooks/useNameOf';

const STATUSES = ['paid', 'cancelled', 'returned'];

/** Each choice applies at once. The cashiers are today's staff and anyone else who has a sale. */
const HistoryFilters = ({ value, onChange, onClose }) => {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const staff = useSession((session) => session.staff);
  const { data: seen = [] } = useLocalQuery('historyCashiers', listCashiers, ['ledger']);
  const { data: methods = STANDARD_TENDERS } = useLocalQuery('historyTenders', listTenders, ['ledger']);
  const names = new Map([
    ...seen.map(({ id, name }) => [id, nameOf(id, name)]),
    ...staff.filter((person) => hasRole(person, ACCESS.till)).map(({ id, displayName }) => [id, displayName]),
  ]);

  const groups = {
    cashierId: [...names]
      .map(([id, label]) => ({ value: id, label }))
      .sort((a, b) => compareText(a.label, b.label)),
    status: STATUSES.map((status) => ({ value: status, label: t(`history.statuses.${status}`) })),
    tender: methods.map((method) => ({ value: method, label: t(`history.tenders.${method}`) })),
  };

  return (
    <Dialog
      title={t('history.filters')}
      onClose={onClose}
      footer={<ActionButton label={t('history.showSales')} onPress={onClose} />}
    >
      {Object.entries(groups).map(([field, options]) => (
        <Section key={field} title={t(`history.filterBy.${field}`)}>
          <Chips
            label={t(`history.filterBy.${field}`)}
            options={[{ value: null, label: t('common.all') }, ...options]}
            value={value[field]}
            onChange={(chosen) => onChange({ ...value, [field]: chosen })}
          />
        </Section>
      ))}
    </Dialog>
  );
};

export default HistoryFilters;
