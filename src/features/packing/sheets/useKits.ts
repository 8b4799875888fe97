import { Boxes, type LucideIcon } from 'lucide-react-native';
import { useLibrary } from '../../../data/library';
import type { KitItem } from '../../../domain/model';
import { BUILT_IN_KITS, kitItems } from '../../../domain/packing/kits';
import { useText } from '../../../i18n/locale';
import { kitNames } from '../../../i18n/texts/kits';
import { KIT_ICONS } from '../presetIcons';

export interface ShownKit {
  id: string;
  name: string;
  icon: LucideIcon;
  items: readonly KitItem[];
  isOwn: boolean;
}

/** The user's kits, then the built-in ones. */
export function useKits(): ShownKit[] {
  const names = useText(kitNames);
  const own = useLibrary(library => library.kits);
  return [
    ...[...own.values()].map(kit => ({ ...kit, icon: Boxes, isOwn: true })),
    ...BUILT_IN_KITS.map(id => ({ id, name: names[id], icon: KIT_ICONS[id], items: kitItems(id), isOwn: false })),
  ];
}
