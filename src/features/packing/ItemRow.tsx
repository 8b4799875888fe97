import { Ellipsis, Pencil } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PackItem, Piece } from '../../domain/model';
import type { Preset } from '../../domain/packing/kits';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { packingText } from '../../i18n/texts/packing';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { useLayout } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { TARGET } from '../../ui/theme';
import { Tick } from '../../ui/Tick';
import { ItemPicture } from './ItemPicture';
import { PRESET_ICONS } from './presetIcons';

export interface ItemLine {
  item: PackItem;
  piece: Piece | undefined;
  name: string;
  /** The name with its quantity. */
  title: string;
  detail: string;
}

interface Props extends ItemLine {
  /** A tap opens the item instead of ticking it. */
  editing: boolean;
  onToggle: (item: PackItem) => void;
  onEdit: (item: PackItem) => void;
}

export const ItemRow = memo(function ItemRow({ item, piece, name, title, detail, editing, onToggle, onEdit }: Props) {
  const text = useText(packingText);
  const common = useText(commonText);
  const { largeText } = useLayout();
  const edit = () => onEdit(item);
  const content = {
    title,
    detail,
    start: (piece || !largeText) && (
      <ItemPicture piece={piece} icon={PRESET_ICONS[item.preset as Preset]} name={name} />
    ),
    style: styles.row,
  };
  if (editing)
    return (
      <Row
        {...content}
        label={`${common.edit}: ${title}. ${detail}`}
        onPress={edit}
        end={<Icon of={Pencil} tone="thread" />}
      />
    );
  return (
    <View style={styles.middle}>
      <Row
        {...content}
        role="checkbox"
        aria-checked={item.packed}
        onPress={() => onToggle(item)}
        onLongPress={edit}
        end={
          <View style={item.manual && styles.afterButton}>
            <Tick on={item.packed} />
          </View>
        }
      />
      {item.manual && (
        <IconButton
          icon={Ellipsis}
          size={18}
          tone="muted"
          label={text.editItem(name)}
          onPress={edit}
          style={styles.button}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: 5 },
  middle: { justifyContent: 'center' },
  // Laid over the row, because one control may not hold another.
  button: { position: 'absolute', right: 40 },
  afterButton: { marginLeft: TARGET - 8 },
});
