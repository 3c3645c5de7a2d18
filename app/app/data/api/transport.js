import axios from 'axios';
import { Refusal, REQUEST_TIMEOUT_MS } from '../../../../rules/index.js';

/** HTTP to the server. Resolves with any answer, whatever its status; rejects with `timeout` or `offline`. */
export const createTransport = ({ getServerUrl, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  const client = axios.create({
    timeout: timeoutMs,
    validateStatus: null,
    maxRedirects: 0,
    // Bodies arrive as JSON text already.
    transformRequest: [],
    transitional: { clarifyTimeoutError: true },
  });
  return async ({ body, ...request }) => {
    const sentMs = performance.now();
    try {
      return await client.request({ ...request, data: body, baseURL: getServerUrl() });
    } catch (error) {
      // React Native on Android reports its own time-out as any other network error.
      const timedOut = error.code === 'ETIMEDOUT' || performance.now() - sentMs >= timeoutMs;
      throw new Refusal(timedOut ? 'timeout' : 'offline', error.message);
    }
  };
};
