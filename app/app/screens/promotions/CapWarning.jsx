import { useTranslation } from 'react-i18next';
import {
  Decimal,
  DEFAULT_PROMOTION_CAP,
  isZero,
  LIMITS,
  parseTyped,
  PROMOTION_TERMS,
  promotionDepth,
} from '../../../../rules/index.js';
import Notice from '../../components/Notice';
import { dearestCovered } from '../../data/promotions/promotions.js';
import { useSession } from '../../hooks/useData';
import { useFormat } from '../../hooks/useFormat';
import { useLocalQuery } from '../../hooks/useLocalQuery';

/** Says so where the promotion, as `typed` so far, takes more off than the law allows. It stops nothing. */
const CapWarning = ({ typed }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const cap = useSession((session) => session.store.promotionCap) ?? DEFAULT_PROMOTION_CAP;
  const { kind, productIds, categories } = typed;
  const scope = typed.scope === 'all' ? {} : { productIds: productIds ?? [], categories };
  const needsPrices = PROMOTION_TERMS[kind].includes('price');
  const { data: dearest } = useLocalQuery(
    ['dearestCovered', scope],
    (data) => dearestCovered(data, scope),
    [],
    {
      enabled: needsPrices,
    },
  );

  const terms = PROMOTION_TERMS[kind].map((name) => [name, parseTyped(typed[name], LIMITS.decimalPlaces)]);
  if (terms.some(([name, value]) => value === null || (name === 'nth' && isZero(value)))) return null;
  const depth = promotionDepth({ kind, ...Object.fromEntries(terms) }, dearest);
  if (new Decimal(depth).lte(cap)) return null;

  return (
    <Notice
      tone="warn"
      title={t('promotions.overCap.title')}
      message={t('promotions.overCap.message', { depth: format.percent(depth), cap: format.percent(cap) })}
    />
  );
};

export default CapWarning;
