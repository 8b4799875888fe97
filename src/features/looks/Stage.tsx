import { Pencil } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../domain/model';
import { useText } from '../../i18n/locale';
import { looksText } from '../../i18n/texts/looks';
import { FlatLay } from '../../ui/FlatLay';
import { Icon } from '../../ui/Icon';
import { Input } from '../../ui/Input';
import { box } from '../../ui/layout';
import { scaledSize, Text } from '../../ui/Text';
import { FONTS, ON_TAG, RADIUS, TARGET, Theme, useColours } from '../../ui/theme';

interface Props {
  pieces: Piece[];
  name: string;
  width: number;
  height: number;
  onName: (name: string) => void;
  onRemove: (piece: Piece) => void;
  /** Sewn to its lower edge. */
  hintBar: ReactNode;
}

/** The look being built: its name and its live flat-lay. */
export function Stage({ pieces, name, width, height, onName, onRemove, hintBar }: Props): ReactElement {
  const text = useText(looksText);
  const { garmentGround } = useColours();
  const layHeight = height - TARGET;
  return (
    <View style={{ width }}>
      <View style={[styles.cloth, !hintBar && styles.whole, { backgroundColor: garmentGround }]}>
        <Theme value={ON_TAG}>
          <View style={styles.naming}>
            <Input
              label={text.name}
              placeholder={text.name}
              value={name}
              onChangeText={onName}
              enterKeyHint="done"
              style={styles.name}
            />
            <View style={styles.pencil}>
              <Icon of={Pencil} size={15} tone="muted" />
            </View>
          </View>
          <View style={[box.centre, { height: layHeight }]}>
            <FlatLay
              pieces={pieces}
              width={width - 40}
              height={layHeight - 8}
              onPressPiece={onRemove}
              pressLabel={piece => text.removePiece(piece.name)}
            />
            {pieces.length === 0 && (
              <Text variant="small" tone="muted" centre style={styles.invitation}>
                {text.tapPieces}
              </Text>
            )}
          </View>
        </Theme>
      </View>
      {hintBar}
    </View>
  );
}

const styles = StyleSheet.create({
  cloth: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  whole: { borderRadius: RADIUS },
  naming: { justifyContent: 'center' },
  name: {
    minHeight: TARGET,
    paddingVertical: 8,
    paddingRight: 44,
    backgroundColor: 'transparent',
    fontFamily: FONTS.serif,
    fontSize: scaledSize(22),
  },
  pencil: { position: 'absolute', right: 16, pointerEvents: 'none' },
  invitation: { position: 'absolute', left: 24, right: 24, paddingBottom: 32 },
});
