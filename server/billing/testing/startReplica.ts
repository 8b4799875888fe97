import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { packageRoot } from '../../packageRoot.ts';

/** The real server as a process of its own, so that it can be killed. */
export async function startReplica(env: Record<string, string>) {
  const child = spawn(process.execPath, [join(packageRoot, 'server/main.ts')], {
    env: { ...env, PORT: '0', LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);

  for await (const line of createInterface(child.stdout)) {
    const url = /http:\S+/.exec(line)?.[0];
    if (url) return { url, kill };
  }
  throw new Error('The replica stopped before it was ready.');
}
