import { Camera, Images } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../../i18n/locale';
import { photoText } from '../../../i18n/texts/photos';
import type { PickSource } from '../../../platform/Picking';
import { Button } from '../../../ui/Button';
import { box } from '../../../ui/layout';
import { useOnce } from '../../shared/useOnce';

interface Props {
  hasPhoto: boolean;
  /** Whether picking several makes sense. */
  isNew: boolean;
  onPick: (source: PickSource) => Promise<void>;
}

export function PhotoButtons({ hasPhoto, isNew, onPick }: Props): ReactElement {
  const text = useText(photoText);
  const once = useOnce();
  const many = isNew && !hasPhoto;
  // A second call to an open picker would lose the first one's answer.
  const pick = (source: PickSource) => () => once(() => onPick(source).then(() => false));
  return (
    <View style={[box.wrap, styles.buttons]}>
      <Button
        kind={hasPhoto ? 'link' : isNew ? 'primary' : 'outline'}
        icon={Camera}
        title={text.takePhoto}
        onPress={pick('camera')}
        style={styles.button}
      />
      <Button
        kind={hasPhoto ? 'link' : 'outline'}
        icon={Images}
        title={many ? text.choosePhotos : text.choosePhoto}
        onPress={pick(many ? 'many' : 'one')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { rowGap: 8 }, button: { flexGrow: 1 } });
