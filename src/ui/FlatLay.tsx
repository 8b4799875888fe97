import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { layOutLook } from '../domain/flatLay/layOutLook';
import { layOutSpread } from '../domain/flatLay/layOutSpread';
import type { Piece } from '../domain/model';
import { FlatLayPiece, type PieceActions } from './FlatLayPiece';
import { pictureShape } from './pictureShape';

interface Props extends PieceActions {
  pieces: readonly Piece[];
  width: number;
  height: number;
  /** Shows a whole plan's best pieces instead of every piece of one look. */
  spread?: boolean;
}

function sameProps(a: Props, b: Props): boolean {
  const samePieces = a.pieces.length === b.pieces.length && a.pieces.every((piece, index) => piece === b.pieces[index]);
  return (
    samePieces && (Object.keys({ ...a, ...b }) as (keyof Props)[]).every(key => key === 'pieces' || a[key] === b[key])
  );
}

/** Pieces laid out as on a bed. Unless they can be pressed, it reads as one list of their names. */
export const FlatLay = memo(function FlatLay({ pieces, width, height, spread, ...actions }: Props) {
  const placements = useMemo(() => {
    const garments = pieces.map(piece => ({ ...piece, ...pictureShape(piece), piece }));
    return width > 0 && height > 0 ? (spread ? layOutSpread : layOutLook)(garments, { width, height }) : [];
  }, [pieces, width, height, spread]);

  const [opening] = useState(pieces);
  const shown = spread ? placements.map(({ garment }) => garment) : pieces;
  const isPicture = !actions.onPressPiece && shown.length > 0;
  return (
    <View
      style={{ width, height }}
      {...(isPicture && { accessible: true, role: 'img', 'aria-label': shown.map(piece => piece.name).join(', ') })}
    >
      {placements.map(placement => (
        <FlatLayPiece
          key={placement.garment.id}
          piece={placement.garment.piece}
          placement={placement}
          isNew={pieces !== opening}
          {...actions}
        />
      ))}
    </View>
  );
}, sameProps);
