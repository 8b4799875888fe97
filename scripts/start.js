import { spawn } from 'node:child_process';
import { once } from 'node:events';

// Each does nothing when its result is up to date. They get their own processes because Vite sets
// NODE_ENV=production, which the server would take for the owner's setting.
const builds = ['server/places/buildIndex.ts', 'scripts/buildWeb.js'].map(script =>
  once(spawn(process.execPath, [script], { stdio: 'inherit' }), 'exit'),
);
if ((await Promise.all(builds)).some(([code]) => code !== 0)) process.exit(1);

await import('../server/main.ts');
