import { getServerUrl } from '../../devices/server';
import { usePreferences } from '../../preferences';

/**
 * Signs in at an address, which the device keeps only once the server there has accepted the credentials.
 * An offline sign-in at a mistyped one would never sync, and would send its token to whoever answers there.
 */
export const signInAt = async (session, { serverUrl, username, password }) => {
  const knownUrl = getServerUrl();
  if (serverUrl === knownUrl) return session.signIn({ username, password });
  usePreferences.setState({ serverUrl });
  try {
    return await session.signIn({ username, password, onlineOnly: true });
  } catch (error) {
    usePreferences.setState({ serverUrl: knownUrl });
    throw error;
  }
};
