export const BRASS = '#D2AC5A';
export const HORN = '#5B4332';
export const STEEL = '#BFC2C8';
export const INSOLE = '#D9B48A';

/** Round buttons down a line. */
export function buttons(x: number, first: number, step: number, count: number, radius: number): string {
  return Array.from({ length: count }, (_, index) => `o ${x} ${first + index * step} ${radius}`).join('|');
}

/** The ribs of a knit, side by side from `x` onwards, on a band that climbs by `rise` for each rib. */
export function ribs(x: number, step: number, count: number, top: number, length: number, rise = 0): string {
  return Array.from({ length: count }, (_, index) => {
    const [across, y] = [x + index * step, top - index * rise];
    return `${across} ${y} ${across} ${y + length}`;
  }).join('|');
}
