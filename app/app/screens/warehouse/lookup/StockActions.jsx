import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Decimal } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import { setOperationFields } from '../../../data/warehouse/operations.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import ChoiceDialog from '../ChoiceDialog';

/** Leads to a move or a write-off of the product, and asks where from if it is kept in several places. */
const StockActions = ({ product, levels }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const data = useData();
  const format = useFormat();
  const [asking, setAsking] = useState(null);
  const held = levels.filter(({ quantity }) => new Decimal(quantity).gt(0));

  const begin = async (kind, fromLocationId = data.store().salesLocationId) => {
    await setOperationFields(data, { kind, fromLocationId });
    setAsking(null);
    navigation.navigate('StockOperation', { kind, product });
  };
  const choose = useAction((kind) => (held.length > 1 ? setAsking(kind) : begin(kind, held[0]?.locationId)));

  return (
    <View className="flex-row flex-wrap gap-2">
      {['move', 'writeOff'].map((kind) => (
        <ActionButton
          key={kind}
          variant="secondary"
          className="grow"
          label={t(`moves.kinds.${kind}`)}
          onPress={() => choose.run(kind)}
        />
      ))}
      {asking && (
        <ChoiceDialog
          title={t('moves.whereFrom')}
          choices={held.map(({ locationId, locationCode, quantity }) => ({
            value: locationId,
            label: `${locationCode} · ${format.qty(quantity, product.unit)}`,
          }))}
          closeLabel={t('common.back')}
          onChoose={(locationId) => begin(asking, locationId)}
          onClose={() => setAsking(null)}
        />
      )}
    </View>
  );
};

export default StockActions;
