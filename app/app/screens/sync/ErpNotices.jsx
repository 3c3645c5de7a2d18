import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import ActionButton from '../../components/ActionButton';
import FigureRow from '../../components/FigureRow';
import { refusalText } from '../../components/refusalText';
import { useFormat } from '../../hooks/useFormat';

// The device's own queue comes below, and a long list would bury a sale that is in error.
const SHOWN_AT_FIRST = 3;

/** What the ERP holds that the tills don't use. The server counts all of it, and names the first `notices`. */
const ErpNotices = ({ name, unsupported, notices }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? notices : notices.slice(0, SHOWN_AT_FIRST);
  const isFolded = shown.length < notices.length;
  const unnamed = unsupported - notices.length;

  return (
    <>
      <FigureRow label={t('erp.unsupported', { name })} value={format.qty(unsupported)} />
      <View role="list" className="gap-3">
        {shown.map((notice) => (
          <View
            key={`${notice.kind} ${notice.id}`}
            role="listitem"
            className="gap-1 border-t border-line pt-3"
          >
            <Text className="text-base font-bold text-ink">
              {t(`erp.notices.${notice.kind}`, { name: notice.name })}
            </Text>
            <Text selectable className="text-base text-muted">
              {refusalText(t, notice.cause)}
            </Text>
          </View>
        ))}
      </View>
      {isFolded && (
        <ActionButton variant="quiet" label={t('erp.showNotices')} onPress={() => setOpen(true)} />
      )}
      {!isFolded && unnamed > 0 && (
        <Text className="text-sm text-muted">{t('erp.moreNotices', { count: unnamed })}</Text>
      )}
    </>
  );
};

export default ErpNotices;
