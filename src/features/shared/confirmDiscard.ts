import { currentText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { confirm } from '../../ui/confirm';

export function confirmDiscard(): Promise<boolean> {
  const { discardTitle, discard, keepEditing } = currentText(commonText);
  return confirm({ title: discardTitle, action: discard, cancel: keepEditing, destructive: true });
}
