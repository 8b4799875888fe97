// `node scripts/run.js COMMAND…` runs a command on a new enough Node with the dependencies installed,
// so that any npm script can be the first command in a fresh clone.
import { spawn, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { isInstalled } from './isInstalled.js';
import { obtainNode } from './obtainNode.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const node = obtainNode(join(root, '.cache'));
const PATH = [dirname(node), join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter);
const options = { cwd: root, env: { ...process.env, PATH }, stdio: 'inherit' };

if (!isInstalled(root)) {
  console.error('Installing dependencies (once).');
  // `ci` would empty node_modules first, which is slow when a pull changed one package.
  const mode = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  const install = [...mode, '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'];
  if (spawnSync('npm', install, options).status !== 0) process.exit(1);
}

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, options);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', code => process.exit(code ?? 1));
