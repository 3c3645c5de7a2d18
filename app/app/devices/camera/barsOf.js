// The decoder picks one threshold for each row of pixels, so a shadow, a glare or a bright counter beside a dim label
// blinds it. Here each pixel is judged against its own neighbours.
const NEIGHBOURS_PX = 14;
// Bars run up and down, so averaging a few rows removes the sensor's noise and no detail.
const ROWS_AVERAGED = 5;
// A bar may be under two pixels wide, so its edges are placed to a third of a pixel.
const STRETCH = 3;

/** The mean of each value and the `radius` values on either side of it. */
const blur = (row, radius) => {
  const at = (x) => row[Math.max(0, Math.min(row.length - 1, x))];
  let total = 0;
  for (let x = -radius - 1; x < radius; x += 1) total += at(x);
  return row.map((_, x) => {
    total += at(x + radius) - at(x - radius - 1);
    return total / (2 * radius + 1);
  });
};

const greyRow = ({ data, width }, top) => {
  const row = new Float32Array(width);
  for (let pixel = top * width; pixel < (top + ROWS_AVERAGED) * width; pixel += 1) {
    const [red, green, blue] = [data[4 * pixel], data[4 * pixel + 1], data[4 * pixel + 2]];
    row[pixel % width] += (0.299 * red + 0.587 * green + 0.114 * blue) / ROWS_AVERAGED;
  }
  return row;
};

/**
 * The middle third of a frame, where the viewfinder's line is, in black and white and `STRETCH` times as wide.
 * Edges that were blurred over `radius` pixels are first sharpened by `gain`.
 */
export const barsOf = (frame, { radius, gain }) => {
  const [width, height] = [frame.width * STRETCH, Math.floor(frame.height / 3)];
  // Blank paper must stay white, and sharpening makes its grain stronger too.
  const grain = 2 * (1 + gain / 3);
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let y = 0; y < height; y += 1) {
    const grey = greyRow(frame, height + y);
    const soft = blur(grey, radius);
    const sharp = grey.map((value, x) => value + gain * (value - soft[x]));
    const darkness = blur(sharp, NEIGHBOURS_PX).map((around, x) => around - sharp[x]);
    for (let x = 0; x < width - STRETCH; x += 1) {
      const [left, share] = [Math.floor(x / STRETCH), (x % STRETCH) / STRETCH];
      if (darkness[left] * (1 - share) + darkness[left + 1] * share <= grain) continue;
      const at = 4 * (y * width + x);
      data[at] = data[at + 1] = data[at + 2] = 0;
    }
  }
  return { data, width, height };
};
