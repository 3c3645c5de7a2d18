import { useTranslation } from 'react-i18next';
import { isPriceJump, LIMITS, parseTyped } from '../../../../../rules/index.js';
import FigureRow from '../../../components/FigureRow';
import Notice from '../../../components/Notice';
import Section from '../../../components/Section';
import { useData, useSession } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { RecordForm, useManaged, useStoreUrl } from '../kit';
import { productFields } from './productFields';

const OLD_PRICES = 20;

const OldPrices = ({ productId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const storeId = useSession((session) => session.store?.id);
  const params = { storeId, entityId: productId, action: 'catalog.price_changed', limit: OLD_PRICES };
  const entries = useManaged('/audit', params).data?.entries ?? [];
  if (entries.length === 0) return null;
  return (
    <Section title={t('products.oldPrices')} className="pt-2">
      {entries.map(({ id, at, userName, details }) => (
        <FigureRow
          key={id}
          testID="old-price"
          label={t('products.until', { when: format.dateTime(at), name: userName ?? t('activity.server') })}
          value={format.price(details.oldPrice)}
        />
      ))}
    </Section>
  );
};

const JumpWarning = ({ from, typed }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const to = parseTyped(typed, LIMITS.decimalPlaces);
  if (!to || !isPriceJump(from, to)) return null;
  return (
    <Notice tone="warn" message={t('products.jump', { from: format.price(from), to: format.price(to) })} />
  );
};

/** `onLeftOut(names)` hears of the stores that a change for all of them could not go to. */
const ProductForm = ({ product, ownedBy, onLeftOut, children }) => {
  const { t } = useTranslation();
  const data = useData();
  const storeUrl = useStoreUrl();
  const store = useSession((session) => session.store);
  const severalStores = useSession((session) => session.stores.length > 1) && !ownedBy;
  const isNew = !product.version;

  const handleSave = async ({ values, changes, version }) => {
    const answer = await data.api({
      method: 'PUT',
      url: `${storeUrl}/products/${encodeURIComponent(product.id)}`,
      data: { ...(version ? changes : values), version },
    });
    if (answer.leftOut.length > 0) onLeftOut(answer.leftOut);
    return answer.product;
  };

  return (
    <RecordForm
      words="products"
      title={isNew ? t('products.new') : product.name}
      fields={productFields(t, store, { severalStores })}
      record={product}
      ownedBy={ownedBy}
      onSave={handleSave}
      warning={({ price }) => !isNew && <JumpWarning from={product.price} typed={price} />}
    >
      {!isNew && <OldPrices productId={product.id} />}
      {children}
    </RecordForm>
  );
};

export default ProductForm;
