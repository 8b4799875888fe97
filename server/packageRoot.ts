import { dirname } from 'node:path';

/** Right both for this file and for the packed server, which is bundled into `dist/`. */
export const packageRoot = dirname(import.meta.dirname);
