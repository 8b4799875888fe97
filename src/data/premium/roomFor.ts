import { freeRoom, type Limited } from '../../domain/premium/limits';
import { today } from '../clock';
import { currentLibrary } from '../library';
import { currentStanding } from './usePremium';

/** How many more may be made right now: Infinity with Premium. */
export function roomFor(kind: Limited): number {
  return currentStanding() === 'premium' ? Infinity : freeRoom(kind, currentLibrary(), today());
}
