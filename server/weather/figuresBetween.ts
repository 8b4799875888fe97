import * as z from 'zod/mini';

/** One of Open-Meteo's daily arrays. Any figure may be null; an impossible one makes the whole answer rubbish. */
export function figuresBetween(min: number, max: number) {
  return z.array(z.nullable(z.number().check(z.gte(min), z.lte(max))));
}

export const temperatures = figuresBetween(-100, 70);
