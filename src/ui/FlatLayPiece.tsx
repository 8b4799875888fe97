import { Pressable, View } from 'react-native';
import type { Placement } from '../domain/flatLay/placement';
import type { Piece } from '../domain/model';
import { PiecePicture } from './PiecePicture';
import { Settling } from './Settling';

export interface PieceActions {
  onPressPiece?: (piece: Piece) => void;
  /** What pressing does, such as "Remove Red knit". */
  pressLabel?: (piece: Piece) => string;
}

interface Props extends PieceActions {
  piece: Piece;
  placement: Placement;
  settle: boolean;
}

const MIN_TARGET = 48;

export function FlatLayPiece({ piece, placement, settle, onPressPiece, pressLabel }: Props) {
  const least = onPressPiece ? MIN_TARGET : 0;
  const [width, height] = [Math.max(placement.width, least), Math.max(placement.height, least)];
  const left = placement.left - (width - placement.width) / 2;
  const top = placement.top - (height - placement.height) / 2;
  const picture = <PiecePicture piece={piece} width={placement.width} height={placement.height} />;
  const content = onPressPiece ? (
    <Pressable
      role="button"
      aria-label={pressLabel?.(piece) ?? piece.name}
      onPress={() => onPressPiece(piece)}
      style={({ pressed }) => ({
        width,
        height,
        alignItems: 'center',
        justifyContent: 'center',
        opacity: pressed ? 0.6 : 1,
      })}
    >
      {picture}
    </Pressable>
  ) : (
    picture
  );

  if (settle) return <Settling {...{ left, top, width, height, tilt: placement.tilt }}>{content}</Settling>;
  return (
    <View style={{ position: 'absolute', left, top, width, height, transform: [{ rotate: `${placement.tilt}deg` }] }}>
      {content}
    </View>
  );
}
