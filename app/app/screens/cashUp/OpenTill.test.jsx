import { screen } from '@testing-library/react-native';
import { renderAlone } from '../../../testing/renderApp';
import OpenTill from './OpenTill';

test('returns and cash rounding have their lines, and the expected cash has none', async () => {
  const none = { count: 0, total: '0.00' };
  const report = {
    openedAt: '2026-07-15T08:00:00Z',
    kinds: { sale: none, cancellation: none, return: { count: 1, total: '-8.92' } },
    total: '-8.92',
    cashRounding: '0.02',
    tenders: { cash: '-8.90', card: '0.00', voucher: '0.00' },
    moves: [],
    expectedCash: '91.10',
  };
  await renderAlone(<OpenTill report={report} />);
  expect(screen.root).toHaveTextContent(/Returns \(1\)-€8\.92Cash rounding€0\.02.*Cash-€8\.90/);
  expect(screen.root).not.toHaveTextContent(/91\.10/);
});
