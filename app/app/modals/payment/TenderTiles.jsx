import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import Dialog from '../../components/Dialog';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useLargeText } from '../../hooks/useLayout';
import { entryOf, iconOf } from './tenderLooks';

const LOOK = {
  atOnce: { box: 'border-brand bg-brand active:bg-brand-dark', text: 'text-surface', tone: 'surface' },
  asks: { box: 'border-brand bg-surface active:bg-brand-soft', text: 'text-brand', tone: 'brand' },
  disabled: { box: 'border-line bg-line active:bg-line', text: 'text-muted', tone: 'muted' },
};

const Tile = ({ icon, label, look, onPress }) => {
  const largeText = useLargeText();
  const { box, text, tone } = LOOK[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={look === 'disabled'}
      onPress={() => onPress()}
      className={`min-h-14 items-center justify-center rounded border px-1 md:min-h-16 ${largeText ? 'grow' : 'flex-1'} ${box}`}
    >
      {!largeText && <Icon name={icon} tone={tone} />}
      <Text
        numberOfLines={2}
        className={`text-center text-xs font-bold ${largeText ? '' : 'md:text-sm'} ${text}`}
      >
        {label}
      </Text>
    </Pressable>
  );
};

/**
 * One row, however many tenders the store takes: those that don't fit wait behind the first tile. The commonest
 * comes last, under the thumb. One that takes the money at once is the louder.
 */
const TenderTiles = ({ methods, wide, obstacleOf, onPick }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const [listing, setListing] = useState(false);
  const fit = largeText ? 3 : wide ? 6 : 4;
  const shown = methods.length > fit ? methods.slice(0, fit - 1) : methods;
  const others = methods.slice(shown.length);
  const lookOf = (method) => (obstacleOf(method) ? 'disabled' : entryOf(method) ? 'asks' : 'atOnce');

  const handleOther = (method) => {
    setListing(false);
    onPick(method);
  };

  return (
    <View className="flex-row flex-wrap gap-2">
      {others.length > 0 && (
        <Tile icon="more-horiz" label={t('tenders.others')} look="asks" onPress={() => setListing(true)} />
      )}
      {[...shown].reverse().map((method) => (
        <Tile
          key={method}
          icon={iconOf(method)}
          label={t(`till.tenders.${method}`)}
          look={lookOf(method)}
          onPress={() => onPick(method)}
        />
      ))}
      {listing && (
        <Dialog rows title={t('tenders.othersTitle')} onClose={() => setListing(false)}>
          {others.map((method) => (
            <ListRow
              key={method}
              icon={iconOf(method)}
              title={t(`history.tenders.${method}`)}
              label={t(`history.tenders.${method}`)}
              subtitle={obstacleOf(method) && t(`errors.${obstacleOf(method)}`)}
              onPress={obstacleOf(method) ? undefined : () => handleOther(method)}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
};

export default TenderTiles;
