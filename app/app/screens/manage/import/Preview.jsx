import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import FigureRow from '../../../components/FigureRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import { useFieldText } from '../../../hooks/useFieldText';
import { useFormat } from '../../../hooks/useFormat';

const OUTCOMES = ['added', 'changed', 'unchanged', 'opened', 'kept'];
const SHOWN_RECORDS = 50;

export const Counts = ({ counts }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
    <FigureRow
      key={outcome}
      testID={`count-${outcome}`}
      label={t(`imports.counts.${outcome}`)}
      value={format.qty(counts[outcome])}
    />
  ));
};

const Line = ({ title, text }) => (
  <View className="border-b border-line pb-2">
    <Text className="text-base font-bold text-ink">{title}</Text>
    <Text className="text-sm text-muted">{text}</Text>
  </View>
);

const More = ({ count }) => {
  const { t } = useTranslation();
  return count > 0 ? <Text className="text-sm text-muted">{t('imports.more', { count })}</Text> : null;
};

export const Problems = ({ preview: { problems, counts } }) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        tone="bad"
        title={t('imports.mend', { count: counts.problems })}
        message={t('imports.mendAdvice')}
      />
      {problems.map(({ line, code, heading, value, other }, index) => (
        <Line
          key={index}
          title={[t('imports.row', { line }), heading, value].filter(Boolean).join(' · ')}
          text={t([`imports.problems.${code}`, 'imports.problems.notUnderstood'], { other })}
        />
      ))}
      <More count={counts.problems - problems.length} />
    </>
  );
};

export const Summary = ({ preview: { counts, notes, priceJumps } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const jumps = priceJumps.map(({ name, from, to }) =>
    t('activity.fact', { label: name, value: `${format.price(from)} → ${format.price(to)}` }),
  );
  return (
    <>
      <Counts counts={counts} />
      {jumps.length > 0 && (
        <Notice
          tone="warn"
          title={t('imports.jumps', { count: counts.priceJumps })}
          message={jumps.join('\n')}
        />
      )}
      {notes.length > 0 && (
        <Notice
          message={notes
            .map(({ code, heading, line, value }) => t(`imports.notes.${code}`, { heading, line, value }))
            .join('\n')}
        />
      )}
    </>
  );
};

export const Changes = ({ preview: { records, counts } }) => {
  const { t } = useTranslation();
  const { labelOf, textOf } = useFieldText('products');
  if (records.length === 0) return null;
  const spell = (outcome, { field, from, to }) =>
    t('activity.fact', {
      label: labelOf(field),
      value: outcome === 'added' ? textOf(field, to) : `${textOf(field, from)} → ${textOf(field, to)}`,
    });
  const shown = records.slice(0, SHOWN_RECORDS);
  return (
    <Section title={t('imports.changes')}>
      {shown.map(({ key, name, outcome, changes }) => (
        <Line
          key={key}
          title={`${name} (${key})`}
          text={changes
            .filter(({ field }) => outcome !== 'added' || field !== 'name')
            .map((change) => spell(outcome, change))
            .join(' · ')}
        />
      ))}
      <More count={counts.added + counts.changed - shown.length} />
    </Section>
  );
};
