import type { Frame } from './frames';
import type { Pixels } from './Pixels';

const LEAST_CLEAR_SHARE = 0.05;
const FAINT = 16;

/** The frame around what is not transparent, for a picture that has already been cut out. Null for any other. */
export function drawnFrame({ data, width, height, order }: Pixels): Frame | null {
  const alpha = order.indexOf('A');
  let [left, top, right, bottom, drawn] = [width, height, 0, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * 4 + alpha]! < FAINT) continue;
      if (x < left) left = x;
      if (x >= right) right = x + 1;
      if (y < top) top = y;
      bottom = y + 1;
      drawn++;
    }
  }
  if (drawn === 0 || drawn > width * height * (1 - LEAST_CLEAR_SHARE)) return null;
  return { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
}
