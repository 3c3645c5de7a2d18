import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import ChoiceField from '../../components/ChoiceField';
import { compareText } from '../../data/catalog/index.js';
import { useData, useSession, useSync } from '../../hooks/useData';
import { groupActions } from './actionGroups';

const byLabel = (a, b) => compareText(a.label, b.label);

/** Today's staff, and with the server's help those who have left. */
const usePeople = () => {
  const data = useData();
  const storeId = useSession((session) => session.store?.id);
  const staff = useSession((session) => session.staff);
  const { data: answer } = useQuery({
    queryKey: ['server', '/audit/users', storeId],
    queryFn: ({ signal }) => data.api({ url: '/audit/users', params: { storeId }, signal }),
    enabled: useSync((sync) => sync.online),
  });
  return answer?.users ?? staff;
};

export const UserFilter = (field) => {
  const { t } = useTranslation();
  const users = usePeople().map(({ id, displayName }) => ({ value: id, label: displayName }));
  const options = [{ label: t('activity.everyone') }, ...users.sort(byLabel)];
  return <ChoiceField label={t('activity.user')} options={options} {...field} />;
};

export const ActionFilter = (field) => {
  const { t } = useTranslation();
  const actions = groupActions(t('audit', { returnObjects: true })).map(({ group, action, label }) => ({
    value: action,
    label,
    group: t(`activity.groups.${group}`),
  }));
  const groups = [...new Set(actions.map(({ group }) => group))];
  actions.sort((a, b) => groups.indexOf(a.group) - groups.indexOf(b.group) || byLabel(a, b));
  const options = [{ label: t('activity.everything') }, ...actions];
  return <ChoiceField label={t('activity.action')} options={options} {...field} />;
};
