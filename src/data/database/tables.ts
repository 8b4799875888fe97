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
  documents: { scope: string; key: string; value: string };
}
