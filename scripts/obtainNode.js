// Runs before anything is installed and on whichever Node the machine has, so it uses built-in modules only.
import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const OLDEST = '24.3.0';
const ON_NPM = '24.18.1';

const isNewEnough = version => version.localeCompare(OLDEST, 'en', { numeric: true }) >= 0;

function works(node) {
  const { status, stdout } = spawnSync(node, ['-p', 'process.versions.node'], { encoding: 'utf8' });
  return status === 0 && isNewEnough(stdout.trim());
}

const SOURCES = [
  {
    folder: 'node-conda',
    binary: 'bin/node',
    install(folder) {
      const args = ['create', '-y', '-q', '-p', folder, '--override-channels', '-c', 'conda-forge', 'nodejs=24'];
      spawnSync('micromamba', args, { stdio: ['ignore', 'ignore', 'inherit'] });
    },
  },
  {
    folder: 'node-npm',
    binary: 'node_modules/node/bin/node',
    install(folder) {
      mkdirSync(folder, { recursive: true });
      const manifest = { private: true, dependencies: { node: ON_NPM }, allowScripts: { node: true } };
      writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest));
      const args = ['install', '--prefix', folder, '--no-global', '--no-audit', '--no-fund'];
      spawnSync('npm', args, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
    },
  },
];

/** The path of a Node that can run the project: this one, or one that is fetched once into `cacheFolder`. */
export function obtainNode(cacheFolder) {
  if (isNewEnough(process.versions.node)) return process.execPath;

  const binaryOf = source => resolve(cacheFolder, source.folder, source.binary);
  const cached = SOURCES.map(binaryOf).find(works);
  if (cached) return cached;

  console.error(`Node ${process.versions.node} is too old. Fetching Node 24 into ${cacheFolder} (once).`);
  for (const source of SOURCES) {
    source.install(resolve(cacheFolder, source.folder));
    if (works(binaryOf(source))) return binaryOf(source);
  }
  throw new Error(`Node 24 could not be fetched. Install Node ${OLDEST} or later and try again.`);
}
