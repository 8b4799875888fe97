// Builds all that the package holds. npm runs it before packing, and when it installs from git.
import { globSync, rmSync } from 'node:fs';
import { build } from 'vite';
import { buildWeb } from './buildWeb.js';

delete process.env.WEB_DIR;
await buildWeb();
await import('../server/places/buildIndex.ts');

// Node doesn't strip types under node_modules, so the server ships as JavaScript. Its dependencies stay outside.
for (const old of globSync('dist/server*.js')) rmSync(old);
await build({
  configFile: false,
  publicDir: false,
  logLevel: 'warn',
  build: {
    ssr: 'server/main.ts',
    target: 'node24',
    outDir: 'dist',
    emptyOutDir: false,
    rolldownOptions: { output: { entryFileNames: 'server.js', chunkFileNames: 'server-[name].js' } },
  },
});
