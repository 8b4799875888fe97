import { Pencil, Trash2, X } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Piece } from '../../../domain/model';
import { useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { wardrobeText } from '../../../i18n/texts/wardrobe';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { box, useLayout } from '../../../ui/layout';
import { useColours } from '../../../ui/theme';
import { Title } from '../../../ui/Title';
import { useOnce } from '../../shared/useOnce';
import { deleteWithCare } from '../deleteWithCare';
import { EditPiecesSheet } from './EditPiecesSheet';

interface HeaderProps {
  selected: ReadonlySet<string>;
  /** What "Select all" takes. */
  shown: readonly Piece[];
  onChange: (selected: ReadonlySet<string> | undefined) => void;
}

export function SelectionHeader({ selected, shown, onChange }: HeaderProps): ReactElement {
  const text = useText(wardrobeText);
  const common = useText(commonText);
  const { side } = useLayout('wide');
  const hasAll = shown.every(piece => selected.has(piece.id));
  return (
    <View style={[box.row, styles.header, { paddingLeft: side - 12, paddingRight: side }]}>
      <IconButton icon={X} label={common.cancel} onPress={() => onChange(undefined)} />
      <Title level={1} size={28} aria-live="polite" style={box.fill}>
        {text.selected(selected.size)}
      </Title>
      <Button
        kind="link"
        title={hasAll ? text.selectNone : text.selectAll}
        onPress={() => onChange(new Set(hasAll ? [] : [...selected, ...shown.map(piece => piece.id)]))}
      />
    </View>
  );
}

export function SelectionActions({ pieces, onDone }: { pieces: readonly Piece[]; onDone: () => void }): ReactElement {
  const common = useText(commonText);
  const { line } = useColours();
  const { side } = useLayout();
  const once = useOnce();
  const [isEditing, setEditing] = useState(false);
  const disabled = pieces.length === 0;

  async function remove(): Promise<boolean> {
    if (await deleteWithCare(pieces)) onDone();
    return false;
  }

  return (
    <View style={[box.wrap, styles.actions, { paddingHorizontal: side, borderColor: line }]}>
      <Button
        kind="link"
        icon={Pencil}
        title={common.edit}
        disabled={disabled}
        onPress={() => setEditing(true)}
        style={styles.action}
      />
      <Button
        kind="danger"
        icon={Trash2}
        title={common.delete}
        disabled={disabled}
        onPress={() => once(remove)}
        style={styles.action}
      />
      {isEditing && <EditPiecesSheet pieces={pieces} onClose={() => setEditing(false)} onSaved={onDone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingTop: 12, paddingBottom: 8, gap: 4 },
  actions: { borderTopWidth: 1, paddingVertical: 2 },
  action: { flexGrow: 1 },
});
