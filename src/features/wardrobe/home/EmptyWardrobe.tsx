import { Camera, Images } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../i18n/locale';
import { photoText } from '../../../i18n/texts/photos';
import { wardrobeText } from '../../../i18n/texts/wardrobe';
import { Button } from '../../../ui/Button';
import { GarmentDrawing } from '../../../ui/drawings/GarmentDrawing';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { box } from '../../../ui/layout';
import { RADIUS, useColours } from '../../../ui/theme';
import { useLimitGate } from '../../shared/useLimitGate';
import { chooseManyPhotos } from '../addPhotos';
import { useAddPiece } from './useAddPiece';

/** Two tiles, and between them the stitched outline of the user's own. */
function FirstTiles(): ReactElement {
  const { garmentGround, thread, page } = useColours();
  const tile = [box.centre, styles.tile, { backgroundColor: garmentGround }];
  return (
    <View style={styles.tiles}>
      <View style={[tile, styles.left]}>
        <GarmentDrawing type="sweater" colour="red" width={80} height={80} />
      </View>
      <View style={[tile, styles.own, { borderColor: thread, backgroundColor: page }]}>
        <Icon of={Camera} size={28} tone="thread" />
      </View>
      <View style={[tile, styles.right]}>
        <GarmentDrawing type="jeans" colour="blue" width={80} height={80} />
      </View>
    </View>
  );
}

export function EmptyWardrobe({ isImporting }: { isImporting: boolean }): ReactElement {
  const text = useText(wardrobeText);
  const photos = useText(photoText);
  const gate = useLimitGate();
  const add = useAddPiece();
  if (isImporting) return <EmptyState title={text.arriving} hint={text.arrivingHint} picture={<FirstTiles />} />;
  return (
    <EmptyState title={text.emptyTitle} hint={text.emptyHint} picture={<FirstTiles />}>
      <Button icon={Camera} title={text.firstPiece} onPress={() => add('PieceEditor')} />
      <Button kind="outline" icon={Images} title={photos.choosePhotos} onPress={() => chooseManyPhotos(gate)} />
      <Button kind="link" title={text.addBasics} onPress={() => add('AddBasics')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', paddingTop: 8 },
  tile: { width: 98, height: 104, borderRadius: RADIUS },
  own: { zIndex: 1, marginHorizontal: -6, marginTop: -8, borderWidth: 1.5, borderStyle: 'dashed' },
  left: { transform: [{ rotate: '-6deg' }] },
  right: { transform: [{ rotate: '6deg' }] },
});
