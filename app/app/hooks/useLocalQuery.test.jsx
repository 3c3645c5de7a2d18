import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderAlone } from '../../testing/renderApp';
import { useLocalQuery } from './useLocalQuery';

test('a slow read shows while commits keep coming, and the last commit is always read', async () => {
  const reads = [];
  const Slow = () => {
    const read = () => new Promise((resolve) => reads.push(resolve));
    return <Text>{useLocalQuery('slow', read, ['catalog']).data}</Text>;
  };
  const { data } = await renderAlone(<Slow />, { username: null });
  const commit = () => act(() => data.db.transaction((tx) => tx.touch('catalog')));
  const answer = async (place, text) => {
    await act(async () => reads[place](text));
    await screen.findByText(text, {}, { timeout: 2000 });
  };

  await commit();
  await commit();
  await answer(0, 'first');
  await commit();
  await answer(1, 'second');
  await answer(2, 'third');
  expect(reads).toHaveLength(3);
});
