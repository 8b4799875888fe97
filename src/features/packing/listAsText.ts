import type { Library, Plan } from '../../domain/model';
import { groupItems } from '../../domain/packing/groupItems';
import { currentFormat, currentText } from '../../i18n/locale';
import { packingToolsText } from '../../i18n/texts/packingTools';
import { describeItem } from './describeItem';
import { groupName } from './listRows';

/** For a message or a note. Pasted into another list, it gives the same items. */
export function listAsText(pieces: Library['pieces'], plan: Plan): string {
  const dates = currentFormat().range(plan.startDate, plan.endDate);
  const groups = groupItems(pieces, plan).map(({ key, items }) =>
    [
      `${groupName(key)}:`,
      ...items.map(item => `${item.packed ? '☑' : '☐'} ${describeItem(item, plan, pieces).title}`),
    ].join('\n'),
  );
  return [`${currentText(packingToolsText).listOf(plan.title)}, ${dates}:`, ...groups].join('\n\n');
}
