import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A barcode reader that acts as a keyboard. Like a real one it doesn't wait for the page between keys, so a busy
 * machine can't make it look like a person typing.
 */
const NAMED = { Enter: { windowsVirtualKeyCode: 13, text: '\r' }, Tab: { windowsVirtualKeyCode: 9 } };

const eventsOf = (key) => [
  { type: 'keyDown', key, ...(NAMED[key] ? { code: key, ...NAMED[key] } : { text: key }) },
  { type: 'keyUp', key },
];

/** Scans each of `codes`, `apartMs` apart. `suffix` is the list of keys that the reader sends after a code. */
export const scanAll = async (page, codes, { suffix = ['Enter'], apartMs = 20, beforeSuffixMs } = {}) => {
  const session = await page.context().newCDPSession(page);
  const sent = [];
  const press = (keys) => {
    const timestamp = Date.now() / 1000;
    const events = keys.flatMap(eventsOf);
    sent.push(...events.map((event) => session.send('Input.dispatchKeyEvent', { ...event, timestamp })));
  };
  for (const code of codes) {
    press([...code]);
    if (beforeSuffixMs) await sleep(beforeSuffixMs);
    press(suffix);
    await sleep(apartMs);
  }
  await Promise.all(sent);
  await session.detach();
};

export const scan = (page, code, options) => scanAll(page, [code], options);

/** Scans each of `codes` and presses `control`, with no time for the app to do anything in between. */
export const scanThenPress = (control, codes) =>
  control.evaluate(
    (element, keys) => {
      for (const key of keys)
        document.body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
      element.click();
    },
    codes.flatMap((code) => [...code, 'Enter']),
  );
