import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { GARMENT_TYPES, GARMENTS } from '../wardrobe/garments';
import { layOutLook } from './layOutLook';
import { layOutSpread } from './layOutSpread';
import { boundsOf } from './placement';

const garment = (type, aspect = 1, id = type, isPrint = false) => ({ id, type, ...GARMENTS[type], aspect, isPrint });
const looks = fc
  .array(fc.tuple(fc.constantFrom(...GARMENT_TYPES), fc.integer({ min: 2, max: 40 }), fc.boolean()), {
    minLength: 1,
    maxLength: 20,
    size: 'max',
  })
  .map(all =>
    all.map(([type, tenths, isPrint], index) =>
      garment(type, tenths / 10, `p${index}`, isPrint && all.length % 2 === 0),
    ),
  );
const frames = fc.constantFrom(
  { width: 68, height: 72 },
  { width: 169, height: 154 },
  { width: 330, height: 200 },
  { width: 880, height: 160 },
);
const check = rule => fc.assert(fc.property(looks, frames, rule), { seed: 7, numRuns: 300 });

function shareShowing(box, above) {
  const steps = [0.1, 0.3, 0.5, 0.7, 0.9];
  const points = steps.flatMap(x => steps.map(y => [box.left + x * box.width, box.top + y * box.height]));
  const covers = (other, [x, y]) =>
    x > other.left && x < other.left + other.width && y > other.top && y < other.top + other.height;
  return points.filter(point => !above.some(other => covers(other, point))).length / points.length;
}

test('every piece of a look shows', () =>
  check((garments, frame) => {
    const placements = layOutLook(garments, frame);
    expect(placements).toHaveLength(garments.length);
    placements.forEach((each, index) =>
      expect(shareShowing(each, placements.slice(index + 1))).toBeGreaterThanOrEqual(0.35),
    );
  }));

test.each([layOutLook, layOutSpread])('%o stays in its frame and tilts at most 6°', layOut =>
  check((garments, frame) => {
    const placements = layOut(garments, frame);
    const { left, top, width, height } = boundsOf(placements);
    expect(Math.min(left, top, frame.width - left - width, frame.height - top - height)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...placements.map(each => Math.abs(each.tilt)))).toBeLessThanOrEqual(6);
  }),
);

test('a look lies the same in whatever order its pieces were chosen', () =>
  check((garments, frame) => {
    expect(layOutLook([...garments].reverse(), frame)).toEqual(layOutLook(garments, frame));
  }));

test('the layer is behind, the top over the bottom and the shoes in front', () => {
  const look = [garment('loafers'), garment('tshirt'), garment('cardigan'), garment('jeans', 0.45)];
  expect(layOutLook(look, { width: 169, height: 154 }).map(each => each.garment.type)).toEqual([
    'cardigan',
    'jeans',
    'tshirt',
    'loafers',
  ]);
});

test('a spread shows a plan’s variety, not its first pieces', () => {
  const tops = Array.from({ length: 9 }, (_, index) => garment('tshirt', 1, `top${index}`));
  const spread = layOutSpread([...tops, garment('dress', 0.6), garment('jeans', 0.45), garment('loafers')], {
    width: 330,
    height: 200,
  });
  expect(new Set(spread.map(each => each.garment.type))).toEqual(new Set(['tshirt', 'dress', 'jeans', 'loafers']));
  expect(spread.length).toBeLessThanOrEqual(6);
});

test.each(['skirt', 'shorts', 'jeans'])('%s never lie above the top they go with', type => {
  const look = [
    garment('longsleeve', 1.08),
    garment(type, type === 'jeans' ? 0.48 : 1),
    garment('loafers', 0.8),
    garment('hat', 1.6),
  ];
  const placements = layOutLook(look, { width: 169, height: 154 });
  const middle = wanted =>
    placements.filter(each => each.garment.type === wanted).map(each => each.top + each.height / 2)[0];
  expect(middle(type)).toBeGreaterThanOrEqual(middle('longsleeve'));
});
