import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Piece } from '../../domain/model';
import { columnsOf } from '../../ui/layout';
import { PiecePicture } from '../../ui/PiecePicture';
import { Text } from '../../ui/Text';
import { LIGHT, RADIUS, Theme, useColours } from '../../ui/theme';
import { Tick } from '../../ui/Tick';
import { Touchable } from '../../ui/Touchable';
import { useTextScale } from '../../platform/textScale';

const GAP = 8;

/** What a tile needs of a piece. */
export type Tiled = Pick<Piece, 'id' | 'name' | 'type' | 'colour' | 'photo'>;

interface TileProps<T> {
  piece: T;
  size: number;
  /** Undefined where pieces are opened rather than chosen. */
  selected: boolean | undefined;
  note: string | undefined;
  onPress: (piece: T) => unknown;
  onLongPress?: (piece: T) => unknown;
}

function Tile<T extends Tiled>({ piece, size, selected, note, onPress, onLongPress }: TileProps<T>): ReactElement {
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
}

const PieceTile = memo(Tile) as typeof Tile;

interface Props<T> extends Pick<TileProps<T>, 'onPress' | 'onLongPress'> {
  pieces: readonly T[];
  /** Names the filter and order of `pieces`. When it changes, the grid goes back to its top. */
  view?: string | null;
  /** Of the tiles together. */
  width: number;
  /** Horizontal padding. */
  side: number;
  selected?: ReadonlySet<string>;
  /** A second line under each name; '' keeps its room. */
  noteOf?: (piece: T) => string;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

/** The wardrobe as tiles. Keep `onPress` stable, or every tile draws again with each change. */
export function PieceGrid<T extends Tiled>({
  pieces,
  view,
  width,
  side,
  selected,
  noteOf,
  header,
  empty,
  onPress,
  onLongPress,
}: Props<T>): ReactElement {
  const largeText = useTextScale() >= 1.5;
  const { count, size } = columnsOf(width, largeText ? 190 : width > 500 ? 140 : 110, GAP, largeText ? 2 : 3);
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  return (
    <FlashList
      ref={list}
      onScrollBeginDrag={Keyboard.dismiss}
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
