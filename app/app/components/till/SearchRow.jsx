import { memo } from 'react';
import ListRow from '../ListRow';

const SearchRow = ({ product, price, onPick }) => (
  <ListRow title={product.name} subtitle={product.sku} value={price} onPress={() => onPick(product)} />
);

export default memo(SearchRow);
