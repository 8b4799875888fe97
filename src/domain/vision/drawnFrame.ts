import type { Outline } from './findOutline';
import type { Frame } from './frames';
import type { Pixels } from './Pixels';

const LEAST_CLEAR_SHARE = 0.05;
/** If the garment is less than this of what is drawn, the transparency is only a border. */
const LEAST_GARMENT_SHARE = 0.7;
const FAINT = 16;

/** The frame around what is not transparent, for a picture that has already been cut out. Null for any other. */
export function drawnFrame({ data, width, height, order }: Pixels, outline?: Outline | null): Frame | null {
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
  const share = drawn / (width * height);
  if (share === 0 || share > 1 - LEAST_CLEAR_SHARE) return null;
  if (outline?.clean && outline.share < share * LEAST_GARMENT_SHARE) return null;
  return { x: left / width, y: top / height, width: (right - left) / width, height: (bottom - top) / height };
}
