import type { Placement } from '../domain/flatLay/placement';
import type { Piece } from '../domain/model';
import { box } from './layout';
import { PiecePicture } from './PiecePicture';
import { Settling } from './Settling';
import { TARGET } from './theme';
import { Touchable } from './Touchable';

export interface PieceActions {
  /** With this, pieces also drop into place and make room for each other. */
  onPressPiece?: (piece: Piece) => void;
  /** What pressing does, such as "Remove Red knit". */
  pressLabel?: (piece: Piece) => string;
}

interface Props extends PieceActions {
  piece: Piece;
  placement: Placement;
  /** It came after the screen opened. */
  isNew: boolean;
}

export function FlatLayPiece({ piece, placement, isNew, onPressPiece, pressLabel }: Props) {
  const { left, top, width, height, tilt } = placement;
  if (!onPressPiece) {
    const place = { position: 'absolute', left, top, transform: [{ rotate: `${tilt}deg` }] } as const;
    return <PiecePicture piece={piece} width={width} height={height} place={place} />;
  }

  const target = { width: Math.max(width, TARGET), height: Math.max(height, TARGET) };
  const corner = { left: left - (target.width - width) / 2, top: top - (target.height - height) / 2 };
  return (
    <Settling drops={isNew} tilt={tilt} {...corner} {...target}>
      <Touchable
        label={pressLabel?.(piece) ?? piece.name}
        onPress={() => onPressPiece(piece)}
        style={[box.centre, target]}
      >
        <PiecePicture piece={piece} width={width} height={height} />
      </Touchable>
    </Settling>
  );
}
