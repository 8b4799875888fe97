import { currentLibrary } from '../../data/library';
import type { Piece } from '../../domain/model';
import { countLooksUsing } from '../../domain/wardrobe/pieceWears';
import { currentText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { pieceEditorText } from '../../i18n/texts/pieceEditor';
import { confirm } from '../../ui/confirm';
import { saveChange } from '../shared/saveChange';

/** Asks first, unless it is one piece that no look uses. Either way it can be undone. */
export async function deleteWithCare(pieces: readonly Piece[]): Promise<boolean> {
  const text = currentText(pieceEditorText);
  const ids = pieces.map(piece => piece.id);
  const looks = countLooksUsing(currentLibrary().looks, ids);
  const [title, used, undo] =
    pieces.length === 1
      ? [text.deleteOne(pieces[0]!.name), text.oneUsed(looks), text.deletedOne(pieces[0]!.name)]
      : [text.deleteMany(ids.length), text.manyUsed(looks), text.deletedMany(ids.length)];
  const question = { title, message: looks > 0 ? used : '', action: currentText(commonText).delete, destructive: true };
  if ((looks > 0 || ids.length > 1) && !(await confirm(question))) return false;
  return saveChange(() => ({ remove: { pieces: ids } }), { undo });
}
