import type { Category } from '../wardrobe/garments';
import { layOutLook } from './layOutLook';
import { fitInto, isClothing, tiltOf, unplaced, type Garment, type Placement, type Size } from './placement';

const BEST_FIRST: readonly Category[] = ['dress', 'top', 'bottom', 'shoes', 'outerwear', 'accessory', 'bag', 'other'];
const THUMBNAIL_WIDTH = 120;
const BACK_ROW_OVERLAP = 18;
const FRONT_ROW_SCALE = 0.85;
/** A little off the middle, so that the piece behind it shows. */
const FRONT_ROW_CENTRE = 0.56;

const isLong = (garment: Garment) => isClothing(garment) && garment.aspect < 0.7;

/** One of each category before a second of any, cut-outs before prints and long pieces before short ones. */
function mostVaried<G extends Garment>(garments: readonly G[]): G[] {
  const seen = new Map<Category, number>();
  return [...garments]
    .sort((a, b) => Number(a.isPrint) - Number(b.isPrint) || Number(isLong(b)) - Number(isLong(a)))
    .map(garment => {
      const round = seen.get(garment.category) ?? 0;
      seen.set(garment.category, round + 1);
      return { garment, order: round * BEST_FIRST.length + BEST_FIRST.indexOf(garment.category) };
    })
    .sort((a, b) => a.order - b.order)
    .map(({ garment }) => garment);
}

/** A whole plan at a glance: its tall pieces in a row, and a few small ones in front where those meet. */
export function layOutSpread<G extends Garment>(garments: readonly G[], frame: Size): Placement<G>[] {
  const varied = mostVaried(garments);
  if (frame.width < THUMBNAIL_WIDTH) return layOutLook(varied.slice(0, 2), frame);

  const backCount = Math.min(Math.max(Math.round((frame.width / frame.height) * 1.8), 2), 6);
  const clothes = varied
    .filter(isClothing)
    .slice(0, backCount + 1)
    .map(unplaced);
  const things = varied.filter(garment => !isClothing(garment)).map(unplaced);
  if (clothes.length < backCount || clothes.some(each => each.garment.isPrint)) {
    return layOutLook(varied.slice(0, backCount * 2), frame);
  }

  const [shortest] = [...clothes].sort((a, b) => a.height - b.height);
  const forward = clothes.length > backCount && shortest ? [shortest] : [];
  const tall = clothes.filter(each => !forward.includes(each));
  const layers = tall.filter(each => each.garment.isLayer);
  const others = tall.filter(each => !each.garment.isLayer);
  const middle = Math.ceil(others.length / 2);
  const floor = Math.max(...tall.map(each => each.height));

  let edge = 0;
  const back = [...others.slice(0, middle), ...layers, ...others.slice(middle)].map((each, index) => {
    const left = edge;
    edge += each.width - BACK_ROW_OVERLAP;
    const tilt = (index < (backCount - 1) / 2 ? -1 : 1) * tiltOf(each.garment);
    return { ...each, left, top: (floor - each.height) * 0.2 - (each.garment.isLayer ? 6 : 0), tilt };
  });

  const small = things.slice(0, backCount - forward.length).reverse();
  const half = Math.floor(small.length / 2);
  const frontRow = [...small.slice(0, half), ...forward, ...small.slice(half)];
  const front = frontRow.map((each, index) => {
    const [width, height] = [each.width * FRONT_ROW_SCALE, each.height * FRONT_ROW_SCALE];
    const centre =
      (edge + BACK_ROW_OVERLAP) * (FRONT_ROW_CENTRE + ((index - (frontRow.length - 1) / 2) * 0.8) / backCount);
    const tilt = (index % 2 === 0 ? -1 : 1) * tiltOf(each.garment);
    return {
      ...each,
      width,
      height,
      left: centre - width / 2,
      top: floor + (isClothing(each.garment) ? 0 : 6) - height,
      tilt,
    };
  });

  const layersFirst = (each: Placement<G>) => Number(!each.garment.isLayer);
  const clothesFirst = (each: Placement<G>) => Number(!isClothing(each.garment));
  return fitInto(
    [
      ...back.sort((a, b) => layersFirst(a) - layersFirst(b)),
      ...front.sort((a, b) => clothesFirst(a) - clothesFirst(b)),
    ],
    frame,
    0.98,
  );
}
