import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Dialog from '../../components/Dialog';
import TextField from '../../components/TextField';
import ItemResults from './ItemResults';

const ItemSearch = ({ initial, onChoose, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  return (
    <Dialog title={t('warehouse.findItem')} scroll={false} onClose={onClose}>
      <View className="h-96 shrink gap-2 pb-2">
        <TextField
          autoFocus
          autoCorrect={false}
          className="px-4"
          label={t('warehouse.itemSearch')}
          value={text}
          onChangeText={setText}
        />
        <ItemResults text={text} onChoose={onChoose} />
      </View>
    </Dialog>
  );
};

export default ItemSearch;
