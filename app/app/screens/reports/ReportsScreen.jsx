import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { today } from '../../data/history/periods.js';
import { useData, useSession } from '../../hooks/useData';
import { ListScreen, usePanes } from '../manage/kit';
import Filters from './Filters';
import Journal from './Journal';
import { daysOfPeriod, scopesOf } from './periods.js';
import Report from './Report';
import { REPORTS } from './reports.js';

// The list of reports is the app's own. Each report says for itself when it needs the network.
const AT_HAND = { online: true, data: {} };

const ReportsScreen = () => {
  const { t } = useTranslation();
  const data = useData();
  const panes = usePanes();
  const stores = useSession((session) => session.stores);
  const storeId = useSession((session) => session.store?.id);
  const [choice, setChoice] = useState({ period: 'month', scopeId: `store ${storeId}` });

  const renderReport = (table) => {
    const isJournal = table.id === 'journal';
    const scopes = scopesOf(stores).filter(({ store }) => store || !isJournal);
    const scope =
      scopes.find(({ id }) => id === choice.scopeId) ?? scopes.find(({ store }) => store?.id === storeId);
    if (!scope) return null;
    const days = table.ofNow ? null : daysOfPeriod(choice, today(data));
    const filters = <Filters {...{ table, choice, days, scopes, scope }} onChange={setChoice} />;
    const Pane = isJournal ? Journal : Report;
    return <Pane {...{ table, days, scope, filters }} />;
  };

  return (
    <ListScreen
      title={t('manage.rows.Reports.title')}
      panes={panes}
      source={AT_HAND}
      rows={REPORTS}
      rowOf={({ id, icon }) => ({ icon, title: t(`reports.titles.${id}`), mark: 'chevron-right' })}
      form={renderReport}
    />
  );
};

export default ReportsScreen;
