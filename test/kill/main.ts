// Kills the data layer in the middle of its writes, again and again over the same files. See docs/data-safety.md.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chance } from '../safety/chance.ts';
import { browserTarget, processTarget } from './targets.ts';

const { values: kills } = parseArgs({
  options: { process: { type: 'string', default: '1000' }, browser: { type: 'string', default: '50' } },
});
const GIVE_UP_MS = 120_000;

/** One life: everything that it said until it was killed, some way into one of its changes. */
async function live(target, seed) {
  const dice = chance(seed);
  const heard = [];
  let changesLeft = 2 + dice.below(12);
  let [begunAt, writeMs] = [0, 0];
  let timer = setTimeout(() => kill(), GIVE_UP_MS);
  const killIn = ms => {
    clearTimeout(timer);
    timer = setTimeout(kill, ms);
  };
  const { child, kill } = target.start(seed, message => {
    heard.push(message);
    if (message.faults?.length) killIn(0);
    if (message.acknowledged) writeMs = performance.now() - begunAt;
    if (message.begun) begunAt = performance.now();
    if (message.begun && --changesLeft === 0) killIn((writeMs * dice.below(100)) / 100);
  });
  await once(child, 'close');
  clearTimeout(timer);
  assert.deepEqual(
    heard.flatMap(message => message.faults ?? []),
    [],
    `Start ${seed} found faults.`,
  );
  assert(changesLeft <= 0, `Start ${seed} ended or stalled before it could be killed.`);
  return heard;
}

async function killRepeatedly(name, createTarget, count) {
  if (count === 0) return;
  const folder = mkdtempSync(join(tmpdir(), 'kill-'));
  const target = await createTarget(folder);
  const seen = { acknowledged: 0, journals: 0 };
  let allowed = null;
  // One start more than there are kills to check.
  for (let seed = 1; seed <= count + 1; seed++) {
    for (const { opened, foundJournal, begun, acknowledged } of await live(target, seed)) {
      if (opened) assert(allowed?.includes(opened) ?? true, `Start ${seed} lost or tore a change. See ${folder}.`);
      allowed = begun ? [...allowed, begun] : [opened ?? acknowledged];
      if (acknowledged) seen.acknowledged++;
      if (foundJournal) seen.journals++;
    }
    if (seed % 100 === 0) console.log(`${name}: ${seed} kills`);
  }
  await target.close();
  rmSync(folder, { recursive: true });
  console.log(
    `${name}: ${count} kills, ${seen.journals} inside a transaction. All ${seen.acknowledged} acknowledged actions and every photo were kept.`,
  );
}

await killRepeatedly('Process', processTarget, Number(kills.process));
await killRepeatedly('Browser', browserTarget, Number(kills.browser));
