import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { COUNT_KINDS } from '../../../../../rules/index.js';
import Chips from '../../../components/Chips';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import { listLocationsInOrder, SHOWN_LOCATIONS } from '../../../data/warehouse/names.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import ItemScanner from '../ItemScanner';

const LocationChips = ({ chosen, onChange }) => {
  const { t } = useTranslation();
  const { data: locations = [] } = useLocalQuery(['locationsInOrder'], listLocationsInOrder, ['catalog']);
  const chosenIds = chosen.map(({ id }) => id);
  const shown = locations.filter(({ id }, index) => index < SHOWN_LOCATIONS || chosenIds.includes(id));

  const inZone = (zone) => locations.filter((location) => location.zone === zone);
  const zones = [...new Set(locations.map(({ zone }) => zone))]
    .filter((zone) => zone && inZone(zone).length > 1)
    .slice(0, SHOWN_LOCATIONS);
  const wholeZones = zones.filter((zone) => inZone(zone).every(({ id }) => chosenIds.includes(id)));

  const handleZones = (next) =>
    onChange(
      locations.filter(
        ({ id, zone }) => next.includes(zone) || (chosenIds.includes(id) && !wholeZones.includes(zone)),
      ),
    );

  return (
    <>
      {zones.length > 0 && (
        <Chips
          multiple
          className="px-4 pt-2"
          label={t('warehouse.counting.zones')}
          options={zones.map((zone) => ({ value: zone, label: t('warehouse.zone', { zone }) }))}
          value={wholeZones}
          onChange={handleZones}
        />
      )}
      <Chips
        multiple
        className="px-4 pt-2"
        label={t('warehouse.counting.locations')}
        options={shown.map(({ id, code }) => ({ value: id, label: code }))}
        value={chosenIds}
        onChange={(ids) => onChange(locations.filter(({ id }) => ids.includes(id)))}
      />
    </>
  );
};

const withItem = (items, item) => (items.some(({ id }) => id === item.id) ? items : [...items, item]);

/** `plan` is `{ kind, scanMode, locations, products }`; `onChange` takes an updater, as scans come fast. */
const CountForm = ({ plan, onChange }) => {
  const { t } = useTranslation();
  const change = (fields) => onChange((before) => ({ ...before, ...fields }));
  const add = (list, item) => onChange((before) => ({ ...before, [list]: withItem(before[list], item) }));

  return (
    <View className="gap-4 py-4">
      <Section title={t('warehouse.counting.kind')} className="px-4">
        <Chips
          label={t('warehouse.counting.kind')}
          options={COUNT_KINDS.map((value) => ({ value, label: t(`warehouse.counting.kinds.${value}`) }))}
          value={plan.kind}
          onChange={(kind) => change({ kind })}
        />
        {plan.kind === 'full' && <Notice message={t('warehouse.counting.fullHint')} />}
      </Section>
      <Section title={t('warehouse.counting.mode')} className="px-4">
        <Chips
          label={t('warehouse.counting.mode')}
          options={[
            { value: true, label: t('warehouse.counting.modes.scan') },
            { value: false, label: t('warehouse.counting.modes.manual') },
          ]}
          value={plan.scanMode}
          onChange={(scanMode) => change({ scanMode })}
        />
      </Section>
      {plan.kind === 'cycle' && (
        <View>
          <Section title={t('warehouse.counting.scope')} className="px-4">
            <Text className="text-sm text-muted">{t('warehouse.counting.scopeHint')}</Text>
          </Section>
          <ItemScanner
            label={t('warehouse.counting.scopeField')}
            onLocation={(location) => add('locations', location)}
            onItem={({ product }) => add('products', product)}
          />
          {plan.products.map(({ id, name, sku }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={sku}
              trailing={
                <IconButton
                  icon="close"
                  label={t('warehouse.counting.removeProduct', { name })}
                  onPress={() => change({ products: plan.products.filter((other) => other.id !== id) })}
                />
              }
            />
          ))}
          <LocationChips chosen={plan.locations} onChange={(locations) => change({ locations })} />
        </View>
      )}
    </View>
  );
};

export default CountForm;
