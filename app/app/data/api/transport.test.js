import assert from 'node:assert/strict';
import { test } from 'node:test';

// React Native's request on Android: OkHttp ends it at its deadline, and that reaches JavaScript as a plain error.
globalThis.XMLHttpRequest = class {
  open(_method, url) {
    this.url = url;
  }

  setRequestHeader() {}

  send() {
    setTimeout(() => this.onerror({}), this.url.endsWith('/slow') ? this.timeout + 5 : 0);
  }
};
const { createTransport } = await import('./transport.js');

const failureOf = (url, timeoutMs) =>
  createTransport({ getServerUrl: () => 'http://127.0.0.1', timeoutMs })({ url }).catch(({ code }) => code);

test('a request that Android ends at its deadline is a time-out, and one that fails sooner is not', async () => {
  assert.equal(await failureOf('/slow', 20), 'timeout');
  assert.equal(await failureOf('/refused', 60_000), 'offline');
});
