import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../../components/ActionButton';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import StatusBadge from '../../../components/StatusBadge';
import { toast } from '../../../components/toast';
import { searchProducts } from '../../../data/catalog/index.js';
import { resolveScan } from '../../../data/scanning/resolveScan.js';
import { saveFile } from '../../../devices/saveFile';
import { useAction } from '../../../hooks/useAction';
import { useData } from '../../../hooks/useData';
import { useFormat } from '../../../hooks/useFormat';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useScan } from '../../../hooks/useScan';
import Confirm from '../../../modals/Confirm';
import ScanBar from '../../warehouse/ScanBar';
import { ListScreen, useManaged, usePanes, useStoreUrl } from '../kit';
import { barcodeOf } from './BarcodesInput';
import ProductForm from './ProductForm';

const search = (data, text) => searchProducts(data, text, { includeInactive: true });

/** What the search finds in the device's catalog, or else the items sold as unknown and the latest changes. */
const useRows = (text, source, unknown) => {
  const found = useLocalQuery(['manageProducts', text], (data) => search(data, text), ['catalog'], {
    placeholderData: keepPreviousData,
  });
  if (text.trim()) return found.data;
  const items = (unknown.data?.items ?? []).map((item) => ({ ...item, id: item.barcode, isUnknown: true }));
  return [...items, ...(source.data?.products ?? [])];
};

const ProductsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const format = useFormat();
  const panes = usePanes();
  const storeUrl = useStoreUrl();
  const source = useManaged(`${storeUrl}/products`);
  const unknown = useManaged(`${storeUrl}/unknown-items`);
  const [text, setText] = useState('');
  const [camera, setCamera] = useState(false);
  const [leftOut, setLeftOut] = useState(null);
  const rows = useRows(text, source, unknown);
  const ownedBy = source.data?.ownedBy;

  const openNew = ({ barcode, ...known } = {}) =>
    panes.open({
      ...known,
      id: data.newId(),
      active: true,
      sku: barcode,
      barcodes: barcode ? [barcode] : [],
    });

  // From the server, for its version: the device's copy may be a moment old.
  const open = useAction(async (row) =>
    row.isUnknown
      ? openNew(row)
      : panes.open(await data.api({ url: `${storeUrl}/products/${encodeURIComponent(row.id)}` })),
  );

  useScan(async (code, from) => {
    const typed = from === 'typed';
    const { kind, product } = await resolveScan(data, code, { typed });
    if (product) return open.run(product);
    const isSearch =
      kind === 'several' || (typed && (/\D/.test(code) || (await search(data, code)).length > 0));
    if (isSearch) return setText(code);
    if (kind === 'notFound' && !ownedBy) return openNew({ barcode: barcodeOf(code) });
    return toast(t(kind === 'misread' ? 'scan.misread.title' : 'scan.notFound.title'), { tone: 'bad' });
  });

  const download = useAction(async () => {
    const csv = await data.api({ url: `${storeUrl}/export`, params: { language: format.language } });
    // Reading the answer dropped the byte order mark, which Excel needs.
    const name = `${t('products.fileName')}-${data.storeId()}.csv`;
    await saveFile({ name, text: csv.replace(/^\ufeff?/, '\ufeff'), mimeType: 'text/csv' });
  });

  const dismiss = useAction(async ({ sku: barcode }) => {
    await data.api({ method: 'POST', url: `${storeUrl}/unknown-items/dismiss`, data: { barcode } });
    panes.showSaved(null);
    await unknown.refetch();
  });

  const rowOf = (row) => ({
    title: row.name || row.barcode,
    subtitle: row.isUnknown ? row.barcode : [row.sku, row.category].filter(Boolean).join(' · '),
    value: row.openPrice ? undefined : format.price(row.price),
    children:
      (row.isUnknown && <StatusBadge tone="warn" label={t('products.unknown', { count: row.sales })} />) ||
      (row.active === false && <StatusBadge label={t('products.retired')} />),
  });

  return (
    <ListScreen
      title={t('manage.rows.Products.title')}
      panes={panes}
      source={source}
      rows={rows}
      rowOf={rowOf}
      onOpen={open.run}
      addLabel={t('products.new')}
      onAdd={openNew}
      actions={
        <IconButton
          icon="download"
          label={t('products.export')}
          disabled={download.busy}
          onPress={download.run}
        />
      }
      header={
        <>
          <ScanBar
            label={t('products.search')}
            text={text}
            onText={setText}
            camera={camera}
            onCamera={setCamera}
          />
          {!text.trim() && rows.length > 0 && (
            <Text className="px-4 text-sm text-muted">{t('products.latest')}</Text>
          )}
        </>
      }
      empty={
        text.trim() ? (
          <EmptyState icon="search-off" title={t('products.noMatch')} />
        ) : (
          <EmptyState
            actionLabel={t('manage.rows.Import.title')}
            onAction={!ownedBy && (() => navigation.navigate('Import'))}
          />
        )
      }
      form={(product) => (
        <ProductForm product={product} ownedBy={ownedBy} onLeftOut={setLeftOut}>
          {product.isUnknown && (
            <ActionButton
              variant="quiet"
              label={t('products.dismiss')}
              onPress={() => dismiss.run(product)}
            />
          )}
        </ProductForm>
      )}
    >
      {leftOut && (
        <Confirm
          title={t('products.leftOut.title', { stores: leftOut.join(', ') })}
          message={t('products.leftOut.message')}
          confirmLabel={t('scan.understood')}
          onConfirm={() => setLeftOut(null)}
          onCancel={() => setLeftOut(null)}
        />
      )}
    </ListScreen>
  );
};

export default ProductsScreen;
