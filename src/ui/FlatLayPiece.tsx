import { View } from 'react-native';
import type { Placement } from '../domain/flatLay/placement';
import type { Piece } from '../domain/model';
import { box } from './layout';
import { PiecePicture } from './PiecePicture';
import { Settling } from './Settling';
import { TARGET } from './theme';
import { Touchable } from './Touchable';

export interface PieceActions {
  onPressPiece?: (piece: Piece) => void;
  /** What pressing does, such as "Remove Red knit". */
  pressLabel?: (piece: Piece) => string;
}

interface Props extends PieceActions {
  piece: Piece;
  placement: Placement;
  /** `drop` also animates its arrival. */
  motion: 'none' | 'glide' | 'drop';
}

export function FlatLayPiece({ piece, placement, motion, onPressPiece, pressLabel }: Props) {
  const least = onPressPiece ? TARGET : 0;
  const [width, height] = [Math.max(placement.width, least), Math.max(placement.height, least)];
  const left = placement.left - (width - placement.width) / 2;
  const top = placement.top - (height - placement.height) / 2;
  const picture = <PiecePicture piece={piece} width={placement.width} height={placement.height} />;
  const content = onPressPiece ? (
    <Touchable
      label={pressLabel?.(piece) ?? piece.name}
      onPress={() => onPressPiece(piece)}
      style={[box.centre, { width, height }]}
    >
      {picture}
    </Touchable>
  ) : (
    picture
  );

  if (motion !== 'none')
    return (
      <Settling drops={motion === 'drop'} {...{ left, top, width, height, tilt: placement.tilt }}>
        {content}
      </Settling>
    );
  return (
    <View style={{ position: 'absolute', left, top, width, height, transform: [{ rotate: `${placement.tilt}deg` }] }}>
      {content}
    </View>
  );
}
