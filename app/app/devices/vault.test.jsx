import { phone } from '../../testing/fakeNative';
import { vault } from './vault';

test('a value that Android cannot decrypt is absent, while a keychain that is still locked is a failure', async () => {
  await vault.set('account.1', 'token');
  phone.keychainFault = 'ERR_DECRYPT';
  expect(await vault.get('account.1')).toBeNull();
  phone.keychainFault = 'ERR_KEY_CHAIN';
  await expect(vault.get('account.1')).rejects.toMatchObject({ code: 'ERR_KEY_CHAIN' });
  phone.keychainFault = null;
  expect(await vault.get('account.1')).toBe('token');
});
