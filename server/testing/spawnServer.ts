import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Environment } from '../settings.ts';

/** Runs the server as its own process on a free port, with no settings but these. */
export function spawnServer(env: Environment, nodeOptions: string[] = []) {
  const main = join(import.meta.dirname, '../main.ts');
  const child = spawn(process.execPath, [...nodeOptions, main], { env: { PORT: '0', ...env } });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  const collect = (chunk: Buffer) => (output = (output + chunk).slice(-20_000));
  child.stderr.on('data', collect);
  child.stdout.on('data', collect);

  /** Undefined if it stopped instead. */
  const url = new Promise<string | undefined>(resolve => {
    child.stdout.on('data', function watch() {
      const address = / at (http:[^\s"]+)/.exec(output)?.[1];
      if (!address) return;
      child.stdout.off('data', watch);
      resolve(address);
    });
    void exitCode.then(() => resolve(undefined));
  });
  return { child, url, exitCode, output: () => output };
}
