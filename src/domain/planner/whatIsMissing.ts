import type { DressCode } from '../model';
import { NEVER } from './search/problem';
import { occasionFit } from './taste/dressCodeFit';
import { pieceFit } from './taste/placesFor';
import { roleOf } from './taste/roleOf';
import { isCold } from './taste/settingOf';
import { weatherFit } from './taste/weatherFit';
import type { Outing, Trip } from './Trip';

export interface Missing {
  what: 'top' | 'bottom' | 'shoes' | 'clothes';
  /** Null where the wardrobe holds nothing of the kind. */
  purpose: DressCode | 'cold' | 'heat' | null;
  evening: boolean;
}

/** Why a slot could not be dressed, even with every rule bent. */
export function whatIsMissing({ choices }: Trip, { setting }: Outing): Missing {
  const owned = (role: string) => choices.filter(piece => roleOf(piece) === role);
  const has = (role: string) =>
    owned(role).some(piece => pieceFit(piece, setting) + occasionFit(piece, setting) < NEVER);
  const [top, bottom] = [has('top'), has('bottom')];
  const what = has('dress') || (top && bottom) ? 'shoes' : top ? 'bottom' : bottom ? 'top' : 'clothes';

  const rejected = what === 'clothes' ? ['top', 'bottom', 'dress'].flatMap(owned) : owned(what);
  const byWeather = rejected.every(piece => weatherFit(piece, setting) >= NEVER);
  const weather = isCold(setting.air) ? 'cold' : 'heat';
  return {
    what,
    purpose: rejected.length === 0 ? null : byWeather ? weather : setting.dressCode,
    evening: setting.evening,
  };
}
