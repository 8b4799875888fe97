// npm runs this before packing, and when it installs from git. It starts on whichever Node the machine has.
import { spawnSync } from 'node:child_process';
import { lstatSync, mkdirSync, readlinkSync, unlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

/**
 * During `npm install -g git+…`, npm links the global folder to its temporary clone, and the package would
 * vanish with the clone. An empty folder in place of that link lets the install succeed.
 */
function undoLinkToClone() {
  const installed = join(process.env.npm_config_prefix, 'lib/node_modules', process.env.npm_package_name);
  const isLink = lstatSync(installed, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || resolve(dirname(installed), readlinkSync(installed)) !== process.cwd()) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

const isGitClone = Boolean(process.env._PACOTE_NO_PREPARE_);
if (isGitClone && process.env.npm_config_global === 'true') undoLinkToClone();

// The build tools belong in this folder, wherever the package is going.
const env = { ...process.env, npm_config_global: 'false' };
const build = spawnSync(process.execPath, ['scripts/run.js', 'node', 'scripts/buildPackage.js'], {
  env,
  stdio: 'inherit',
});
process.exit(build.status ?? 1);
