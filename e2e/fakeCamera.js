// Chromium's fake camera plays a video file, which it opens anew each time that a page starts the camera.
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

export const FRAME = { width: 640, height: 480 };

const WHITE = 235;
const BLACK = 16;
const FRAMES_A_SECOND = 2;

export const fakeCameraArgs = (file) => [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** Writes a looping video of grey pictures, each shown for a second. A picture is one byte a pixel. */
export const writeVideo = (file, pictures) => {
  const colourless = Buffer.alloc((FRAME.width * FRAME.height) / 2, 128);
  const header = `YUV4MPEG2 W${FRAME.width} H${FRAME.height} F${FRAMES_A_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = pictures.flatMap((picture) =>
    Array(FRAMES_A_SECOND).fill([Buffer.from('FRAME\n'), picture, colourless]),
  );
  writeFileSync(file, Buffer.concat([Buffer.from(header), ...frames.flat()]));
};

export const blankPicture = () => Buffer.alloc(FRAME.width * FRAME.height, WHITE);

/** A picture of `text` as a barcode. `format` and `options` are those of zxing-wasm's writer. */
export const barcodePicture = async (text, format, options = '') => {
  const wasm = createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm');
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  const { symbol, error } = await writeBarcode(text, { format, options });
  if (error) throw new Error(error);
  const scale = Math.floor(Math.min(480 / symbol.width, 300 / symbol.height));
  const picture = blankPicture();
  const left = Math.floor((FRAME.width - symbol.width * scale) / 2);
  for (let y = 0; y < symbol.height * scale; y += 1) {
    for (let x = 0; x < symbol.width * scale; x += 1) {
      const isDark = symbol.data[Math.floor(y / scale) * symbol.width + Math.floor(x / scale)] < 128;
      if (isDark) picture[(y + 90) * FRAME.width + left + x] = BLACK;
    }
  }
  return picture;
};
