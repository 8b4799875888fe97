import * as z from 'zod/mini';

/** The body of every answer that is not a success. */
export const problem = z.object({
  /** A fixed code, such as `bad_request`, `too_many_requests` or `weather_unavailable`. */
  error: z.string(),
  message: z.string(),
});
export type Problem = z.output<typeof problem>;
