import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { manageRowsOf } from '../../features.js';
import { useSession, useSync } from '../../hooks/useData';

const ManageScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const store = useSession((session) => session.store);
  const online = useSync((sync) => sync.online);
  return (
    <Screen title={t('home.modules.Manage')} subtitle={store.name}>
      {!online && <Notice tone="warn" className="mx-4 my-2" message={t('manage.needsNetwork')} />}
      <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        {manageRowsOf(store).map(({ route, icon }) => (
          <ListRow
            key={route}
            testID={`open-${route}`}
            icon={icon}
            mark="chevron-right"
            title={t(`manage.rows.${route}.title`)}
            subtitle={t(`manage.rows.${route}.hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
};

export default ManageScreen;
