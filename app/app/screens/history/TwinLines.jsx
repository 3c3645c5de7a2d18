import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';

/** Asks which line a scanned item is, where the sale has it at several prices or weights. */
const TwinLines = ({ name, twins, paidText, onAnswer }) => {
  const { t } = useTranslation();
  return (
    <Dialog rows title={t('till.return.which')} subtitle={name} onClose={() => onAnswer(null)}>
      {twins.map((twin) => (
        <ListRow key={twin.saleLine} title={paidText(twin.saleLine)} onPress={() => onAnswer(twin)} />
      ))}
    </Dialog>
  );
};

export default TwinLines;
