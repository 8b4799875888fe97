import type { Change } from '../change';
import type { Library, Look, Plan } from '../model';

type Records = Pick<Library, 'plans' | 'looks' | 'pieces'>;

const looksWornIn = (plans: Plan[]) => new Set(plans.flatMap(plan => plan.slots.map(slot => slot.lookId)));

/**
 * Removes the sample trip, its looks and the drawn wardrobe. Looks stay if the user named them, wears them in a plan of
 * their own or put their own clothes in them. Sample pieces stay while they have a photo or something that stays needs them.
 * A sample trip that `spares` picks counts as the user's own.
 */
export function removeSamplesBut(library: Records, spares: (trip: Plan) => boolean): Change {
  const plans = [...library.plans.values()];
  const samplePlans = plans.filter(plan => plan.isSample && !spares(plan));
  const ownPlans = plans.filter(plan => !samplePlans.includes(plan));
  const samplePieces = [...library.pieces.values()].filter(piece => piece.isSample && !piece.photo);
  const sampleIds = new Set(samplePieces.map(piece => piece.id));
  const addedAt = new Set([...samplePlans, ...samplePieces].map(sample => sample.createdAt));
  const [inOwnPlan, inSamplePlan] = [looksWornIn(ownPlans), looksWornIn(samplePlans)];

  const goes = (look: Look) =>
    (look.name === null ? look.isSample || inSamplePlan.has(look.id) : look.isSample && addedAt.has(look.createdAt)) &&
    !inOwnPlan.has(look.id) &&
    look.pieceIds.every(id => sampleIds.has(id));
  const looks = [...library.looks.values()];
  const needed = new Set([
    ...looks.filter(look => !goes(look)).flatMap(look => look.pieceIds),
    ...ownPlans.flatMap(plan => plan.items.filter(item => item.manual).map(item => item.pieceId)),
    ...ownPlans.flatMap(plan => plan.pins.filter(pin => pin.rule === 'bring').map(pin => pin.pieceId)),
  ]);

  return {
    remove: {
      plans: samplePlans.map(plan => plan.id),
      looks: looks.filter(goes).map(look => look.id),
      pieces: [...sampleIds].filter(id => !needed.has(id)),
    },
  };
}

export const removeSamples = (library: Records): Change => removeSamplesBut(library, () => false);

/** Whether there is any sample to remove. */
export function hasSamples(library: Records): boolean {
  if ([...library.plans.values()].some(plan => plan.isSample)) return true;
  if (![...library.pieces.values()].some(piece => piece.isSample)) return false;
  return Object.values(removeSamples(library).remove ?? {}).some(ids => ids.length > 0);
}
