import type { Piece } from '../../model';
import { NEVER } from '../search/problem';
import { BEND_COSTS } from './bends';
import { dressCodeFit } from './dressCodeFit';
import { type Role, roleOf } from './roleOf';
import { isCold, isFestive, isTailored, type Setting } from './settingOf';
import { rainFit, weatherFit } from './weatherFit';

/** One place in an outfit. */
export interface Place {
  role: Role;
  /** How ill a piece of that role suits it, whatever its colour. */
  fit: (piece: Piece) => number;
  skipCost: number;
}

export function pieceFit(piece: Piece, setting: Setting): number {
  return weatherFit(piece, setting) + rainFit(piece, setting) + dressCodeFit(piece, setting);
}

/** What going without a layer costs, for the weather's sake. */
function chill({ air, wet, known, evening, coldNight }: Setting): number {
  if (isCold(air)) return BEND_COSTS.noLayer;
  if (air === 'cool') return 2600;
  if (wet) return air === 'hot' ? 300 : 1500;
  return air === 'mild' && known ? (coldNight || evening ? 700 : 0) : coldNight ? 300 : 0;
}

const isBlazer = (piece: Piece) => piece.type === 'blazer';
const goesOverBlazer = ({ type }: Piece) => type === 'coat' || type === 'raincoat' || type === 'puffer';

/** The ways to dress: a dress, or a top and a bottom, each with shoes and whatever layers the setting asks for. */
export function placesFor(setting: Setting, owns: { shoes: boolean; blazer: boolean }): Place[][] {
  const place = (role: Role, skipCost = NEVER, fit = (piece: Piece) => pieceFit(piece, setting)): Place => ({
    role,
    fit,
    skipCost,
  });
  // Someone who has added no shoes at all still gets looks.
  const shoes = place('shoes', owns.shoes ? NEVER : BEND_COSTS.noShoes);
  const cold = chill(setting);
  const layers = cold > 0 ? [place('layer', cold)] : [];
  const withDress = [place('dress'), shoes, ...layers];
  const separates = [place('top'), place('bottom'), shoes];
  if (!isTailored(setting) || (!owns.blazer && !isFestive(setting))) return [withDress, [...separates, ...layers]];

  const jacketless =
    setting.dressCode === 'formal' ? 2500 : isFestive(setting) ? 1400 : setting.body === 'hot' ? 0 : 1000;
  const outermost = place(
    'layer',
    cold + jacketless,
    piece => pieceFit(piece, setting) + (isBlazer(piece) ? 0 : jacketless),
  );
  const shapes = [withDress, [...separates, outermost]];
  if (!isCold(setting.air) && !setting.wet) return shapes;

  const blazer = place('layer', NEVER, piece => (isBlazer(piece) ? dressCodeFit(piece, setting) : NEVER));
  const coat = place('layer', NEVER, piece => (goesOverBlazer(piece) ? pieceFit(piece, setting) : NEVER));
  return [...shapes, [...separates, blazer, coat]];
}

export const ownedOf = (pieces: readonly Piece[]): { shoes: boolean; blazer: boolean } => ({
  shoes: pieces.some(piece => roleOf(piece) === 'shoes'),
  blazer: pieces.some(piece => isBlazer(piece) && roleOf(piece) === 'layer'),
});
