import { memo, useState } from 'react';
import { PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Size } from '../domain/flatLay/placement';
import type { Photo } from '../domain/model';
import { PHOTO_EDGES, photoFileNames } from '../domain/vision/photoFileNames';
import { shownFrame } from '../domain/wardrobe/shownFrame';
import { GarmentDrawing } from './drawings/GarmentDrawing';
import { box } from './layout';
import { type Pictured, printAspect } from './pictureShape';
import { WatchedPhoto } from './WatchedPhoto';

interface Props extends Size {
  piece: Pictured;
  /** For a tile: a square photo covers it, and any other picture keeps a margin. */
  fill?: boolean;
  /** Where it lies in its parent. */
  place?: ViewStyle;
}

interface PhotoProps extends Size {
  photo: Photo;
  onMissing: () => void;
}

const TILE_SHARE = 0.82;
/** A thumbnail may be enlarged this much before the full picture is worth its memory. */
const THUMBNAIL_STRETCH = 1.35;

const needsFull = ({ width, height }: Size) =>
  Math.max(width, height) * PixelRatio.get() > PHOTO_EDGES.thumbnail * THUMBNAIL_STRETCH;

function contain(aspect: number, { width, height }: Size): Size {
  return { width: Math.min(width, height * aspect), height: Math.min(height, width / aspect) };
}

function shadowFor({ width, height }: Size) {
  const reach = Math.sqrt(width * height) / 50;
  return { colour: '#171A2647', offsetY: reach, blur: reach };
}

/** The chosen part of the photo, covering the given size. */
function Uncut({ photo, onMissing, ...size }: PhotoProps) {
  const frame = shownFrame(photo);
  const width = Math.max(size.width / frame.width, (size.height / frame.height) * photo.aspect);
  const height = width / photo.aspect;
  const left = size.width / 2 - (frame.x + frame.width / 2) * width;
  const top = size.height / 2 - (frame.y + frame.height / 2) * height;
  const { full, thumbnail } = photoFileNames(photo);
  const fileName = needsFull({ width, height }) ? full : thumbnail;
  return (
    <View style={[size, styles.window]}>
      <WatchedPhoto
        key={fileName}
        fileName={fileName}
        previewName={thumbnail}
        style={{ position: 'absolute', left, top, width, height }}
        onMissing={onMissing}
      />
    </View>
  );
}

function Print({ photo, onMissing, ...room }: PhotoProps) {
  const border = Math.min(room.width, room.height) * 0.045;
  const size = contain(printAspect(photo), { width: room.width - 2 * border, height: room.height - 2 * border });
  const { colour, offsetY, blur } = shadowFor(size);
  return (
    <View style={[styles.paper, { padding: border, boxShadow: `0 ${offsetY}px ${2 * blur}px ${colour}` }]}>
      <Uncut photo={photo} onMissing={onMissing} {...size} />
    </View>
  );
}

/** A piece's cut-out, else its photo, else our drawing of it. It is decoration: whatever holds it carries the label. */
export const PiecePicture = memo(function PiecePicture({ piece, width, height, fill, place }: Props) {
  const { photo, type, colour } = piece;
  const [missing, setMissing] = useState<{ photo: Photo; file: 'cutout' | 'photo' }>();
  const lost = missing?.photo === photo ? missing.file : null;
  const room = fill ? { width: width * TILE_SHARE, height: height * TILE_SHARE } : { width, height };

  if (photo?.cutout?.shown && !lost) {
    const size = contain(photo.cutout.aspect, room);
    const { cutout, cutoutThumbnail } = photoFileNames(photo);
    const fileName = needsFull(size) ? cutout : cutoutThumbnail;
    // Margins centre it, which saves a view round each of the dozens of cut-outs on a screen.
    const margins = { marginHorizontal: (width - size.width) / 2, marginVertical: (height - size.height) / 2 };
    return (
      <WatchedPhoto
        key={fileName}
        fileName={fileName}
        previewName={cutoutThumbnail}
        style={{ ...place, ...size, ...margins }}
        shadow={shadowFor(size)}
        onMissing={() => setMissing({ photo, file: 'cutout' })}
      />
    );
  }

  function picture() {
    if (!photo || lost === 'photo') return <GarmentDrawing type={type} colour={colour} {...room} />;
    const props = { photo, onMissing: () => setMissing({ photo, file: 'photo' }) };
    return fill && photo.crop !== 'whole' ? (
      <Uncut {...props} width={width} height={height} />
    ) : (
      <Print {...props} {...room} />
    );
  }
  return <View style={[box.centre, { ...place, width, height }]}>{picture()}</View>;
});

const styles = StyleSheet.create({ window: { overflow: 'hidden' }, paper: { backgroundColor: '#FFFFFF' } });
