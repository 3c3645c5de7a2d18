import { useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { Refusal } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { toast } from '../../components/toast';
import { searchProducts } from '../../data/catalog/index.js';
import { resolveScan } from '../../data/scanning/resolveScan.js';
import { scanFeedback } from '../../devices/scanFeedback';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { useErrorText } from '../../hooks/useErrorText';
import { useFormat } from '../../hooks/useFormat';
import { useScan } from '../../hooks/useScan';

// A problem that the next scan takes off the screen sooner than this was not read.
const READING_MS = 1000;
const WORDS = /^\D*$|\s/;

/** Asks which of the products that share a barcode is meant. Closing it answers null. */
const ProductChoice = ({ choices, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Dialog
      rows
      title={t('scan.several.title')}
      subtitle={t('scan.several.message')}
      onClose={() => onAnswer(null)}
    >
      {choices.map((choice) => (
        <ListRow
          key={choice.product.id}
          title={choice.product.name}
          subtitle={choice.product.sku}
          value={format.price(choice.price ?? choice.product.price)}
          onPress={() => onAnswer(choice)}
        />
      ))}
    </Dialog>
  );
};

/** Says why a scan gave no product. The next scan goes through to the screen, so nobody has to close it first. */
const ScanProblem = ({ problem, onSearch, onSell, onClose }) => {
  const { t } = useTranslation();
  const { kind, code, product, location } = problem;

  return (
    <Dialog
      title={t(`scan.${kind}.title`)}
      passScans
      onClose={onClose}
      onTypedKey={(key) => key === 'Enter' && onClose()}
      footer={
        <View className="gap-2">
          {onSell && (
            <ActionButton variant="secondary" icon="sell" label={t('goods.unknown.sell')} onPress={onSell} />
          )}
          {onSearch ? (
            <ActionButton icon="search" label={t('scan.searchByName')} onPress={onSearch} />
          ) : (
            <ActionButton label={t('scan.understood')} onPress={onClose} />
          )}
        </View>
      }
    >
      <Text numberOfLines={2} className="text-row font-bold tabular-nums text-ink">
        {product?.name ?? location?.code ?? code}
      </Text>
      <Notice tone={kind === 'misread' ? 'warn' : 'bad'} message={t(`scan.${kind}.message`)} />
    </Dialog>
  );
};

/**
 * Listens for products, and deals with the outcomes that are the same on every screen. Render what it returns.
 *
 * `onProduct(hit)` takes a `product` result of `resolveScan`, and returns false or throws a Refusal to refuse it.
 * `onOther(result)` sees any other result first: true takes it, false refuses it, and nothing leaves it to this hook.
 * `onSearch(text)` opens the screen's search, and `onUnknown(code)` sells what the catalog lacks.
 * `takesLocations` is as for `resolveScan`.
 */
export const useProductScan = ({
  onProduct,
  onOther,
  onSearch,
  onUnknown,
  allowInactive = false,
  takesLocations = false,
  enabled = true,
}) => {
  const { t } = useTranslation();
  const data = useData();
  const errorText = useErrorText();
  const [problem, setProblem] = useState(null);
  const [question, setQuestion] = useState(null);
  const shown = useRef(null);
  // A scan waits for the catalog and perhaps for a choice, and must then meet the screen as it is by that time.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = { onProduct, onOther, onSearch };
  });

  const show = (result) => {
    shown.current = result && { ...result, at: performance.now() };
    setProblem(result);
  };

  const clearProblem = () => {
    if (!shown.current) return;
    const { kind, code, product, at } = shown.current;
    if (performance.now() - at < READING_MS)
      toast(t('scan.missed', { problem: t(`scan.${kind}.title`), code: product?.name ?? code }), {
        tone: 'bad',
      });
    show(null);
  };

  const ask = async ({ choices }) => {
    scanFeedback('refused');
    const choice = await new Promise((answer) => setQuestion({ choices, answer }));
    setQuestion(null);
    return choice;
  };

  const take = async (hit) => (await latest.current.onProduct(hit)) !== false;

  // Typed text that names nothing is a search if it has no digit, has a space, or finds something.
  const isSearch = async ({ kind, code }) =>
    ['notFound', 'misread'].includes(kind) &&
    ((kind === 'notFound' && WORDS.test(code)) ||
      (await searchProducts(data, code, { includeInactive: allowInactive })).length > 0);

  /** Whether the scan was accepted, or undefined when that calls for no sound. */
  const settle = async (result, typed) => {
    if (result.kind === 'product' || (result.kind === 'inactive' && allowInactive)) return take(result);
    const taken = await latest.current.onOther?.(result);
    if (typeof taken === 'boolean') return taken;
    if (result.kind === 'several') {
      const choice = await ask(result);
      return choice ? take(choice) : undefined;
    }
    if (typed && latest.current.onSearch && (await isSearch(result))) {
      return void latest.current.onSearch(result.code);
    }
    show({ ...result, typed });
    return false;
  };

  const handleScan = async (text, source) => {
    const typed = source === 'typed';
    clearProblem();
    try {
      const accepted = await settle(await resolveScan(data, text, { typed, takesLocations }), typed);
      if (accepted !== undefined) scanFeedback(accepted ? 'accepted' : 'refused');
    } catch (error) {
      toast(errorText(error), { tone: 'bad' });
      if (!(error instanceof Refusal)) throw error;
      scanFeedback('refused');
    }
  };

  useScan(handleScan, { enabled });

  const handleSearch = () => {
    show(null);
    // Once the dialog has gone: until then it keeps the focus from the search field.
    setTimeout(() => latest.current.onSearch(problem.typed ? problem.code : ''));
  };

  const sellUnknown = useAction(() => {
    show(null);
    return onUnknown(problem.code);
  });
  const maySell = onUnknown && problem?.kind === 'notFound' && problem.code !== '';

  if (question) return <ProductChoice choices={question.choices} onAnswer={question.answer} />;
  if (!problem) return null;
  return (
    <ScanProblem
      problem={problem}
      onSearch={onSearch && handleSearch}
      onSell={maySell ? sellUnknown.run : undefined}
      onClose={() => show(null)}
    />
  );
};
