import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useCashiers } from '../../hooks/useCashiers';
import { useData, useSession } from '../../hooks/useData';
import CodeEntry from './CodeEntry';
import SetCode from './SetCode';

const ChangeCashier = ({ onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const current = useSession((session) => session.user);
  const cashiers = useCashiers();
  const [picked, setPicked] = useState(null);
  const [isSetting, setSetting] = useState(false);
  const stepAside = useAction(() => data.session.stepAside());
  const hasCode = cashiers.some(({ id }) => id === current?.id);

  if (picked) return <CodeEntry user={picked} onCancel={() => setPicked(null)} />;
  if (isSetting) return <SetCode onClose={() => setSetting(false)} />;
  return (
    <Dialog rows title={t('cashiers.change')} subtitle={current?.displayName} onClose={onClose}>
      {cashiers
        .filter(({ id }) => id !== current?.id)
        .map((user) => (
          <ListRow key={user.id} icon="person" title={user.displayName} onPress={() => setPicked(user)} />
        ))}
      <ListRow
        icon="login"
        title={t('cashiers.other')}
        subtitle={t('cashiers.otherHint')}
        onPress={stepAside.run}
      />
      <ListRow
        icon="dialpad"
        title={t(hasCode ? 'cashiers.set.again' : 'cashiers.set.title')}
        onPress={() => setSetting(true)}
      />
    </Dialog>
  );
};

export default ChangeCashier;
