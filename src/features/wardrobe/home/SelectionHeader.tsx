import { Pencil, Trash2, X } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePieces } from '../../../data/library';
import { piecesById } from '../../../domain/looks/lookPieces';
import { useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { wardrobeText } from '../../../i18n/texts/wardrobe';
import { IconButton } from '../../../ui/IconButton';
import { box, useLayout } from '../../../ui/layout';
import { Title } from '../../../ui/Title';
import { useOnce } from '../../shared/useOnce';
import { deleteWithCare } from '../deleteWithCare';
import { EditPiecesSheet } from './EditPiecesSheet';

/** Takes the place of the title while pieces are being selected. */
export function SelectionHeader({
  selected,
  onDone,
}: {
  selected: ReadonlySet<string>;
  onDone: () => void;
}): ReactElement {
  const text = useText(wardrobeText);
  const common = useText(commonText);
  const { side } = useLayout('wide');
  const once = useOnce();
  const pieces = piecesById(usePieces(), [...selected]);
  const [isEditing, setEditing] = useState(false);
  const disabled = pieces.length === 0;

  async function remove(): Promise<boolean> {
    const isDeleted = await deleteWithCare(pieces);
    if (isDeleted) onDone();
    return isDeleted;
  }

  return (
    <View style={[box.row, styles.header, { paddingHorizontal: side - 12 }]}>
      <IconButton icon={X} label={common.cancel} onPress={onDone} />
      <Title level={1} size={30} aria-live="polite" style={box.fill}>
        {text.selected(pieces.length)}
      </Title>
      <IconButton icon={Pencil} size={22} label={common.edit} disabled={disabled} onPress={() => setEditing(true)} />
      <IconButton
        icon={Trash2}
        size={22}
        tone="danger"
        label={common.delete}
        disabled={disabled}
        onPress={() => once(remove)}
      />
      {isEditing && <EditPiecesSheet pieces={pieces} onClose={() => setEditing(false)} onSaved={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 71, paddingTop: 12, paddingBottom: 8, gap: 2 } });
