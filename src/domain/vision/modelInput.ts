import type { Pixels } from './Pixels';

/** The model sees the whole photo stretched to a square of this side. */
export const INPUT_SIDE = 256;
/** Shows behind transparent parts: not white, so that a white shirt keeps its shape. */
const BACKDROP = 200;

export function modelInput({ data, order, premultiplied }: Pixels): Uint8Array {
  const [red, green, blue, alpha] = [...'RGBA'].map(channel => order.indexOf(channel)) as [
    number,
    number,
    number,
    number,
  ];
  const rgb = new Uint8Array((data.length / 4) * 3);
  for (let from = 0, to = 0; from < data.length; from += 4, to += 3) {
    const opacity = data[from + alpha]! / 255;
    const share = premultiplied ? 1 : opacity;
    const behind = BACKDROP * (1 - opacity);
    rgb[to] = data[from + red]! * share + behind;
    rgb[to + 1] = data[from + green]! * share + behind;
    rgb[to + 2] = data[from + blue]! * share + behind;
  }
  return rgb;
}
