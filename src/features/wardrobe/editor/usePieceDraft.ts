import { useMemo } from 'react';
import type { Photo, Piece } from '../../../domain/model';
import type { Guess } from '../../../domain/vision/readGuess';
import { type Category, type Colour, type GarmentType, typesOf } from '../../../domain/wardrobe/garments';
import { BLANK_FORM, formOf, type PieceForm, restyle, type Style, withPhoto } from '../../../domain/wardrobe/pieceForm';
import { type Draft, useDraft } from '../../shared/useDraft';
import { wardrobeNamer } from '../namerAmong';

interface Value extends PieceForm {
  /** What the owner has said, which no guess from a photo may overrule. */
  chosen: Style;
}

export interface PieceDraft extends Draft<Value> {
  key: string;
  setCategory(category: Category): void;
  setType(type: GarmentType): void;
  setColour(colour: Colour | null): void;
  setPhoto(photo: Photo, guess: Guess | null): void;
}

function firstValue(piece: Piece | undefined): Value {
  if (!piece) return { ...BLANK_FORM, chosen: {} };
  const { type, colour, confidence } = piece;
  return { ...formOf(piece), chosen: confidence === null ? { type, ...(colour && { colour }) } : {} };
}

export function usePieceDraft(piece: Piece | undefined): PieceDraft {
  const id = piece?.id;
  const key = `piece/${id ?? 'new'}`;
  const draft = useDraft(key, firstValue(piece));
  const { update } = draft;

  const setters = useMemo(() => {
    const choose = (style: Style) =>
      update(value => ({ ...restyle(value, style, wardrobeNamer(id)), chosen: { ...value.chosen, ...style } }));
    return {
      setCategory: (category: Category) => choose({ type: typesOf(category)[0] }),
      setType: (type: GarmentType) => choose({ type }),
      setColour: (colour: Colour | null) => choose({ colour }),
      setPhoto: (photo: Photo, guess: Guess | null) =>
        update(value => withPhoto(value, photo, guess, value.chosen, wardrobeNamer(id))),
    };
  }, [id, update]);

  return { ...draft, ...setters, key };
}
