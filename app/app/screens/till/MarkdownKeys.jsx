import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';

/** The store's markdown keys, each of which marks `line` down in one tap. */
const MarkdownKeys = ({ cart, line, onDone }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const markDown = useAction(async (key) => {
    await cart.markDown(line.id, key.id);
    onDone();
  });
  const keys = cart.markdownKeys();
  if (keys.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {keys.map((key) => (
        <ActionButton
          key={key.id}
          variant="secondary"
          icon="sell"
          className="grow"
          label={t('markdownKeys.label', { name: key.name, percent: format.percent(key.percent) })}
          onPress={() => markDown.run(key)}
        />
      ))}
    </View>
  );
};

export default MarkdownKeys;
