import type { Outline } from './findOutline';
import { clamp } from './frames';
import type { Pixels } from './Pixels';

/** The cut runs a little inside the outline, so that no rim of floor comes along. */
const INSET = 0.2;
/** How much the depth changes over one cell at an edge. */
const SLOPE = 0.85;
const FEATHER_PIXELS = 1.5;

/**
 * Clears the pixels of the outline's frame that lie outside it, in place.
 * Phones run this without a JIT, so only cells on the edge are visited pixel by pixel.
 */
export function cutOut(pixels: Pixels, { depths, side, frame }: Outline): void {
  const { data, width, height, premultiplied } = pixels;
  const alpha = pixels.order.indexOf('A');
  const [cellsAcross, cellsDown] = [(frame.width * side) / width, (frame.height * side) / height];
  const gain = 1 / (SLOPE * Math.min(1, (FEATHER_PIXELS * (cellsAcross + cellsDown)) / 2));
  const firstCell = frame.x * side - 0.5 + cellsAcross / 2;
  const last = side - 1;

  for (let y = 0; y < height; y++) {
    const down = clamp(frame.y * side - 0.5 + (y + 0.5) * cellsDown, 0, last);
    const above = Math.floor(down) * side;
    const below = Math.ceil(down) * side;
    const opacityAt = (column: number) => {
      const inside = clamp(column, 0, last);
      const upper = depths[above + inside]!;
      return (upper + (depths[below + inside]! - upper) * (down % 1) - INSET) * gain + 0.5;
    };

    let column = Math.floor(firstCell);
    let right = opacityAt(column);
    for (let x = 0; x < width; column++) {
      const left = right;
      right = opacityAt(column + 1);
      const end = Math.min(width, Math.ceil((column + 1 - firstCell) / cellsAcross));
      if (left <= 0 && right <= 0) data.fill(0, (y * width + x) * 4, (y * width + end) * 4);
      else if (left < 1 || right < 1) {
        for (; x < end; x++) {
          const opacity = clamp(left + (right - left) * (firstCell + x * cellsAcross - column), 0, 1);
          const pixel = (y * width + x) * 4;
          if (!premultiplied) data[pixel + alpha]! *= opacity;
          else for (let byte = pixel; byte < pixel + 4; byte++) data[byte]! *= opacity;
        }
      }
      x = end;
    }
  }
}
