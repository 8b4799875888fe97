import type { Library, PackItem } from '../../domain/model';
import { quantityOf, type Trip } from '../../domain/packing/packItem';
import { lineText } from '../../domain/packing/parseLines';
import type { PieceUse } from '../../domain/packing/pieceUses';
import { thingName } from '../../domain/packing/things';
import { currentText } from '../../i18n/locale';
import { packingText } from '../../i18n/texts/packing';
import { presetNames } from '../../i18n/texts/presets';
import type { ItemLine } from './ItemRow';

function reasons(item: PackItem, use: PieceUse | undefined, trip: Trip): (string | false)[] {
  const text = currentText(packingText);
  if (use) return [text.usedIn(use.looks), use.wears > use.looks && text.wornTimes(use.wears)];
  if (item.pieceId !== null) return [item.manual ? text.spare : text.unused];
  return [item.perDay && item.quantity === null && (trip.washDates.length > 0 ? text.untilWash : text.oneADay)];
}

/** An item in words: what it is, how many, and why it is on the list. */
export function describeItem(item: PackItem, trip: Trip, pieces: Library['pieces'], use?: PieceUse): ItemLine {
  const piece = pieces.get(item.pieceId ?? '');
  const name = piece?.name ?? thingName(item, currentText(presetNames));
  const detail = [...reasons(item, use, trip), item.worn && currentText(packingText).worn].filter(Boolean).join(' · ');
  return { item, piece, name, title: lineText(name, quantityOf(item, trip)), detail };
}
