import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { listOperations } from '../../../data/warehouse/operations.js';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { transferNote } from '../paper/documents';
import { usePaper } from '../paper/usePaper';
import { WorkStatus } from '../status';

/** Stands where the draft has no lines: how to begin, and what this device did before. */
const RecentOperations = ({ kind }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: recent = [] } = useLocalQuery(['operations', kind], (data) => listOperations(data, kind), [
    'outbox',
  ]);
  const note = usePaper(transferNote);

  return (
    <>
      <Text className="px-4 py-6 text-center text-base text-muted">{t(`moves.hints.${kind}`)}</Text>
      {recent.length > 0 && <Section title={t('moves.recent')} className="px-4" />}
      {recent.map((operation) => (
        <ListRow
          key={operation.id}
          testID="recent-operation"
          title={operation.reference}
          subtitle={`${format.dateTime(operation.madeAt)} · ${t('warehouse.lines', { count: operation.lines.length })}`}
          trailing={
            kind === 'send' && (
              <IconButton
                icon="print"
                tone="brand"
                label={t('paper.printNote')}
                onPress={() => note.run(operation)}
              />
            )
          }
        >
          <WorkStatus status={operation.status} />
        </ListRow>
      ))}
    </>
  );
};

export default RecentOperations;
