import { useNavigation } from '@react-navigation/native';
import { Scissors } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../../domain/model';
import { editPieces, showingCutout } from '../../../domain/wardrobe/editPieces';
import { isDoubtful } from '../../../domain/wardrobe/findPieces';
import { useText } from '../../../i18n/locale';
import { garmentText } from '../../../i18n/texts/garments';
import { photoImportText } from '../../../i18n/texts/photoImport';
import { photoText } from '../../../i18n/texts/photos';
import { pieceEditorText } from '../../../i18n/texts/pieceEditor';
import { Chip } from '../../../ui/Chips';
import { Icon } from '../../../ui/Icon';
import { box, useLayout } from '../../../ui/layout';
import { PiecePicture } from '../../../ui/PiecePicture';
import { Text } from '../../../ui/Text';
import { RADIUS, TARGET, useColours } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { saveChange } from '../../shared/saveChange';
import { Swatch } from '../Swatch';
import type { Correction } from './CorrectionSheet';

const SIZE = 104;

export const ReviewRow = memo(function ReviewRow({
  piece,
  onCorrect,
}: {
  piece: Piece;
  onCorrect: (correction: Correction) => void;
}) {
  const text = useText(photoImportText);
  const editor = useText(pieceEditorText);
  const garments = useText(garmentText);
  const photos = useText(photoText);
  const colours = useColours();
  const navigation = useNavigation();
  const { largeText } = useLayout();
  const { id, name, photo } = piece;
  const type = garments.type(piece.type);
  const colour = piece.colour ? garments.colour(piece.colour) : text.noColour;
  const isCutOut = Boolean(photo?.cutout?.shown);
  const showCutout = (shown: boolean) =>
    saveChange(editPieces([id], each => ({ ...each, photo: each.photo && showingCutout(each.photo, shown) })));

  return (
    <View role="group" aria-label={name} style={largeText ? styles.stacked : styles.row}>
      <Touchable
        label={`${editor.editPiece}: ${name}`}
        onPress={() => navigation.navigate('PieceEditor', { pieceId: id })}
        style={[styles.picture, { backgroundColor: colours.garmentGround }]}
      >
        <PiecePicture piece={piece} width={SIZE} height={SIZE} fill />
      </Touchable>
      <View style={!largeText && box.fill}>
        <View style={box.row}>
          <View style={box.fill}>
            <Text font="medium" numberOfLines={2}>
              {name}
            </Text>
            {isDoubtful(piece) && (
              <Text variant="caption" font="medium" tone="warning">
                {text.unsure}
              </Text>
            )}
          </View>
          {photo?.cutout && (
            <Touchable
              role="switch"
              aria-checked={isCutOut}
              label={photos.cutout}
              onPress={() => showCutout(!isCutOut)}
              style={[box.centre, styles.target]}
            >
              <View style={[box.centre, styles.cutout, { borderColor: isCutOut ? colours.thread : 'transparent' }]}>
                <Icon of={Scissors} size={16} tone={isCutOut ? 'thread' : 'muted'} />
              </View>
            </Touchable>
          )}
        </View>
        <View style={box.wrap}>
          <Chip title={type} label={`${editor.type}: ${type}`} onPress={() => onCorrect({ id, of: 'type' })} />
          <Chip
            title={colour}
            label={`${editor.colour}: ${colour}`}
            start={<Swatch colour={piece.colour} size={16} />}
            onPress={() => onCorrect({ id, of: 'colour' })}
          />
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 5 },
  stacked: { gap: 6, paddingVertical: 14 },
  picture: { width: SIZE, height: SIZE, borderRadius: RADIUS, overflow: 'hidden' },
  target: { width: TARGET, height: TARGET, marginRight: -8, borderRadius: TARGET / 2 },
  cutout: { width: 32, height: 32, borderRadius: 16, borderWidth: 1, borderStyle: 'dashed' },
});
