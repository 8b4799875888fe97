import type { GarmentType } from '../../domain/wardrobe/garments';
import type { Sketch } from './Sketch';
import { SKETCHES } from './sketches';
import { pathOf, readStrokes, type Stroke } from './strokes';

interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A sketch as SVG paths, one for each tone. */
export interface Drawing {
  sketch: Sketch;
  /** Round the garment and its shadow. */
  box: Box;
  paths: Record<'body' | 'inside' | 'folds' | 'lights' | 'seams' | 'parts' | 'stitches' | 'trim', string>;
}

const SHADOW_ROOM = { side: 3, above: 1, below: 5.5 };

function once<T>(make: (type: GarmentType) => T): (type: GarmentType) => T {
  const made = new Map<GarmentType, T>();
  return type => {
    const value = made.get(type) ?? make(type);
    made.set(type, value);
    return value;
  };
}

/** Takes away the perfect symmetry that no laid-out garment has. */
function relaxed(sketch: Sketch, layer: string | undefined): Stroke[] {
  const strokes = readStrokes(layer);
  if (sketch.isStiff) return strokes;
  return strokes.map(stroke =>
    stroke.map(({ x, y, isControl }) => ({
      x: x + Math.sin(y / 26) * 0.9 + (x * x * y) / 160_000,
      y: y - (x * Math.abs(x) * Math.min(y, 80)) / 110_000 + Math.sin(x / 14) * Math.min(y, 100) * 0.006,
      isControl,
    })),
  );
}

/** Turns a three-point crease into a sliver that bulges sideways by `bulge` times its length. */
function sliver([from, pull, to]: Stroke, bulge: number): Stroke {
  if (!from || !pull || !to) return [];
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const length = Math.hypot(dx, dy);
  // Light falls from the upper left, whichever way the crease was drawn.
  const reach = (Math.sign(dy - dx) * bulge * Math.min(1.6 + length * 0.07, 5)) / length;
  return [from, pull, to, { x: pull.x + dy * reach, y: pull.y - dx * reach, isControl: true }, from];
}

export const boxOf = once((type): Box => {
  const sketch = SKETCHES[type];
  const outline = [sketch.body, sketch.parts, sketch.trim].flatMap(layer => relaxed(sketch, layer));
  const points = outline.flatMap(stroke =>
    stroke.map((point, index) => {
      const [before = point, after = point] = point.isControl ? [stroke[index - 1], stroke[index + 1]] : [];
      return { x: (before.x + 6 * point.x + after.x) / 8, y: (before.y + 6 * point.y + after.y) / 8 };
    }),
  );
  const [dx, dy] = sketch.partner ?? [0, 0];
  const xs = points.flatMap(({ x }) => [x, x + dx]);
  const ys = points.flatMap(({ y }) => [y, y + dy]);
  const left = Math.min(...xs) - SHADOW_ROOM.side;
  const top = Math.min(...ys) - SHADOW_ROOM.above;
  return {
    left,
    top,
    width: Math.max(...xs) + SHADOW_ROOM.side - left,
    height: Math.max(...ys) + SHADOW_ROOM.below - top,
  };
});

export const drawingOf = once((type): Drawing => {
  const sketch = SKETCHES[type];
  const shape = (layer: string | undefined) => pathOf(relaxed(sketch, layer), true);
  const line = (layer: string | undefined) => pathOf(relaxed(sketch, layer));
  const folds = relaxed(sketch, sketch.folds);
  return {
    sketch,
    box: boxOf(type),
    paths: {
      body: shape(sketch.body),
      inside: shape(sketch.inside),
      folds: pathOf(folds.map(fold => sliver(fold, 1))),
      lights: pathOf(folds.map(fold => sliver(fold, -1.7))),
      seams: line(sketch.seams),
      parts: shape(sketch.parts),
      stitches: line(sketch.stitches),
      trim: shape(sketch.trim),
    },
  };
});
