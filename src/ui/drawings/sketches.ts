import type { GarmentType } from '../../domain/wardrobe/garments';
import type { Sketch } from './Sketch';
import { ACCESSORIES } from './sketches/accessories';
import { BOTTOMS } from './sketches/bottoms';
import { DRESSES } from './sketches/dresses';
import { OUTERWEAR } from './sketches/outerwear';
import { SHOES } from './sketches/shoes';
import { TOPS } from './sketches/tops';

export const SKETCHES: Record<GarmentType, Sketch> = {
  ...TOPS,
  ...BOTTOMS,
  ...DRESSES,
  ...OUTERWEAR,
  ...SHOES,
  ...ACCESSORIES,
};
