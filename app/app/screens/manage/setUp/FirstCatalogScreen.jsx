import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import Screen from '../../../components/Screen';
import { useFirstRun } from './firstRun';

const WAYS = [
  { route: 'Import', icon: 'upload-file' },
  { route: 'Products', icon: 'add' },
  { route: 'Till', icon: 'point-of-sale' },
];

const FirstCatalogScreen = ({ navigation }) => {
  const { t } = useTranslation();
  useEffect(() => () => useFirstRun.setState({ isNew: false }), []);
  return (
    <Screen title={t('setUp.catalog.title')}>
      {WAYS.map(({ route, icon }) => (
        <ListRow
          key={route}
          icon={icon}
          mark="chevron-right"
          title={t(`setUp.catalog.${route}.title`)}
          subtitle={t(`setUp.catalog.${route}.hint`)}
          onPress={() => navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: route }] })}
        />
      ))}
    </Screen>
  );
};

export default FirstCatalogScreen;
