#!/usr/bin/env node
// Starts on whichever Node the machine has, so it uses built-in modules only.
import { spawn } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { obtainNode } from '../scripts/obtainNode.js';

const { name, version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));
const dataDir = join(process.env.XDG_DATA_HOME || join(homedir(), '.local', 'share'), name);
const cacheDir = join(process.env.XDG_CACHE_HOME || join(homedir(), '.cache'), name);

const HELP = `Usage: ${name} [--port PORT] [--host HOST]

Serves the Trip Outfit Planner web app and its backend.

Options:
  -p, --port PORT  the port to listen on (default: PORT, or 3000)
      --host HOST  the address to listen on (default: HOST, or 127.0.0.1)
  -h, --help       show this help
  -v, --version    show the version

Settings, from the environment:
  DATA_DIR         the server's own data (default: ${dataDir})
  DATABASE_URL     use this PostgreSQL database instead
  OPEN_METEO_KEY   a paid Open-Meteo key
  OPEN_METEO_URL   one origin for all Open-Meteo requests
  SENTRY_DSN       report errors to Sentry
The rest are in docs/backend.md, which comes with the package.

Wardrobe and plans stay in the browser, under the address that it opened.`;

const OPTIONS = {
  port: { type: 'string', short: 'p' },
  host: { type: 'string' },
  help: { type: 'boolean', short: 'h' },
  version: { type: 'boolean', short: 'v' },
};

async function serve({ port, host }) {
  if (port) process.env.PORT = port;
  if (host) process.env.HOST = host;
  process.env.DATA_DIR ||= dataDir;
  const server = new URL('../dist/server.js', import.meta.url);
  const node = obtainNode(cacheDir);
  if (node === process.execPath) return import(server);

  const child = spawn(node, [fileURLToPath(server)], { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', code => process.exit(code ?? 1));
}

try {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) console.log(HELP);
  else if (values.version) console.log(version);
  else await serve(values);
} catch (error) {
  const isUsage = error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(isUsage ? `${error.message}\nTry "${name} --help".` : error.message);
  process.exit(isUsage ? 2 : 1);
}
