import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { inTenderOrder, isZero, LEDGER_KINDS } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from '../../components/ActionButton';
import BigFigure from '../../components/BigFigure';
import FigureRow from '../../components/FigureRow';
import Notice from '../../components/Notice';
import Section from '../../components/Section';

/** It leaves out the expected cash: whoever counts the drawer must not know the figure to aim for. */
const OpenTill = ({ report, onMove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasFloat = report.moves.some(({ kind }) => kind === 'float');

  return (
    <>
      <View>
        <Text className="text-base text-muted">{t('cashUp.takings')}</Text>
        <BigFigure testID="takings" size="hero">
          {format.money(report.total)}
        </BigFigure>
        <Text className="text-sm text-muted">
          {t('cashUp.since', { time: format.dateTime(report.openedAt) })}
        </Text>
      </View>
      {!hasFloat && (
        <Notice
          message={t('cashUp.noFloat')}
          actionLabel={t('cashUp.enterFloat')}
          onAction={() => onMove('float')}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {['in', 'out'].map((kind) => (
          <ActionButton
            key={kind}
            variant="secondary"
            className="grow"
            icon={kind === 'in' ? 'add' : 'remove'}
            label={t(`cashUp.moves.${kind}`)}
            onPress={() => onMove(kind)}
          />
        ))}
      </View>
      <Section title={t('cashUp.trading')}>
        {LEDGER_KINDS.filter((kind) => kind === 'sale' || report.kinds[kind]?.count > 0).map((kind) => (
          <FigureRow
            key={kind}
            label={t(`cashUp.kinds.${kind}`, { number: report.kinds[kind].count })}
            value={format.money(report.kinds[kind].total)}
          />
        ))}
        {!isZero(report.cashRounding) && (
          <FigureRow label={t('cashUp.cashRounding')} value={format.money(report.cashRounding)} />
        )}
      </Section>
      <Section title={t('cashUp.byTender')}>
        {inTenderOrder(Object.keys(report.tenders)).map((method) => (
          <FigureRow
            key={method}
            label={t(`history.tenders.${method}`)}
            value={format.money(report.tenders[method])}
          />
        ))}
        {report.mealVouchers && (
          <FigureRow
            label={t('tenders.mealVouchersHeld', { number: report.mealVouchers.count })}
            value={format.money(report.mealVouchers.faceValue)}
          />
        )}
      </Section>
      {report.moves.length > 0 && (
        <Section title={t('cashUp.drawer')}>
          {report.moves.map(({ id, kind, amount, reason, createdAt }) => (
            <FigureRow
              key={id}
              label={`${format.time(createdAt)} · ${reason ?? t('cashUp.float')}`}
              value={format.money(kind === 'out' ? `-${amount}` : amount)}
            />
          ))}
        </Section>
      )}
    </>
  );
};

export default OpenTill;
