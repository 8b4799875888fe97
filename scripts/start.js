import { buildWeb } from './buildWeb.js';

await buildWeb();
await import('../server/main.ts');
