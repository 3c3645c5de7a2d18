import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../testing/renderApp';
import { saveRefunds } from '../../data/cards/refundList';

test('a tile counts the work that waits behind it, for as long as it waits', async () => {
  const { data } = await renderApp({ username: 'cashier' });
  const request = { id: 'refund', saleId: 'sale', createdAt: '2026-07-14T10:00:00.000Z' };
  const save = (changes) =>
    act(() => data.db.transaction((tx) => saveRefunds(tx, data.storeId(), [{ ...request, ...changes }])));

  await save({ status: 'open', seq: 1 });
  await screen.findByRole('button', { name: 'Card refunds, 1 to do' });

  await save({ status: 'waived', seq: 2 });
  await screen.findByRole('button', { name: 'Card refunds' });
});
