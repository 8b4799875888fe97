import type { Pin, Plan } from '../model';

/** Sets a piece to "must bring" or "leave at home", or frees it if it is set so already. For `editPlan`. */
export const togglePin =
  (pieceId: string, rule: Pin['rule']) =>
  (plan: Plan): Plan => {
    const others = plan.pins.filter(pin => pin.pieceId !== pieceId);
    const wasSet = plan.pins.some(pin => pin.pieceId === pieceId && pin.rule === rule);
    return { ...plan, pins: wasSet ? others : [...others, { pieceId, rule }] };
  };
