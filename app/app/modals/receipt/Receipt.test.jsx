import { radio, READER as PRINTER } from '../../../testing/fakeBluetooth';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform, StyleSheet } from 'react-native';
import { openDevice, renderAlone } from '../../../testing/renderApp';
import PrinterSettings from '../../screens/settings/PrinterSettings';
import { findByCodes } from '../../data/catalog/index.js';
import { openCart } from '../../data/till/cart.js';
import { usePreferences } from '../../preferences';
import Receipt from './Receipt';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const DRAWER_KICK = '\x1bp';
const CUT = '\x1dV';

const paper = () => Buffer.from(radio.written).toString('latin1');
const isDeaf = (element) =>
  Boolean(element) &&
  (StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' || isDeaf(element.parent));
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  // A footer that has just appeared is deaf for as long as a double tap takes.
  await waitFor(() => expect(isDeaf(button)).toBe(false));
  await act(async () => fireEvent.press(button));
};

const showReceipt = async ({ printer = usePreferences.getInitialState().printer, ...props }) => {
  usePreferences.setState({ printer });
  const device = await openDevice();
  const cart = await openCart(device.data);
  await cart.add((await findByCodes(device.data, ['4006381333931']))[0]);
  const { sale } = await cart.payCash('5.00');
  const onDone = jest.fn();
  await renderAlone(<Receipt record={sale} onDone={onDone} {...props} />, { device });
  const actions = async () =>
    (await device.data.db.all("SELECT action FROM audit_entries WHERE action LIKE 'receipt.%'")).map(
      ({ action }) => action,
    );
  return { sale, onDone, actions };
};

const PAIRED = { device: PRINTER, paper: 58, drawer: true };

test('a cash sale opens the drawer, and Print sends the whole receipt over Bluetooth', async () => {
  const { sale, onDone, actions } = await showReceipt({ printer: PAIRED });
  expect(screen.getByText('Change due')).toBeOnTheScreen();
  await waitFor(() => expect(paper()).toContain(DRAWER_KICK));
  expect(paper()).not.toContain(sale.number);

  await press('Print');
  await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1));
  expect(paper()).toMatch(new RegExp(`Receipt ${sale.number}[^]*Change +.*3\\.00[^]*${CUT}`));
  expect(await actions()).toEqual(['receipt.printed']);
});

test('a reprint is marked and logged, and leaves the drawer shut', async () => {
  const { onDone, actions } = await showReceipt({ printer: PAIRED, duplicate: true });
  await press('Print');
  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(paper()).toContain('DUPLICATE');
  expect(paper()).not.toContain(DRAWER_KICK);
  expect(await actions()).toEqual(['receipt.reprinted']);
});

test('with the printer unavailable, email is offered and the next sale is one tap away', async () => {
  // iOS has no permission of its own to check: a denied Bluetooth reads as switched off.
  Object.assign(radio, Platform.OS === 'android' ? { permitted: false } : { on: false });
  const { onDone } = await showReceipt({ printer: { ...PAIRED, drawer: false } });
  await press('Print');
  expect(await screen.findByText(/send the receipt by email/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Email' })).toBeEnabled();
  expect(onDone).not.toHaveBeenCalled();
  await press('No receipt');
  expect(onDone).toHaveBeenCalledTimes(1);
});

test('with no printer paired, the system dialog gets the receipt and its QR code', async () => {
  const { sale, onDone } = await showReceipt({});
  await press('Print');
  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringMatching(new RegExp(`${sale.number}[^]*<svg`)),
  });
});

test('closing iOS’s print dialog is no fault, and the receipt stays on offer', async () => {
  const { onDone, actions } = await showReceipt({});
  printAsync.mockClear();
  printAsync.mockRejectedValueOnce(Object.assign(new Error('Closed'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await press('Print');
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Print', busy: false });
  expect(screen.queryByText(/send the receipt by email/)).toBeNull();
  expect(onDone).not.toHaveBeenCalled();
  expect(await actions()).toEqual([]);
});

test('an address is checked before its receipt is queued', async () => {
  const { onDone, actions } = await showReceipt({});
  await press('Email');
  const field = await screen.findByLabelText('Customer’s email address');
  fireEvent.changeText(field, 'client@example');
  await press('Send');
  expect(await screen.findByText(/Enter an address such as/)).toBeOnTheScreen();

  await act(async () => fireEvent.changeText(field, ' client@example.com '));
  await press('Send');
  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(await actions()).toEqual(['receipt.emailed']);
});

test('a printer is paired in Settings, and prints a test page at the chosen width', async () => {
  usePreferences.setState(usePreferences.getInitialState());
  await renderAlone(<PrinterSettings />);
  await press('Pair a printer');
  await press(new RegExp(PRINTER.name));
  fireEvent.press(await screen.findByRole('radio', { name: '80 mm paper' }));
  await press('Print a test page');
  await waitFor(() => expect(paper()).toContain(CUT));
  expect(paper()).toContain(`|<${' '.repeat(44)}>|`);
});
