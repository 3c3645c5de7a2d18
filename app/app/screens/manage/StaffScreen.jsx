import { useTranslation } from 'react-i18next';
import { LIMITS, ROLES } from '../../../../rules/index.js';
import Notice from '../../components/Notice';
import StatusBadge from '../../components/StatusBadge';
import { useData } from '../../hooks/useData';
import { LANGUAGES } from '../../locales/index.js';
import { ListScreen, optionsOf, RecordForm, useManaged, usePanes } from './kit';

const StaffForm = ({ user, stores, ownedBy }) => {
  const { t } = useTranslation();
  const data = useData();
  const isNew = !user.version;
  const ownIds = stores.map(({ id }) => id);
  const readOnly = user.storeIds.some((id) => !ownIds.includes(id));

  const fields = [
    { name: 'displayName', required: true, readOnly },
    {
      name: 'username',
      required: true,
      readOnly: !isNew,
      input: { autoCapitalize: 'none', autoCorrect: false },
    },
    {
      name: 'password',
      kind: 'secret',
      required: isNew,
      readOnly,
      rule: (rule) => rule.min(LIMITS.shortestPassword),
      hint: t(isNew ? 'staff.wrong.password' : 'staff.newPassword'),
    },
    { name: 'roles', kind: 'choices', required: true, readOnly, options: optionsOf(t, 'staff.roles', ROLES) },
    {
      name: 'storeIds',
      kind: 'choices',
      required: true,
      options: stores.map(({ id, name }) => ({ value: id, label: name })),
    },
    {
      name: 'locale',
      kind: 'choice',
      readOnly,
      options: LANGUAGES.map((lng) => ({ value: lng, label: t('shell.languageName', { lng }) })),
    },
    { name: 'active', kind: 'switch', readOnly, shown: () => !isNew },
  ];

  const handleSave = ({ values, changes, version }) =>
    data.api(
      isNew
        ? { method: 'POST', url: '/staff', data: values }
        : { method: 'PATCH', url: `/staff/${encodeURIComponent(user.id)}`, data: { ...changes, version } },
    );

  return (
    <RecordForm
      words="staff"
      title={user.displayName ?? t('staff.new')}
      fields={fields}
      record={user}
      ownedBy={ownedBy}
      onSave={handleSave}
    >
      {readOnly && !ownedBy && <Notice message={t('staff.elsewhere')} />}
    </RecordForm>
  );
};

const StaffScreen = () => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const panes = usePanes();
  const source = useManaged('/staff');
  return (
    <ListScreen
      title={t('manage.rows.Staff.title')}
      panes={panes}
      source={source}
      rows={source.data?.users}
      rowOf={({ displayName, username, roles, active }) => ({
        title: displayName,
        subtitle: `${username} · ${roles.map((role) => t(`staff.roles.${role}`)).join(', ')}`,
        trailing: !active && <StatusBadge label={t('staff.disabled')} />,
      })}
      addLabel={t('staff.new')}
      onAdd={() => panes.open({ roles: ['cashier'], storeIds: [data.storeId()], locale: i18n.language })}
      form={(user) => <StaffForm user={user} stores={source.data.stores} ownedBy={source.data.ownedBy} />}
    />
  );
};

export default StaffScreen;
