import { useTranslation } from 'react-i18next';
import { isShopWide, LIMITS, PROMOTION_TERMS } from '../../../../rules/index.js';
import { useData } from '../../hooks/useData';
import { RecordForm } from '../manage/kit';
import CapWarning from './CapWarning';
import { NAME, PERCENT } from './fields';
import { CategoriesInput, ProductsInput } from './GoodsInputs';

const term = (field) => ({
  required: true,
  shown: ({ kind }) => PROMOTION_TERMS[kind].includes(field.name),
  ...field,
});

const groupSize = (name) => term({ name, kind: 'whole', rule: (rule) => rule.min(2).max(1000) });

const isChosen = ({ scope }) => scope === 'some';

// Naming no goods means the whole shop, which must never come of a list that was left empty.
const withSomeGoods = (rule) =>
  rule.custom((ids, { state, error }) => (ids || state.ancestors[0].categories ? ids : error('any.invalid')));

const fieldsIn = (t) => {
  const options = (group, values) =>
    values.map((value) => ({ value, label: t(`promotions.${group}.${value}`) }));
  const goods = { kind: 'custom', shown: isChosen, spell: (list) => list?.length };
  return [
    NAME,
    { name: 'kind', kind: 'choice', required: true, options: options('kinds', Object.keys(PROMOTION_TERMS)) },
    groupSize('nth'),
    groupSize('qty'),
    term(PERCENT),
    term({ name: 'price', kind: 'decimal', places: LIMITS.decimalPlaces }),
    { name: 'minQty', kind: 'decimal', places: 3, shown: ({ kind }) => kind === 'price' },
    {
      name: 'scope',
      kind: 'choice',
      required: true,
      section: 'goods',
      options: options('scopes', ['some', 'all']),
    },
    { ...goods, name: 'productIds', Input: ProductsInput, rule: withSomeGoods },
    { ...goods, name: 'categories', Input: CategoriesInput },
    { name: 'from', kind: 'day', section: 'days' },
    { name: 'until', kind: 'day' },
  ];
};

const withScope = (record) => ({ ...record, scope: record.version && isShopWide(record) ? 'all' : 'some' });

const PromotionForm = ({ url, record, children }) => {
  const { t } = useTranslation();
  const data = useData();

  const handleSave = ({ values: { scope, ...values }, version }) =>
    data.api({ method: 'PUT', url, data: { ...values, version } }).then(withScope, (error) => {
      if (error.details?.current) error.details.current = withScope(error.details.current);
      throw error;
    });

  return (
    <RecordForm
      title={record.name ?? t('promotions.new')}
      words="promotions"
      fields={fieldsIn(t)}
      record={withScope(record)}
      onSave={handleSave}
      warning={(typed) => <CapWarning typed={typed} />}
    >
      {children}
    </RecordForm>
  );
};

export default PromotionForm;
