import type { ReactElement } from 'react';
import type { DescribedLook } from '../../domain/planner/describeLooks';
import { useText } from '../../i18n/locale';
import { lookNotesText } from '../../i18n/texts/lookNotes';
import { Text } from '../../ui/Text';

/** Why a look was chosen, and each rule that it bends. */
export function LookNotes({ look, variant }: { look: DescribedLook; variant: 'caption' | 'small' }): ReactElement {
  const text = useText(lookNotesText);
  const bends = [...new Set(look.flaws.map(flaw => flaw.bend))].map(bend => {
    const names = new Set(look.flaws.flatMap(flaw => (flaw.bend === bend ? flaw.pieces.map(piece => piece.name) : [])));
    return names.size > 0 ? text.bend[bend] + text.colon + [...names].join(', ') : text.bend[bend];
  });
  return (
    <>
      {look.reasons.map(reason => (
        <Text key={reason} variant={variant}>
          {text.reason[reason]}
        </Text>
      ))}
      {bends.map(line => (
        <Text key={line} variant={variant} tone="warning" font="medium">
          {line}
        </Text>
      ))}
    </>
  );
}
