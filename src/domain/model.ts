import type { IsoDate } from './dates';
import type { Colour, GarmentType, Traits } from './wardrobe/garments';

/** An ISO 8601 moment in UTC. */
export type Instant = string;

export interface Photo {
  /** The stem that the photo's files share. Never a path: phones move the app's folder. */
  name: string;
  /** Recognises the same picture when it is picked again. */
  fingerprint: string;
  /** Width over height. */
  aspect: number;
  cutout: { shown: boolean; aspect: number } | null;
  /** How it shows uncut: whole, or as a square this far along its long edge, 0 to 1. Unset is the middle square. */
  crop?: number | 'whole';
}

export interface Piece extends Traits {
  id: string;
  name: string;
  type: GarmentType;
  colour: Colour | null;
  photo: Photo | null;
  /** How sure the guesses from its photo are, 0 to 1; null once its owner has seen them. */
  confidence: number | null;
  isSample: boolean;
  createdAt: Instant;
}

export interface Look {
  id: string;
  name: string | null;
  pieceIds: readonly string[];
  isSample: boolean;
  createdAt: Instant;
}

export const OCCASIONS = ['getaway', 'vacation', 'business', 'wedding', 'date', 'concert', 'party', 'other'] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const DRESS_CODES = ['relaxed', 'casual', 'smart', 'business', 'cocktail', 'formal'] as const;
export type DressCode = (typeof DRESS_CODES)[number];

export interface Position {
  latitude: number;
  longitude: number;
  timezone: string;
}

export interface Place {
  name: string;
  region: string | null;
  country: string | null;
  /** Null for a destination that was typed but not found. */
  position: Position | null;
}

/** A stop lasts from its start date until the next stop begins. */
export interface Stop extends Place {
  id: string;
  startDate: IsoDate;
}

export interface Slot {
  id: string;
  kind: 'day' | 'moment';
  /** Null shows as "Day 2" or "Main" in the user's language. */
  label: string | null;
  date: IsoDate;
  /** `HH:MM` at the destination. */
  time: string | null;
  /** Null follows the plan's occasion. */
  dressCode: DressCode | null;
  lookId: string | null;
}

export const FEELS = ['freezing', 'cold', 'mild', 'warm', 'hot'] as const;
export type Feel = (typeof FEELS)[number];

/** The weather that the user expects on a day with no forecast. */
export interface Expectation {
  date: IsoDate;
  feel: Feel;
  wet: boolean;
}

export interface PackItem {
  id: string;
  pieceId: string | null;
  text: string | null;
  /** The key of a built-in thing, translated on display. */
  preset: string | null;
  /** Added by the user, so Regenerate leaves it alone. */
  manual: boolean;
  packed: boolean;
  /** `unpack`: no longer needed but maybe in the bag. `dropped`: hidden, kept so that its tick can come back. */
  state: 'listed' | 'unpack' | 'dropped';
  /** Set by hand; null means one, or one a day for a per-day thing. */
  quantity: number | null;
  perDay: boolean;
  /** Weight of one, where it is not a piece. */
  grams: number | null;
  /** Worn on the way, so not in the bag. */
  worn: boolean;
}

/** The user's word to the planner on one piece. */
export interface Pin {
  pieceId: string;
  rule: 'bring' | 'leave';
}

export interface Plan {
  id: string;
  kind: 'trip' | 'event';
  title: string;
  occasion: Occasion;
  startDate: IsoDate;
  endDate: IsoDate;
  note: string;
  /** By date; the first begins with the plan. */
  stops: readonly Stop[];
  /** By date, and within a date the day slot first, then moments in the user's order. */
  slots: readonly Slot[];
  expectations: readonly Expectation[];
  /** Clothes are washed at the end of these days. */
  washDates: readonly IsoDate[];
  pins: readonly Pin[];
  items: readonly PackItem[];
  /** False until the packing list has first been built from looks. */
  listBuilt: boolean;
  /** Keys of kits and other offers that the user turned down. */
  declined: readonly string[];
  emptyBagGrams: number | null;
  bagLimitGrams: number | null;
  remind: boolean;
  isSample: boolean;
  createdAt: Instant;
  updatedAt: Instant;
}

export type KitItem = Pick<PackItem, 'text' | 'preset' | 'quantity' | 'perDay' | 'grams'>;

export interface Kit {
  id: string;
  name: string;
  items: readonly KitItem[];
  createdAt: Instant;
}

/** Everything the user has made. */
export interface Library {
  pieces: ReadonlyMap<string, Piece>;
  looks: ReadonlyMap<string, Look>;
  plans: ReadonlyMap<string, Plan>;
  kits: ReadonlyMap<string, Kit>;
}

/** What a rule needs from the outside world to make a record. */
export interface Stamp {
  newId: () => string;
  now: Instant;
}
