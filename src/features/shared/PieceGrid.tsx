import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../domain/model';
import { columnsOf } from '../../ui/layout';
import { PiecePicture } from '../../ui/PiecePicture';
import { Text } from '../../ui/Text';
import { LIGHT, RADIUS, Theme, useColours } from '../../ui/theme';
import { Tick } from '../../ui/Tick';
import { Touchable } from '../../ui/Touchable';
import { useTextScale } from '../../platform/textScale';

const GAP = 8;

interface TileProps {
  piece: Piece;
  size: number;
  /** Undefined where pieces are opened rather than chosen. */
  selected: boolean | undefined;
  note: string | undefined;
  onPress: (piece: Piece) => unknown;
  onLongPress?: (piece: Piece) => unknown;
}

const PieceTile = memo(function PieceTile({ piece, size, selected, note, onPress, onLongPress }: TileProps) {
  const colours = useColours();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(piece)}
      onLongPress={onLongPress && (() => void onLongPress(piece))}
      style={[styles.tile, { width: size }]}
    >
      <View style={[styles.picture, { height: size, backgroundColor: colours.garmentGround }]}>
        <PiecePicture piece={piece} width={size} height={size} fill />
        {selected && (
          <View style={styles.chosen}>
            <Theme value={LIGHT}>
              <Tick on size={22} />
            </Theme>
          </View>
        )}
      </View>
      <Text variant="small" size={13} font="medium" numberOfLines={1} style={styles.name}>
        {piece.name}
      </Text>
      {note !== undefined && (
        <Text variant="caption" tone="thread" numberOfLines={1} style={styles.note}>
          {note || '\u00a0'}
        </Text>
      )}
    </Touchable>
  );
});

interface Props extends Pick<TileProps, 'onPress' | 'onLongPress'> {
  pieces: readonly Piece[];
  /** Of the tiles together. */
  width: number;
  /** Horizontal padding. */
  side: number;
  selected?: ReadonlySet<string>;
  /** A second line under each name; '' keeps its room. */
  noteOf?: (piece: Piece) => string;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

/** The wardrobe as tiles. Keep `onPress` stable, or every tile draws again with each change. */
export function PieceGrid({
  pieces,
  width,
  side,
  selected,
  noteOf,
  header,
  empty,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const largeText = useTextScale() >= 1.5;
  const { count, size } = columnsOf(width, largeText ? 190 : width > 500 ? 140 : 110, GAP, largeText ? 2 : 3);
  return (
    <FlashList
      data={pieces}
      numColumns={count}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: side - GAP / 2, paddingBottom: 16 }}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      keyExtractor={piece => piece.id}
      renderItem={({ item }) => (
        <PieceTile
          piece={item}
          size={size}
          selected={selected?.has(item.id)}
          note={noteOf?.(item)}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      )}
    />
  );
}

const NO_ANCHOR = { disabled: true };

const styles = StyleSheet.create({
  header: { paddingHorizontal: GAP / 2 },
  tile: { alignSelf: 'center', marginBottom: 10, borderRadius: RADIUS },
  picture: { borderRadius: RADIUS, overflow: 'hidden' },
  chosen: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    padding: 5,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: LIGHT.thread,
  },
  name: { marginTop: 5, marginHorizontal: 2 },
  note: { marginHorizontal: 2 },
});
