import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { TENDERS } from '../../../../rules/index.js';
import { useFormat } from '../../hooks/useFormat';
import ActionButton from '../ActionButton';
import BigFigure from '../BigFigure';
import FigureRow from '../FigureRow';
import Notice from '../Notice';
import Section from '../Section';

const OpenTill = ({ report, onMove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const hasFloat = report.moves.some(({ kind }) => kind === 'float');

  return (
    <>
      <View>
        <Text className="text-base text-muted">{t('cashUp.expected')}</Text>
        <BigFigure testID="expected-cash" size="hero">
          {format.money(report.expectedCash)}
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
      <Section title={t('cashUp.salesCount', { count: report.kinds.sale.count })}>
        {TENDERS.map((method) => (
          <FigureRow
            key={method}
            label={t(`history.tenders.${method}`)}
            value={format.money(report.tenders[method])}
          />
        ))}
        <FigureRow strong label={t('cashUp.takings')} value={format.money(report.total)} />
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
