import axios from 'axios';
import { Refusal, REQUEST_TIMEOUT_MS } from '../../../../rules/index.js';
import { gzip } from './gzip.js';

// A sale or two fit in a few packets as they are.
const SHORTEST_COMPRESSED = 8 * 1024;

const compressed = async (body, headers) => ({
  data: await gzip(body),
  headers: { ...headers, 'content-encoding': 'gzip' },
});

/**
 * HTTP to the server. Resolves with any answer, whatever its status; rejects with `timeout` or `offline`.
 * `compress` says that the route takes a gzipped body.
 */
export const createTransport = ({ getServerUrl, timeoutMs = REQUEST_TIMEOUT_MS }) => {
  const client = axios.create({
    timeout: timeoutMs,
    validateStatus: null,
    maxRedirects: 0,
    // Bodies arrive as JSON text already.
    transformRequest: [],
    transitional: { clarifyTimeoutError: true },
  });
  return async ({ body, compress, ...request }) => {
    const content =
      compress && body.length >= SHORTEST_COMPRESSED
        ? await compressed(body, request.headers)
        : { data: body };
    const sentMs = performance.now();
    try {
      return await client.request({ ...request, ...content, baseURL: getServerUrl() });
    } catch (error) {
      // React Native on Android reports its own time-out as any other network error.
      const timedOut = error.code === 'ETIMEDOUT' || performance.now() - sentMs >= timeoutMs;
      throw new Refusal(timedOut ? 'timeout' : 'offline', error.message);
    }
  };
};
