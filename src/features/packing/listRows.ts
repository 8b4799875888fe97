import type { Library, Plan } from '../../domain/model';
import { type Group, groupItems } from '../../domain/packing/groupItems';
import type { BuiltInKit } from '../../domain/packing/kits';
import { pieceUses } from '../../domain/packing/pieceUses';
import { currentText } from '../../i18n/locale';
import { categoryText } from '../../i18n/texts/categories';
import { packingText } from '../../i18n/texts/packing';
import { describeItem } from './describeItem';
import type { ItemLine } from './ItemRow';

export type ListRow = { key: string } & (
  | { kind: 'heading'; title: string; count?: string }
  | { kind: 'item' | 'takeOut'; line: ItemLine }
  | { kind: 'suggestion'; kit: BuiltInKit }
);

export const groupName = (key: Group['key']): string =>
  key === 'extras' ? currentText(packingText).extras : currentText(categoryText)[key];

/** The list from top to bottom: what to take out, what to pack, and what else to think of. */
export function listRows(wardrobe: Pick<Library, 'pieces' | 'looks'>, plan: Plan, suggested: BuiltInKit[]): ListRow[] {
  const text = currentText(packingText);
  const uses = pieceUses(wardrobe, plan);
  const rowsOf = (kind: 'item' | 'takeOut', items: Group['items']): ListRow[] =>
    items.map(item => ({
      kind,
      key: item.id,
      line: describeItem(item, plan, wardrobe.pieces, uses.get(item.pieceId ?? '')),
    }));
  const section = (key: string, title: string, rows: ListRow[], count?: string): ListRow[] =>
    rows.length > 0 ? [{ kind: 'heading', key, title, count }, ...rows] : [];

  const surplus = plan.items.filter(item => item.state === 'unpack' && !uses.has(item.pieceId ?? ''));
  return [
    ...section('takeOut', text.takeOut, rowsOf('takeOut', surplus)),
    ...groupItems(wardrobe.pieces, plan).flatMap(({ key, items }) =>
      section(
        key,
        groupName(key),
        rowsOf('item', items),
        `${items.filter(item => item.packed).length}/${items.length}`,
      ),
    ),
    ...section(
      'suggested',
      text.suggested,
      suggested.map(kit => ({ kind: 'suggestion', key: `kit/${kit}`, kit })),
    ),
  ];
}
