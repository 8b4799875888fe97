import * as z from 'zod/mini';

/** `GET /health`. Without its database the server is `degraded`: places and weather work, purchases don't. */
export const health = z.object({ status: z.enum(['ok', 'degraded']) });
