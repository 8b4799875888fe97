import { type ReactElement, useState } from 'react';
import { currentLibrary } from '../../data/library';
import type { Look } from '../../domain/model';
import { useText } from '../../i18n/locale';
import { looksText } from '../../i18n/texts/looks';
import { Sheet, useSheetWidth } from '../../ui/Sheet';
import { GUTTER } from '../../ui/theme';
import { SavedLookGrid } from './SavedLookGrid';

export function SavedLookSheet({
  onPick,
  onClose,
}: {
  onPick: (look: Look) => void;
  onClose: () => void;
}): ReactElement {
  const text = useText(looksText);
  const [looks] = useState(() => [...currentLibrary().looks.values()].filter(look => look.pieceIds.length > 0));
  function pick(look: Look) {
    onPick(look);
    onClose();
  }
  return (
    <Sheet tall title={text.savedLooks} onClose={onClose}>
      <SavedLookGrid looks={looks} width={useSheetWidth()} side={GUTTER} onPress={pick} />
    </Sheet>
  );
}
