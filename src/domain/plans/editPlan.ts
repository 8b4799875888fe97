import type { Change } from '../change';
import type { Library, Plan, Stamp } from '../model';

/** An action on one plan. It does nothing if the plan is gone or comes back unchanged. */
export function editPlan(planId: string, edit: (plan: Plan, library: Library, stamp: Stamp) => Plan) {
  return (library: Library, stamp: Stamp): Change => {
    const plan = library.plans.get(planId);
    const edited = plan && edit(plan, library, stamp);
    return edited && edited !== plan ? { put: { plans: [{ ...edited, updatedAt: stamp.now }] } } : {};
  };
}
