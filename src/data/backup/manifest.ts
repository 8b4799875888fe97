import * as z from 'zod/mini';
import { isIsoDate } from '../../domain/dates';
import { DRESS_CODES, FEELS, type Kit, type Look, OCCASIONS, type Piece, type Plan } from '../../domain/model';
import { dayCount, MAX_DAYS } from '../../domain/plans/revisePlan';
import { LANGUAGES } from '../../domain/settings';
import { CATEGORIES, COLOURS, GARMENT_TYPES } from '../../domain/wardrobe/garments';

export const MANIFEST_NAME = 'backup.json';
export const FORMAT = 'trip-outfit-planner';
export const FORMAT_VERSION = 1;

const text = z.string().check(z.maxLength(20_000));
const maybeText = z.nullable(text);
const id = z.string().check(z.minLength(1), z.maxLength(100));
const date = z.string().check(z.refine(isIsoDate));
const instant = z.iso.datetime();
const count = z.int().check(z.gte(0), z.lte(1e9));
const level = z.literal([1, 2, 3, 4, 5]);
const aspect = z.number().check(z.gt(0));
const flag = z.boolean();

const distinct = <T extends z.ZodMiniType<{ id: string }>>(record: T) =>
  z.array(record).check(z.refine(records => new Set(records.map(each => each.id)).size === records.length));

const photo = z.object({
  name: z.string().check(z.regex(/^[\w-]{1,100}$/)),
  fingerprint: text,
  aspect,
  cutout: z.nullable(z.object({ shown: flag, aspect })),
  crop: z.optional(z.union([z.number().check(z.gte(0), z.lte(1)), z.literal('whole')])),
});

const piece: z.ZodMiniType<Piece> = z.object({
  id,
  name: text,
  category: z.enum(CATEGORIES),
  type: z.enum(GARMENT_TYPES),
  colour: z.nullable(z.enum(COLOURS)),
  isLayer: flag,
  warmth: level,
  formality: level,
  grams: count,
  wears: count,
  photo: z.nullable(photo),
  confidence: z.nullable(z.number()),
  isSample: flag,
  createdAt: instant,
});

const look: z.ZodMiniType<Look> = z.object({
  id,
  name: maybeText,
  pieceIds: z.array(id).check(z.refine(ids => new Set(ids).size === ids.length)),
  isSample: flag,
  createdAt: instant,
});

const thing = {
  text: maybeText,
  preset: maybeText,
  quantity: z.nullable(count),
  perDay: flag,
  grams: z.nullable(count),
};
const position = z.object({ latitude: z.number(), longitude: z.number(), timezone: text });
const time = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

function keepsItsDates(plan: Plan): boolean {
  const days = dayCount(plan);
  return (
    days >= 1 && days <= MAX_DAYS && plan.slots.every(slot => slot.date >= plan.startDate && slot.date <= plan.endDate)
  );
}

const plan: z.ZodMiniType<Plan> = z
  .object({
    id,
    kind: z.enum(['trip', 'event']),
    title: text,
    occasion: z.enum(OCCASIONS),
    startDate: date,
    endDate: date,
    note: text,
    stops: distinct(
      z.object({
        id,
        name: text,
        region: maybeText,
        country: maybeText,
        position: z.nullable(position),
        startDate: date,
      }),
    ),
    slots: distinct(
      z.object({
        id,
        kind: z.enum(['day', 'moment']),
        label: maybeText,
        date,
        time: z.nullable(time),
        dressCode: z.nullable(z.enum(DRESS_CODES)),
        lookId: z.nullable(id),
      }),
    ),
    expectations: z.array(z.object({ date, feel: z.enum(FEELS), wet: flag })),
    washDates: z.array(date),
    pins: z.array(z.object({ pieceId: id, rule: z.enum(['bring', 'leave']) })),
    items: distinct(
      z.object({
        ...thing,
        id,
        pieceId: z.nullable(id),
        manual: flag,
        packed: flag,
        state: z.enum(['listed', 'unpack', 'dropped']),
        worn: flag,
      }),
    ),
    listBuilt: flag,
    declined: z.array(text),
    emptyBagGrams: z.nullable(count),
    bagLimitGrams: z.nullable(count),
    remind: flag,
    isSample: flag,
    createdAt: instant,
    updatedAt: instant,
  })
  .check(z.refine(keepsItsDates));

const kit: z.ZodMiniType<Kit> = z.object({ id, name: text, items: z.array(z.object(thing)), createdAt: instant });

export const RECORDS = { pieces: piece, looks: look, plans: plan, kits: kit };

/** The part that every version of the format has. */
export const envelope = z.object({ format: z.literal(FORMAT), version: z.int() });

export const manifest = z.extend(envelope, {
  createdAt: instant,
  settings: z.object({
    unit: z.enum(['C', 'F']),
    weightUnit: z.enum(['kg', 'lb']),
    language: z.enum([...LANGUAGES, 'system']),
  }),
  pieces: distinct(piece),
  looks: distinct(look),
  plans: distinct(plan),
  kits: distinct(kit),
  /** Imported pieces that the free limit had no room for. */
  waitingPieces: z.optional(distinct(piece)),
  /** The names in `photos/`. A file that had gone missing on the device is not among them. */
  photoFiles: z.array(text),
});
export type Manifest = z.output<typeof manifest>;
