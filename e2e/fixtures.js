import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startServer } from '../testing/server.js';

export { expect };

export const TABLET = { width: 1024, height: 768 };

// What Chromium says of every request that fails, which the offline tests cause on purpose.
const NETWORK_NOISE = /^Failed to load resource/;

export const test = base.extend({
  serverOptions: [{}, { option: true }],
  /** The language that the device was last set to. */
  language: ['en', { option: true }],

  server: async ({ serverOptions }, use) => {
    const server = await startServer(serverOptions);
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  /** Every test also fails on a crash, a logged error, or a request to any host but the server. */
  context: async ({ context, server, language }, use) => {
    const faults = [];
    context.on('weberror', (failure) => faults.push(failure.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) faults.push(message.text());
    });
    context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol !== 'data:' && origin !== server.url) faults.push(`Request to ${request.url()}`);
    });
    await context.addInitScript((chosen) => {
      if (!location.protocol.startsWith('http') || localStorage.preferences) return;
      localStorage.preferences = JSON.stringify({ state: { language: chosen }, version: 0 });
    }, language);
    await use(context);
    expect(faults).toEqual([]);
  },
});

export const goOffline = (page) => page.context().setOffline(true);
export const goOnline = (page) => page.context().setOffline(false);

/** Resolves once the service worker holds the whole app, so that a reload needs no network. */
export const waitUntilCached = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

/** Fails on whatever axe finds serious or critical in what is on screen. */
export const expectAccessible = async (page) => {
  // A dialog that is still fading in has no settled contrast.
  await page.waitForFunction(
    () => !document.getAnimations().some(({ animationName }) => animationName === 'fade-in'),
  );
  // The app has no frames, so axe needs no second page to join their results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
  expect(serious).toEqual([]);
};
