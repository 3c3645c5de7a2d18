import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import LongList from '../../components/LongList';
import Screen from '../../components/Screen';
import SignOutButton from '../../components/SignOutButton';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';

const StorePickerScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const stores = useSession((session) => session.stores);
  const currentId = useSession((session) => session.store?.id);
  const choose = useAction((id) => (id === currentId ? navigation.goBack() : data.session.chooseStore(id)));

  const renderStore = ({ item }) => (
    <ListRow
      testID="store"
      icon="storefront"
      title={item.name}
      subtitle={item.address}
      selected={item.id === currentId}
      mark={item.id === currentId ? 'check' : 'chevron-right'}
      onPress={() => choose.run(item.id)}
    />
  );

  return (
    <Screen title={t('stores.title')} badge={false} footer={!currentId && <SignOutButton />}>
      <LongList
        data={stores}
        renderItem={renderStore}
        empty={<EmptyState icon="storefront" message={t('stores.none')} />}
      />
    </Screen>
  );
};

export default StorePickerScreen;
