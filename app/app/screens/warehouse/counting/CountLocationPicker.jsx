import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listCountLocations } from '../../../data/warehouse/counts.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import Dialog from '../../../components/Dialog';
import ListRow from '../../../components/ListRow';
import LongList from '../../../components/LongList';
import { zoneText } from '../zoneText';

const CountLocationPicker = ({ countId, onChoose, onClose }) => {
  const { t } = useTranslation();
  const locations = useLocalQuery(['countLocations', countId], (data) => listCountLocations(data, countId), [
    'counts',
  ]);

  return (
    <Dialog title={t('warehouse.counting.location')} scroll={false} onClose={onClose}>
      <View className="h-96 shrink pb-2">
        <LongList
          data={locations.data}
          loading={locations.isPending}
          renderItem={({ item }) => (
            <ListRow
              title={item.code}
              subtitle={[zoneText(t, item.zone, item.code), t('warehouse.counting.progress', item)]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => onChoose(item)}
            />
          )}
        />
      </View>
    </Dialog>
  );
};

export default CountLocationPicker;
