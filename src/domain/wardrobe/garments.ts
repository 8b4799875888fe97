export const CATEGORIES = ['top', 'bottom', 'dress', 'outerwear', 'shoes', 'accessory', 'bag', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

export const COLOURS = [
  'black',
  'white',
  'grey',
  'beige',
  'brown',
  'navy',
  'blue',
  'green',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'multi',
] as const;
export type Colour = (typeof COLOURS)[number];

export type Level = 1 | 2 | 3 | 4 | 5;

/** What a garment type says about a piece until its owner says otherwise. */
export interface Traits {
  category: Category;
  /** 1 is for a hot day, 5 for frost. */
  warmth: Level;
  /** 1 is sport or beach, 2 everyday, 3 smart casual, 4 business, 5 formal. */
  formality: Level;
  grams: number;
  /** Wears between washes. */
  wears: number;
  isLayer: boolean;
}

/** Wears of things that are not washed on a trip. */
export const UNLIMITED_WEARS = 99;

function traits(category: Category, warmth: Level, formality: Level, grams: number, wears = UNLIMITED_WEARS): Traits {
  return { category, warmth, formality, grams, wears, isLayer: category === 'outerwear' };
}

/** The first type of each category is that category's default. */
export const GARMENTS = {
  tshirt: traits('top', 1, 2, 150, 2),
  tank: traits('top', 1, 1, 100, 1),
  polo: traits('top', 1, 3, 220, 2),
  shirt: traits('top', 2, 4, 200, 2),
  blouse: traits('top', 2, 4, 150, 2),
  longsleeve: traits('top', 2, 2, 220, 2),
  sweater: traits('top', 4, 3, 400, 4),
  hoodie: traits('top', 3, 1, 500, 4),
  cardigan: { ...traits('top', 3, 3, 350, 6), isLayer: true },
  trousers: traits('bottom', 3, 3, 450, 4),
  jeans: traits('bottom', 3, 2, 600, 6),
  suitTrousers: traits('bottom', 3, 5, 400, 4),
  joggers: traits('bottom', 3, 1, 400, 3),
  leggings: traits('bottom', 2, 1, 180, 2),
  shorts: traits('bottom', 1, 2, 250, 3),
  skirt: traits('bottom', 2, 3, 250, 3),
  dress: traits('dress', 2, 3, 300, 2),
  sundress: traits('dress', 1, 2, 200, 2),
  eveningDress: traits('dress', 2, 5, 450, 2),
  jumpsuit: traits('dress', 2, 3, 400, 2),
  jacket: traits('outerwear', 3, 2, 700),
  blazer: traits('outerwear', 2, 5, 650),
  raincoat: traits('outerwear', 3, 2, 400),
  coat: traits('outerwear', 5, 4, 1400),
  puffer: traits('outerwear', 5, 2, 800),
  sneakers: traits('shoes', 3, 2, 700),
  loafers: traits('shoes', 2, 3, 650),
  dressShoes: traits('shoes', 3, 5, 900),
  flats: traits('shoes', 2, 3, 350),
  heels: traits('shoes', 2, 5, 500),
  sandals: traits('shoes', 1, 2, 350),
  boots: traits('shoes', 5, 3, 1200),
  hat: traits('accessory', 1, 2, 100),
  cap: traits('accessory', 1, 1, 80),
  beanie: traits('accessory', 5, 2, 80),
  scarf: traits('accessory', 4, 3, 150),
  gloves: traits('accessory', 5, 3, 80),
  belt: traits('accessory', 2, 3, 150),
  tie: traits('accessory', 2, 5, 50),
  sunglasses: traits('accessory', 1, 2, 40),
  jewellery: traits('accessory', 2, 4, 30),
  handbag: traits('bag', 2, 3, 550),
  backpack: traits('bag', 2, 2, 600),
  clutch: traits('bag', 2, 5, 250),
  other: traits('other', 2, 2, 200),
  swimsuit: traits('other', 1, 1, 120),
  swimShorts: traits('other', 1, 1, 150),
  sleepwear: traits('other', 2, 1, 300, 4),
} as const satisfies Record<string, Traits>;

export type GarmentType = keyof typeof GARMENTS;
export const GARMENT_TYPES = Object.keys(GARMENTS) as GarmentType[];

export function typesOf(category: Category): GarmentType[] {
  return GARMENT_TYPES.filter(type => GARMENTS[type].category === category);
}
