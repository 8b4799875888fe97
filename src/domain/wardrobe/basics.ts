import type { Piece, Stamp } from '../model';
import { drawnPiece } from './editPieces';
import { type Colour, GARMENT_TYPES, type GarmentType } from './garments';
import type { Namer } from './namer';

/** Enough for whole outfits, so they lead the list. */
const COMMONEST: GarmentType[] = [
  'tshirt',
  'shirt',
  'sweater',
  'jeans',
  'trousers',
  'shorts',
  'sneakers',
  'jacket',
  'dress',
  'blouse',
  'skirt',
  'hoodie',
  'blazer',
  'coat',
  'raincoat',
  'boots',
  'sandals',
  'loafers',
];

export const BASIC_TYPES = [...new Set([...COMMONEST, ...GARMENT_TYPES])].filter(type => type !== 'other');

/** The colours ticked for each garment. */
export type Basics = Partial<Record<GarmentType, Colour[]>>;

export function toggleBasic(basics: Basics, type: GarmentType, colour: Colour): Basics {
  const { [type]: before = [], ...others } = basics;
  const after = before.includes(colour) ? before.filter(each => each !== colour) : [...before, colour];
  return after.length > 0 ? { ...others, [type]: after } : others;
}

export const countBasics = (basics: Basics): number => Object.values(basics).flat().length;

export function basicPieces(basics: Basics, namer: Namer, stamp: Stamp): Piece[] {
  return BASIC_TYPES.flatMap(type => (basics[type] ?? []).map(colour => drawnPiece({ type, colour }, namer, stamp)));
}
