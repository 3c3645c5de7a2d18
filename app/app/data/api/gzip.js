import { Deflate } from 'pako';

const PIECE_BYTES = 8 * 1024;
// A phone needs seconds for a full batch, and a scan must not wait for that. A browser is done before the first
// pause, which matters because a hidden tab's timers are slow.
const WORK_BETWEEN_PAUSES_MS = 80;

/** Text as a gzipped ArrayBuffer. */
export const gzip = async (text) => {
  const bytes = new TextEncoder().encode(text);
  const stream = new Deflate({ gzip: true });
  let resumedMs = Date.now();
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    stream.push(bytes.subarray(start, start + PIECE_BYTES), false);
    if (Date.now() - resumedMs < WORK_BETWEEN_PAUSES_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    resumedMs = Date.now();
  }
  stream.push(new Uint8Array(0), true);
  return stream.result.buffer;
};
