import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../../domain/model';
import { editPieces } from '../../../domain/wardrobe/editPieces';
import { restyle, type Style } from '../../../domain/wardrobe/pieceForm';
import { PiecePicture } from '../../../ui/PiecePicture';
import { Sheet, useSheetWidth } from '../../../ui/Sheet';
import { RADIUS, useColours } from '../../../ui/theme';
import { saveChange } from '../../shared/saveChange';
import { ColourField } from '../ColourField';
import { wardrobeNamer } from '../namerAmong';
import { TypeFields } from '../TypeFields';

const HEIGHT = 170;

export interface Correction {
  id: string;
  of: 'type' | 'colour';
}

interface Props extends Pick<Correction, 'of'> {
  piece: Piece;
  onClose: () => void;
}

/** Choosing saves and closes, so a wrong guess costs two or three taps. */
export function CorrectionSheet({ piece, of, onClose }: Props): ReactElement {
  const { garmentGround } = useColours();
  const [category, setCategory] = useState(piece.category);
  const whole = useMemo(
    () => ({ ...piece, photo: piece.photo && { ...piece.photo, crop: 'whole' as const } }),
    [piece],
  );

  function correct(style: Style) {
    const namer = wardrobeNamer(piece.id);
    void saveChange(editPieces([piece.id], each => ({ ...restyle(each, style, namer), confidence: null })));
    onClose();
  }

  return (
    <Sheet title={piece.name} onClose={onClose}>
      <View style={[styles.picture, { backgroundColor: garmentGround }]}>
        <PiecePicture piece={whole} width={useSheetWidth()} height={HEIGHT} fill />
      </View>
      {of === 'colour' ? (
        <ColourField value={piece.colour} onChange={colour => correct({ colour: colour ?? piece.colour })} />
      ) : (
        <View style={styles.types}>
          <TypeFields
            category={category}
            type={piece.type}
            colour={piece.colour}
            onCategory={setCategory}
            onType={type => correct({ type })}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: RADIUS, overflow: 'hidden' },
  // Room for the longest list, or the categories would jump under the thumb.
  types: { gap: 16, minHeight: 390 },
});
