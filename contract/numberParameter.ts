import * as z from 'zod/mini';

/** A number in a query string. Unlike `z.coerce`, it never reads an empty parameter as 0. */
export function numberParameter({ min, max, whole = false }: { min: number; max: number; whole?: boolean }) {
  const rule = `must be a ${whole ? 'whole number' : 'number'} from ${min} to ${max}`;
  const text = z.string(rule).check(z.trim(), z.regex(/^[-+]?(\d+(\.\d*)?|\.\d+)(e-?\d+)?$/, rule));
  const number = (whole ? z.int(rule) : z.number(rule)).check(z.gte(min, rule), z.lte(max, rule));
  const inOpenApi = { type: whole ? 'integer' : 'number', minimum: min, maximum: max, pattern: undefined };
  return z.codec(text, number, { decode: Number, encode: String }).register(z.globalRegistry, inOpenApi);
}
