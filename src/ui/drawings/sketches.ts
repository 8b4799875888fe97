import { GARMENT_TYPES, type GarmentType } from '../../domain/wardrobe/garments';
import type { Sketch } from './Sketch';

const tee: Sketch = { body: '0 3 ~7 3 11 0 ~22 3 31 8 ~41 17 50 33 36 42 29 32 ~27 60 30 88 ~15 91 0 91' };
export const SKETCHES = Object.fromEntries(GARMENT_TYPES.map(type => [type, tee])) as Record<GarmentType, Sketch>;
