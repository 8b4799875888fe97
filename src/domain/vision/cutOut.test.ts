import { expect, test } from 'vitest';
import { cutOut } from './cutOut';
import { findOutline } from './findOutline';

const SIDE = 128;
const outlineOf = (grid, kind = 'single') => findOutline(grid, kind);
const disc = (x, y, radius) => (across, down) => (radius - Math.hypot(across - x, down - y)) * 4;

function logOdds(depthAt) {
  return Float32Array.from({ length: SIDE * SIDE }, (_, cell) =>
    depthAt((cell % SIDE) + 0.5, Math.floor(cell / SIDE) + 0.5),
  );
}
const union = (...shapes) => logOdds((x, y) => Math.max(...shapes.map(shape => shape(x, y))));

function cut(outline, size, layout = { order: 'RGBA', premultiplied: false }) {
  const pixels = { data: new Uint8Array(size * size * 4).fill(255), width: size, height: size, ...layout };
  cutOut(pixels, outline);
  return (x, y) => [...pixels.data.subarray((y * size + x) * 4, (y * size + x + 1) * 4)];
}

test('the frame fits the garment and leaves clutter out', () => {
  const outline = outlineOf(union(disc(64, 48, 32), disc(10, 115, 5)));
  expect(outline.frame).toEqual({ x: 0.25, y: 0.125, width: 0.5, height: 0.5 });
  expect(outline.clean).toBe(true);
});

test('both shoes of a pair stay, but not what lies beside a shirt', () => {
  const two = union(disc(32, 64, 24), disc(96, 64, 16));
  expect(outlineOf(two, 'pair')).toMatchObject({ clean: true, frame: { x: 8 / SIDE, width: 104 / SIDE } });
  expect(outlineOf(two)).toMatchObject({ clean: true, frame: { x: 8 / SIDE, width: 48 / SIDE } });
});

test('a pinhole is filled, and a real gap stays open', () => {
  const holed = logOdds((x, y) => Math.min(disc(64, 64, 50)(x, y), -disc(44, 64, 2)(x, y), -disc(84, 64, 10)(x, y)));
  const pixelAt = cut(outlineOf(holed), 100);
  expect([pixelAt(30, 50)[3], pixelAt(70, 50)[3]]).toEqual([255, 0]);
});

test('a hazy or scattered outline is not clean', () => {
  expect(outlineOf(union(disc(64, 64, 40)).map(value => value / 20)).clean).toBe(false);
  expect(outlineOf(union(disc(20, 20, 14), disc(64, 64, 14), disc(105, 105, 14))).clean).toBe(false);
});

test.each([-9, 9])('a photo that is all of one kind (%i) has nothing to cut out', value => {
  expect(outlineOf(logOdds(() => value))).toBeNull();
});

test.each([20, 80, 333, 768])('at %i px the cut follows the outline, just inside it', size => {
  const pixelAt = cut(outlineOf(union(disc(64, 64, 40))), size);
  const [radius, cell] = [size / 2, size / 80];
  const wrong = [];
  for (let y = 0; y < size; y += 3) {
    for (let x = 0; x < size; x++) {
      const depth = radius - Math.hypot(x + 0.5 - radius, y + 0.5 - radius);
      if (depth > cell + 1.5 ? pixelAt(x, y)[3] !== 255 : depth < -1 && pixelAt(x, y)[3] !== 0) wrong.push([x, y]);
    }
  }
  expect(wrong).toEqual([]);
});

test.each([
  [{ order: 'RGBA', premultiplied: false }, alpha => [255, 255, 255, alpha]],
  [{ order: 'ARGB', premultiplied: true }, alpha => [alpha, alpha, alpha, alpha]],
])('the edge is soft in the layout %o', (layout, expected) => {
  const pixelAt = cut(outlineOf(union(disc(64, 64, 40))), 400, layout);
  const alpha = layout.order.indexOf('A');
  const soft = Array.from({ length: 200 }, (_, x) => pixelAt(x, 60)).filter(pixel => pixel[alpha] % 255 > 0);
  expect(soft.length).toBeGreaterThan(0);
  expect(soft).toEqual(soft.map(pixel => expected(pixel[alpha])));
});
