import type { ReactElement } from 'react';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { Notice } from '../../ui/Notice';
import type { Draft } from './useDraft';

export function DraftNotice({ draft }: { draft: Pick<Draft<object>, 'restored' | 'startOver'> }): ReactElement | null {
  const common = useText(commonText);
  return draft.restored ? (
    <Notice text={common.draftRestored} action={{ title: common.discard, onPress: draft.startOver }} />
  ) : null;
}
