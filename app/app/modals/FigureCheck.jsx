import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isMoneyFigure } from '../../../rules/index.js';
import { useFormat } from '../hooks/useFormat';
import Confirm from './Confirm';

const FigureCheck = ({ figure: { kind, value, unit }, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Confirm
      danger
      title={t('till.figureCheck.title')}
      confirmLabel={t('till.figureCheck.keep')}
      cancelLabel={t('till.figureCheck.correct')}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      <Text className="text-2xl font-bold tabular-nums text-ink">
        {isMoneyFigure(kind) ? format.money(value) : format.qty(value, unit)}
      </Text>
      <Text className="text-base text-ink">{t(`till.figureCheck.reasons.${kind}`)}</Text>
    </Confirm>
  );
};

export default FigureCheck;
