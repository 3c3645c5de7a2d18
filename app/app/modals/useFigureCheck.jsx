import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isImplausible, isMoneyFigure } from '../../../rules/index.js';
import { useSession } from '../hooks/useData';
import { useFormat } from '../hooks/useFormat';
import { useQuestion } from '../hooks/useQuestion';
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

/**
 * `[isMeant, dialog]`: render the dialog. `await isMeant({ kind, value, expected?, unit? })` is true at once for a
 * plausible figure (see `isImplausible`). For any other it asks "Is that right?", and gives the answer.
 */
export const useFigureCheck = () => {
  const currency = useSession((session) => session.store?.currency);
  const [question, ask] = useQuestion();

  const isMeant = async (figure) => !isImplausible({ ...figure, currency }) || ask({ figure });

  return [isMeant, question && <FigureCheck {...question} />];
};
