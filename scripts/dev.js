// The backend restarts and the page updates when a file changes.
import { spawn } from 'node:child_process';
import { createServer } from 'vite';

const API = '^/(geo|weather|installs|offers|purchase|restore|entitlement|test-store|health|openapi\\.json)([/?]|$)';

const backend = spawn(process.execPath, ['--watch', 'server/main.ts'], { stdio: 'inherit' });
process.on('exit', () => backend.kill());

const proxy = { [API]: `http://127.0.0.1:${process.env.PORT || 3000}` };
const port = Number(process.env.DEV_PORT || 5173);
const page = await createServer({ clearScreen: false, server: { host: '127.0.0.1', port, strictPort: true, proxy } });
await page.listen();
console.log(`Open ${page.resolvedUrls.local[0]} for the app that reloads on change.`);
