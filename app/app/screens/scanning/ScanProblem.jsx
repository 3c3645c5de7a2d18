import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import Notice from '../../components/Notice';

/** Says why a scan gave no product. The next scan goes through to the screen, so nobody has to close it first. */
const ScanProblem = ({ problem, onSearch, onClose }) => {
  const { t } = useTranslation();
  const { kind, code, product, location } = problem;

  return (
    <Dialog
      title={t(`scan.${kind}.title`)}
      passScans
      onClose={onClose}
      onTypedKey={(key) => key === 'Enter' && onClose()}
      footer={
        onSearch ? (
          <ActionButton icon="search" label={t('scan.searchByName')} onPress={onSearch} />
        ) : (
          <ActionButton label={t('scan.understood')} onPress={onClose} />
        )
      }
    >
      <Text numberOfLines={2} className="text-row font-bold tabular-nums text-ink">
        {product?.name ?? location?.code ?? code}
      </Text>
      <Notice tone={kind === 'misread' ? 'warn' : 'bad'} message={t(`scan.${kind}.message`)} />
    </Dialog>
  );
};

export default ScanProblem;
