import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import { useFormat } from '../../hooks/useFormat';

/** Asks which of the products that share a barcode is meant. Closing it answers null. */
const ProductChoice = ({ choices, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Dialog
      rows
      title={t('scan.several.title')}
      subtitle={t('scan.several.message')}
      onClose={() => onAnswer(null)}
    >
      {choices.map((choice) => (
        <ListRow
          key={choice.product.id}
          title={choice.product.name}
          subtitle={choice.product.sku}
          value={format.price(choice.price ?? choice.product.price)}
          onPress={() => onAnswer(choice)}
        />
      ))}
    </Dialog>
  );
};

export default ProductChoice;
