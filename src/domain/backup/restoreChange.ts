import isEqual from 'fast-deep-equal';
import { applyChange, changeBetween, type FullChange } from '../change';
import type { Library, Look, Piece, Plan } from '../model';
import { holdsOwnWork } from '../samples/ownWork';
import { removeSamplesBut } from '../samples/removeSamples';
import { mergePlans } from './mergePlans';

export type RestoreMode = 'merge' | 'replace';

/** Equal records keep the device's object, so that restoring the same file again changes nothing. */
function settled<T extends { id: string }>(wanted: Iterable<T>, present: ReadonlyMap<string, T>): Map<string, T> {
  return new Map(
    [...wanted].map(each => [each.id, isEqual(present.get(each.id), each) ? (present.get(each.id) as T) : each]),
  );
}

/** The backup's versions of plans that the device has too, but changed less recently. */
export function newerInBackup(device: Library, backup: Library): Plan[] {
  return [...backup.plans.values()].filter(
    ({ id, updatedAt }) => updatedAt > (device.plans.get(id)?.updatedAt ?? updatedAt),
  );
}

function merged(device: Library, whole: Library): Library {
  // One set of samples is enough. Any sample counts, needed or not, or else a second merge could decide otherwise.
  const hasSamples = [...device.pieces.values(), ...device.plans.values()].some(record => record.isSample);
  const matters = (trip: Plan) => device.plans.has(trip.id) || holdsOwnWork(whole, trip);
  const backup = hasSamples ? applyChange(whole, removeSamplesBut(whole, matters)) : whole;
  const missing = <T extends { id: string }>(theirs: ReadonlyMap<string, T>, ours: ReadonlyMap<string, T>) =>
    [...theirs.values()].filter(each => !ours.has(each.id));

  const plans = [...backup.plans.values()].map(theirs => {
    const ours = device.plans.get(theirs.id);
    return ours ? mergePlans(ours, theirs) : theirs;
  });
  const inNewerPlan = new Set(newerInBackup(device, backup).flatMap(plan => plan.slots.map(slot => slot.lookId)));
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

/** Merging adds what the device lacks, within a plan that both have too. */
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
