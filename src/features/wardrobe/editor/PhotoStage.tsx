import { ChevronDown, ChevronLeft, ChevronRight, ChevronUp, ImageOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../domain/model';
import { showingCutout } from '../../../domain/wardrobe/editPieces';
import { MIDDLE } from '../../../domain/wardrobe/shownFrame';
import { useText } from '../../../i18n/locale';
import { photoText } from '../../../i18n/texts/photos';
import { IconButton } from '../../../ui/IconButton';
import { box, useLayout } from '../../../ui/layout';
import type { Pictured } from '../../../ui/pictureShape';
import { PiecePicture } from '../../../ui/PiecePicture';
import { Segmented } from '../../../ui/Segmented';
import { Text } from '../../../ui/Text';
import { LIGHT, ON_TAG, RADIUS, Theme, useColours } from '../../../ui/theme';

const STEP = 0.25;
const ARROWS = { up: ChevronUp, down: ChevronDown, left: ChevronLeft, right: ChevronRight };

interface PhotoProps {
  photo: Photo;
  onChange: (photo: Photo | null) => void;
}

const viewOf = ({ cutout, crop }: Photo) => (cutout?.shown ? 'cutout' : crop === 'whole' ? 'whole' : 'square');

/** Moves the square along the photo's long edge. */
function CropArrows({ photo, onChange }: PhotoProps): ReactElement | null {
  const { move } = useText(photoText);
  const { crop = MIDDLE, aspect } = photo;
  if (crop === 'whole' || viewOf(photo) !== 'square' || Math.abs(aspect - 1) < 0.02) return null;
  const arrow = (way: keyof typeof ARROWS, to: number) => (
    <IconButton
      icon={ARROWS[way]}
      size={20}
      label={move[way]}
      disabled={to < 0 || to > 1}
      onPress={() => onChange({ ...photo, crop: to })}
    />
  );
  return (
    <View style={[styles.control, styles.arrows, aspect > 1 && box.row]}>
      {arrow(aspect > 1 ? 'left' : 'up', crop - STEP)}
      {arrow(aspect > 1 ? 'right' : 'down', crop + STEP)}
    </View>
  );
}

function PhotoViews({ photo, onChange }: PhotoProps): ReactElement {
  const text = useText(photoText);
  const views = photo.cutout ? (['cutout', 'square', 'whole'] as const) : (['square', 'whole'] as const);
  const square = photo.crop === 'whole' ? MIDDLE : photo.crop;
  return (
    <Segmented<ReturnType<typeof viewOf>>
      label={text.showAs}
      choices={views.map(value => ({ value, title: text[value] }))}
      value={viewOf(photo)}
      onChange={view =>
        onChange({
          ...showingCutout(photo, view === 'cutout'),
          crop: { cutout: photo.crop, square, whole: 'whole' as const }[view],
        })
      }
    />
  );
}

interface Props extends Pick<PhotoProps, 'onChange'> {
  piece: Pictured;
  isPreparing: boolean;
}

/** The piece as the wardrobe will show it, and the choice of how. */
export function PhotoStage({ piece, isPreparing, onChange }: Props): ReactElement {
  const text = useText(photoText);
  const { garmentGround } = useColours();
  const { width, height: windowHeight } = useLayout();
  const { photo } = piece;
  const height = Math.round(Math.min(photo ? 280 : 200, windowHeight * 0.36));
  return (
    <>
      <View style={[box.centre, styles.stage, { height, backgroundColor: garmentGround }]}>
        <Theme value={ON_TAG}>
          {isPreparing ? (
            <View role="status" style={[box.centre, box.stack]}>
              <ActivityIndicator aria-hidden color={LIGHT.thread} />
              <Text variant="small" tone="muted" centre>
                {text.preparing}
              </Text>
            </View>
          ) : (
            <PiecePicture piece={piece} width={width - 96} height={height - 40} />
          )}
          {photo && !isPreparing && (
            <>
              <IconButton
                icon={ImageOff}
                size={20}
                tone="muted"
                label={text.removePhoto}
                onPress={() => onChange(null)}
                style={styles.remove}
              />
              <CropArrows photo={photo} onChange={onChange} />
            </>
          )}
        </Theme>
      </View>
      {photo && <PhotoViews photo={photo} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { borderRadius: RADIUS, overflow: 'hidden' },
  remove: { position: 'absolute', top: 0, right: 0 },
  control: { position: 'absolute', borderRadius: 24, backgroundColor: `${LIGHT.page}E6` },
  arrows: { right: 6, bottom: 6 },
});
