import { useTranslation } from 'react-i18next';
import { listLocationsInOrder } from '../../../data/warehouse/names.js';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import Chips from '../../../components/Chips';

// A warehouse can have thousands of bins. The rest are reached by scanning or typing their code.
const SHOWN = 60;

const LocationChips = ({ chosen, onChange }) => {
  const { t } = useTranslation();
  const { data: locations = [] } = useLocalQuery(['locationsInOrder'], listLocationsInOrder, ['catalog']);
  const chosenIds = chosen.map(({ id }) => id);
  const shown = locations.filter(({ id }, index) => index < SHOWN || chosenIds.includes(id));

  return (
    <Chips
      multiple
      className="px-4 pt-2"
      label={t('warehouse.counting.locations')}
      options={shown.map(({ id, code }) => ({ value: id, label: code }))}
      value={chosenIds}
      onChange={(ids) => onChange(locations.filter(({ id }) => ids.includes(id)))}
    />
  );
};

export default LocationChips;
