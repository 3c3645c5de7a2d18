import { Deflate } from 'pako';

const PIECE_BYTES = 64 * 1024;

/** Text as a gzipped ArrayBuffer. A phone has one thread, so a scan gets its turn between two pieces. */
export const gzip = async (text) => {
  const bytes = new TextEncoder().encode(text);
  const stream = new Deflate({ gzip: true });
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    stream.push(bytes.subarray(start, start + PIECE_BYTES), false);
    await new Promise((resolve) => setTimeout(resolve));
  }
  stream.push(new Uint8Array(0), true);
  return stream.result.buffer;
};
