import { useEffect } from 'react';
import type { Piece } from '../domain/model';
import { GarmentDrawing } from './drawings/GarmentDrawing';

interface Props {
  piece: Pick<Piece, 'type' | 'colour' | 'photo'>;
  width: number;
  height: number;
  fill?: boolean;
  onLoad?: () => void;
}

export function PiecePicture({ piece, width, height, onLoad }: Props) {
  useEffect(() => onLoad?.(), [onLoad]);
  return <GarmentDrawing type={piece.type} colour={piece.colour} width={width} height={height} />;
}
