import { Refusal } from '../../../../rules/index.js';
import { getServerUrl } from '../../devices/server';
import { usePreferences } from '../../preferences';

/** Does `work` at an address, which the device keeps only if that passes. */
export const tryAt = async (serverUrl, work) => {
  const knownUrl = getServerUrl();
  if (serverUrl === knownUrl) return work();
  usePreferences.setState({ serverUrl });
  try {
    return await work();
  } catch (error) {
    usePreferences.setState({ serverUrl: knownUrl });
    throw error;
  }
};

/** Nobody signs in offline at a new address: if it were mistyped, the device would never sync. */
export const signInAt = ({ session, sync }, { serverUrl, username, password }) => {
  const onlineOnly = serverUrl !== getServerUrl();
  return tryAt(serverUrl, () => session.signIn({ username, password, onlineOnly })).catch((error) => {
    const isOtherServer = error.code === 'connection_needed' && sync.state.getState().otherServerId;
    throw isOtherServer ? new Refusal('other_server', error.message, { serverUrl }) : error;
  });
};
