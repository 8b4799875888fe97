import type { Piece } from '../model';
import type { Colour, GarmentType } from './garments';

export type NameOf = (type: GarmentType, colour: Colour | null) => string;

export interface Namer {
  /** "Navy T-shirt", and "Navy T-shirt 2" for the next. */
  name: NameOf;
  /** Whether a piece's name is one of ours, in any language, rather than its owner's. */
  gave(piece: Pick<Piece, 'name' | 'type' | 'colour'>): boolean;
}

export function createNamer(others: Iterable<Piece>, nameOf: NameOf, everyLanguage: readonly NameOf[]): Namer {
  const taken = new Set([...others].filter(piece => !piece.isSample).map(piece => piece.name));
  const lastNumber = new Map<string, number>();
  return {
    name(type, colour) {
      const plain = nameOf(type, colour);
      let number = lastNumber.get(plain) ?? 1;
      let name = plain;
      while (taken.has(name)) name = `${plain} ${++number}`;
      lastNumber.set(plain, number);
      taken.add(name);
      return name;
    },
    gave: ({ name, type, colour }) => everyLanguage.some(each => each(type, colour) === name.replace(/ \d+$/, '')),
  };
}
