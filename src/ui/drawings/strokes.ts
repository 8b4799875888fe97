export interface Point {
  x: number;
  y: number;
  isControl: boolean;
}
export type Stroke = Point[];

const CIRCLE_CONTROLS = 8;

function circle(x: number, y: number, radius: number): Stroke {
  const reach = radius / Math.cos(Math.PI / CIRCLE_CONTROLS);
  const controls = Array.from({ length: CIRCLE_CONTROLS }, (_, index) => {
    const angle = ((index + 0.5) * 2 * Math.PI) / CIRCLE_CONTROLS;
    return { x: x + reach * Math.cos(angle), y: y + reach * Math.sin(angle), isControl: true };
  });
  const start = { x: x + radius, y, isControl: false };
  return [start, ...controls, start];
}

function readStroke(text: string): Stroke[] {
  const points = [...text.matchAll(/(~?)(-?[\d.]+) (-?[\d.]+)/g)].map(([, pull, x, y]) => ({
    x: Number(x),
    y: Number(y),
    isControl: pull === '~',
  }));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return [];
  const isCircle = text.includes('o');
  const stroke = isCircle ? circle(first.x, first.y, Number(text.split(' ').at(-1))) : points;
  if (text.startsWith('!') || points.every(point => point.x === 0)) return [stroke];
  const mirrored = stroke.map(point => ({ ...point, x: -point.x })).reverse();
  return !isCircle && first.x === 0 && last.x === 0 ? [[...stroke, ...mirrored.slice(1)]] : [stroke, mirrored];
}

/** Reads a layer in the notation of a Sketch. */
export function readStrokes(layer: string | undefined): Stroke[] {
  return layer ? layer.split('|').flatMap(text => readStroke(text.trim())) : [];
}

/** SVG path data. Between two control points the line passes through their midpoint, as in a TrueType outline. */
export function pathOf(strokes: readonly Stroke[], closed = false): string {
  const at = (x: number, y: number) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  let path = '';
  for (const stroke of strokes) {
    stroke.forEach((point, index) => {
      const next = stroke[index + 1] ?? stroke[0] ?? point;
      if (index === 0) path += `M${at(point.x, point.y)}`;
      else if (point.isControl) {
        const end = next.isControl ? at((point.x + next.x) / 2, (point.y + next.y) / 2) : at(next.x, next.y);
        path += `Q${at(point.x, point.y)} ${end}`;
      } else if (!stroke[index - 1]?.isControl) path += `L${at(point.x, point.y)}`;
    });
    if (closed) path += 'Z';
  }
  return path;
}
