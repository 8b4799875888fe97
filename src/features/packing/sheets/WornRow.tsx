import { memo } from 'react';
import type { Piece } from '../../../domain/model';
import { setWorn } from '../../../domain/packing/editList';
import { editPlan } from '../../../domain/plans/editPlan';
import { useFormat } from '../../../i18n/locale';
import { Row } from '../../../ui/Row';
import { Tick } from '../../../ui/Tick';
import { saveChange } from '../../shared/saveChange';
import { ItemPicture } from '../ItemPicture';

export const WornRow = memo(function WornRow({ planId, piece, worn }: { planId: string; piece: Piece; worn: boolean }) {
  return (
    <Row
      role="checkbox"
      aria-checked={worn}
      title={piece.name}
      detail={useFormat().weight(piece.grams)}
      start={<ItemPicture piece={piece} />}
      end={<Tick on={worn} />}
      onPress={() => saveChange(editPlan(planId, setWorn([piece.id], !worn)))}
    />
  );
});
