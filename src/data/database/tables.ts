import type { Look, PackItem, Piece, Pin, Plan, Slot } from '../../domain/model';

/** SQLite keeps booleans as 0 or 1. */
type Flat<T> = { -readonly [K in keyof T]: T[K] extends boolean ? number : T[K] };
/** A row of a list that belongs to a look or a plan. */
export type Member = { ownerId: string; position: number };

export interface Tables {
  pieces: Flat<Omit<Piece, 'photo'>> & { photo: string | null };
  looks: Flat<Omit<Look, 'pieceIds'>>;
  lookPieces: Member & { pieceId: string };
  plans: Flat<Omit<Plan, 'stops' | 'slots' | 'pins' | 'items' | 'expectations' | 'washDates' | 'declined'>> & {
    expectations: string;
    washDates: string;
    declined: string;
  };
  stops: Member & {
    id: string;
    name: string;
    region: string | null;
    country: string | null;
    latitude: number | null;
    longitude: number | null;
    timezone: string | null;
    startDate: string;
  };
  slots: Member & Slot;
  pins: Member & Pin;
  packItems: Member & Flat<PackItem>;
  kits: { id: string; name: string; items: string; createdAt: string };
}

const MEMBER = ['ownerId', 'position'] as const;

/** What is read and written of each table. */
export const COLUMNS: { [Table in keyof Tables]: readonly (keyof Tables[Table])[] } = {
  pieces: [
    'id',
    'name',
    'category',
    'type',
    'colour',
    'isLayer',
    'warmth',
    'formality',
    'grams',
    'wears',
    'photo',
    'confidence',
    'isSample',
    'createdAt',
  ],
  looks: ['id', 'name', 'isSample', 'createdAt'],
  lookPieces: [...MEMBER, 'pieceId'],
  plans: [
    'id',
    'kind',
    'title',
    'occasion',
    'startDate',
    'endDate',
    'note',
    'expectations',
    'washDates',
    'listBuilt',
    'declined',
    'emptyBagGrams',
    'bagLimitGrams',
    'remind',
    'isSample',
    'createdAt',
    'updatedAt',
  ],
  stops: [...MEMBER, 'id', 'name', 'region', 'country', 'latitude', 'longitude', 'timezone', 'startDate'],
  slots: [...MEMBER, 'id', 'kind', 'label', 'date', 'time', 'dressCode', 'lookId'],
  pins: [...MEMBER, 'pieceId', 'rule'],
  packItems: [
    ...MEMBER,
    'id',
    'pieceId',
    'text',
    'preset',
    'manual',
    'packed',
    'state',
    'quantity',
    'perDay',
    'grams',
    'worn',
  ],
  kits: ['id', 'name', 'items', 'createdAt'],
};
