import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillIn, openDevice, renderApp } from '../../../testing/renderApp';
import { signInSchema } from './SignInScreen';
import { getServerUrl } from '../../devices/server';
import { usePreferences } from '../../preferences';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

const submit = async (fields) => {
  for (const [label, text] of Object.entries(fields)) await fillIn(label, text);
  press('Sign in');
};

test('a phone signs in at the address typed, and Home shows the tiles of that role only', async () => {
  const device = await openDevice({ username: null, getServerUrl });
  device.data.sync.start();
  await renderApp({ device });

  await submit({
    'Server address': `${process.env.DEMO_SERVER_URL}/`,
    Username: 'picker',
    Password: 'wrong',
  });
  await screen.findByText('Wrong credentials');

  await submit({ Password: 'demo' });
  await screen.findByRole('button', { name: /^Picking/ });
  expect(screen.queryByRole('button', { name: 'Till' })).toBeNull();
  expect(screen.queryByRole('button', { name: /^Activity log/ })).toBeNull();
});

test('another address signs nobody in offline, and is kept only once it has answered', async () => {
  const serverUrl = process.env.DEMO_SERVER_URL;
  usePreferences.setState({ serverUrl });
  const device = await openDevice({ getServerUrl });
  await device.data.session.signOut();
  await renderApp({ device });

  const movedUrl = serverUrl.replace('http', 'HTTP');
  await submit({ 'Server address': movedUrl, Username: 'cashier', Password: 'demo' });
  await screen.findByText('Connection needed');
  expect(getServerUrl()).toBe(serverUrl);

  device.network.offline = false;
  await submit({});
  await screen.findByRole('button', { name: 'Till' });
  expect(getServerUrl()).toBe(movedUrl);
});

test('another server signs nobody in, until a manager adopts it', async () => {
  const serverUrl = process.env.DEMO_SERVER_URL;
  usePreferences.setState({ serverUrl });
  const device = await openDevice({ getServerUrl });
  await device.data.session.signOut();
  await device.data.ownServer.keep('gone');
  device.network.offline = false;
  await renderApp({ device });

  const newUrl = serverUrl.replace('http', 'HTTP');
  await submit({ 'Server address': newUrl, Username: 'cashier', Password: 'demo' });
  await screen.findByText('This is another server');
  expect(getServerUrl()).toBe(serverUrl);

  press('It is a replacement');
  await fillIn('Manager’s username', 'manager');
  await fillIn('Manager’s password', 'demo');
  press('Adopt');
  // On a slow machine Home takes longer to open than the toast lasts, so the test listens for it instead.
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Server adopted. This device is sending its work.',
    ),
  );
  expect(getServerUrl()).toBe(newUrl);
});

test.each([
  ['pos.shop.test', 'https://pos.shop.test'],
  [' https://pos.shop.test:8443/ ', 'https://pos.shop.test:8443'],
  ['http://localhost:8080', 'http://localhost:8080'],
  ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
  ['http://[::1]:8080', 'http://[::1]:8080'],
  ['http://pos.shop.test', 'signIn.httpsOnly'],
  ['HTTP://localhost.shop.test', 'signIn.httpsOnly'],
  ['http://127.0.0.1.shop.test', 'signIn.httpsOnly'],
  ['http://localhost@shop.test', 'signIn.badAddress'],
  ['ftp://pos.shop.test', 'signIn.badAddress'],
])('a release build reads the server address %j as %s', (serverUrl, expected) => {
  const schema = signInSchema({ asksForServer: true, allowPlainHttp: false });
  const { value, error } = schema.validate({ serverUrl, username: 'cashier', password: 'demo' });
  expect(error?.message ?? value.serverUrl).toBe(expected);
});
