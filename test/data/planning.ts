import { addDays } from '../../src/domain/dates';
import { describeLooks } from '../../src/domain/planner/describeLooks';
import { planLooks } from '../../src/domain/planner/planLooks';
import { tripOf } from '../../src/domain/planner/Trip';
import { aLibrary, aPiece, aPlan } from './build';

export function finish(steps) {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** From `'white tshirt, blue jeans'`. Each piece is named as it is written. */
export const piecesOf = list =>
  list.split(', ').map(name => aPiece(name.split(' ')[1], { name, colour: name.split(' ')[0] }));

/** A trip with one slot for each of `days`: its `high`, `low` and `rainChance`, and any fields of the slot. */
export function aTrip(pieces, days, fields = {}, looks = []) {
  const bare = aPlan({ endDate: addDays('2027-06-10', days.length - 1), ...fields }, looks);
  const weather = new Map();
  const slots = bare.slots.map((slot, index) => {
    const { high = null, low = high, rainChance = 0, ...rest } = days[index];
    if (high !== null) weather.set(slot.date, { source: 'forecast', high, low, rainChance, code: null, feel: null });
    return { ...slot, ...rest };
  });
  const plan = { ...bare, slots };
  const library = aLibrary({ pieces, looks: looks.filter(Boolean), plans: [plan] });
  return { ...tripOf(library, plan, weather), library, weather };
}

export function propose(trip, request = {}) {
  const looks = finish(
    planLooks(trip, { variety: 'balanced', seed: 0, locked: new Map(), shunned: new Map(), ...request }),
  );
  const proposal = describeLooks(trip, looks);
  return { ...proposal, bySlot: looks, names: proposal.looks.map(look => look.outing.pieces.map(piece => piece.name)) };
}
