import type { Library } from '../../domain/model';

export const holdsNothing = ({ pieces, plans, looks, kits }: Library): boolean =>
  pieces.size + plans.size + looks.size + kits.size === 0;
