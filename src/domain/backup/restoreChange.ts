import isEqual from 'fast-deep-equal';
import { applyChange, changeBetween, type FullChange } from '../change';
import type { Library, Look, Piece } from '../model';
import { removeSamples } from '../samples/removeSamples';

export type RestoreMode = 'merge' | 'replace';

/** Equal records keep the device's object, so that restoring the same file again changes nothing. */
function settled<T extends { id: string }>(wanted: Iterable<T>, present: ReadonlyMap<string, T>): Map<string, T> {
  return new Map(
    [...wanted].map(each => [each.id, isEqual(present.get(each.id), each) ? (present.get(each.id) as T) : each]),
  );
}

function merged(device: Library, whole: Library): Library {
  // One set of samples is enough. Any sample counts, needed or not, or else a second merge could decide otherwise.
  const hasSamples = [...device.pieces.values(), ...device.plans.values()].some(record => record.isSample);
  const backup = hasSamples ? applyChange(whole, removeSamples(whole)) : whole;
  const missing = <T extends { id: string }>(theirs: ReadonlyMap<string, T>, ours: ReadonlyMap<string, T>) =>
    [...theirs.values()].filter(each => !ours.has(each.id));

  const plans = [...backup.plans.values()].filter(
    plan => plan.updatedAt > (device.plans.get(plan.id)?.updatedAt ?? ''),
  );
  const inNewerPlan = new Set(
    plans.filter(plan => device.plans.has(plan.id)).flatMap(plan => plan.slots.map(slot => slot.lookId)),
  );
  function isWanted(look: Look): boolean {
    const ours = device.looks.get(look.id);
    // A look that only lost deleted pieces gets them back along with the pieces themselves.
    const onlyLostPieces =
      ours?.name === look.name &&
      isEqual(
        ours.pieceIds,
        look.pieceIds.filter(id => device.pieces.has(id)),
      );
    return !ours || inNewerPlan.has(look.id) || onlyLostPieces;
  }

  return applyChange(device, {
    put: {
      plans,
      pieces: missing(backup.pieces, device.pieces),
      kits: missing(backup.kits, device.kits),
      looks: [...backup.looks.values()].filter(isWanted),
    },
  });
}

/** Merging adds what the device lacks, and takes a plan that both have from whichever changed it last. */
export function restoreChange(device: Library, backup: Library, mode: RestoreMode): FullChange {
  const wanted = mode === 'merge' ? merged(device, backup) : backup;
  return changeBetween(device, {
    pieces: settled(wanted.pieces.values(), device.pieces),
    looks: settled(wanted.looks.values(), device.looks),
    plans: settled(wanted.plans.values(), device.plans),
    kits: settled(wanted.kits.values(), device.kits),
  });
}

/** The pieces that wait at the free limit after a restore: each once, and none that is in the wardrobe by then. */
export function restoredWaiting(
  device: readonly Piece[],
  backup: readonly Piece[],
  mode: RestoreMode,
  wardrobe: Library['pieces'],
): Piece[] {
  const ours = new Set(device.map(piece => piece.id));
  const wanted = mode === 'merge' ? [...device, ...backup.filter(piece => !ours.has(piece.id))] : backup;
  return wanted.filter(piece => !wardrobe.has(piece.id));
}
