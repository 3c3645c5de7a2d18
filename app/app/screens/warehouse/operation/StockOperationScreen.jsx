import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { OPERATION_KINDS, operationReference } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import Screen from '../../../components/Screen';
import { toast } from '../../../components/toast';
import {
  checkOperation,
  getOperationDraft,
  listOtherStores,
  OPERATION_TOPICS,
  saveOperation,
} from '../../../data/warehouse/operations.js';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useQuestion } from '../../../hooks/useQuestion';
import Confirm from '../../../modals/Confirm';
import { useExpiredCheck } from '../lots/useExpiredCheck';
import Tabs from '../Tabs';
import OperationDraft from './OperationDraft';

const OverdrawnQuestion = ({ overdrawn, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Confirm
      title={t('moves.overdrawnTitle')}
      confirmLabel={t('moves.confirmOverdrawn')}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      {overdrawn.map(({ productId, name, unit, qty, heldQty, locationCode: location }) => (
        <Text key={`${productId} ${location}`} className="text-base text-ink">
          {t('moves.overdrawn', {
            name,
            location,
            qty: format.qty(qty, unit),
            held: format.qty(heldQty, unit),
          })}
        </Text>
      ))}
    </Confirm>
  );
};

/** `route.params` may name the `kind` to open on, and a `product` to begin with. */
const StockOperationScreen = ({ route }) => {
  const { t } = useTranslation();
  const data = useData();
  const [{ kind, product }, setChoice] = useState({ kind: 'move', ...route.params });
  const { data: draft } = useLocalQuery(
    ['operationDraft', kind],
    (each) => getOperationDraft(each, kind),
    OPERATION_TOPICS,
  );
  const { data: stores = [] } = useLocalQuery(['otherStores'], listOtherStores, ['catalog']);
  const [mayReceive, expiredCheck] = useExpiredCheck();
  const [question, ask] = useQuestion();

  const save = useAction(async () => {
    const { lines, overdrawn } = await checkOperation(data, kind);
    if (overdrawn.length > 0 && !(await ask({ overdrawn }))) return;
    if (kind === 'receive' && !(await mayReceive(lines))) return;
    const operation = await saveOperation(data, { kind });
    if (operation) toast(t(`moves.saved.${kind}`, { reference: operationReference(operation) }));
  });

  const kinds = OPERATION_KINDS.filter((each) => each !== 'send' || stores.length > 0);
  return (
    <Screen
      title={t('moves.title')}
      footer={
        <ActionButton
          large
          label={t(`moves.save.${kind}`)}
          disabled={!draft?.lines.length}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <Tabs
        label={t('moves.kind')}
        options={kinds.map((value) => ({ value, label: t(`moves.kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => setChoice({ kind: chosen })}
      />
      {draft && <OperationDraft key={kind} draft={draft} stores={stores} product={product} />}
      {question && <OverdrawnQuestion {...question} />}
      {expiredCheck}
    </Screen>
  );
};

export default StockOperationScreen;
