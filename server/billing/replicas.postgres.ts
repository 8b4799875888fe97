import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../testing/postgres/startPostgres.ts';
import { spawnServer } from '../testing/spawnServer.ts';
import { startOpenMeteo } from '../testing/startOpenMeteo.ts';
import { startGooglePlay } from './testing/startGooglePlay.ts';

// A database of their own, since these tests crash it.
let postgres: Awaited<ReturnType<typeof startPostgres>>;
beforeAll(async () => void (postgres = await startPostgres()));
afterAll(() => postgres.remove());

type Replica = { url: string };

async function connect() {
  const client = new pg.Client(postgres.url).on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

async function startReplica(env: Record<string, string>) {
  const { child, url, exitCode } = spawnServer(env);
  const kill = async () => void (child.kill('SIGKILL'), await exitCode);
  onTestFinished(kill);
  return { url: (await url)!, kill };
}

async function startCluster() {
  const [google, openMeteo] = await Promise.all([startGooglePlay(), startOpenMeteo()]);
  onTestFinished(() => openMeteo.close());
  const start = () =>
    startReplica({ ...google.env, DATABASE_URL: postgres.url, OPEN_METEO_URL: openMeteo.url, RATE_LIMIT: '100000' });
  const [first, second] = await Promise.all([start(), start()]);

  async function newBuyer() {
    const headers = { authorization: `Bearer ${randomBytes(32).toString('hex')}`, 'content-type': 'application/json' };
    const call = ({ url }: Replica, path: string, body?: object) =>
      fetch(url + path, { headers, method: body ? 'POST' : 'GET', body: body && JSON.stringify(body) }).then(
        async response => (response.ok ? ((await response.json()) as object) : response.status),
        () => 'lost',
      );
    await call(second, '/installs', {});
    const { proof, state } = google.sell();
    return {
      proof,
      state,
      buyAt: (replica: Replica) => call(replica, '/purchase', { store: 'google', productId: state.productId, proof }),
      askAt: (replica: Replica) => call(replica, '/entitlement'),
      granted: {
        entitlements: {
          active: { premium: { expirationDate: new Date(state.since + state.days * 86_400_000).toISOString() } },
        },
      },
    };
  }
  return { google, first, second, newBuyer };
}

async function rowsOf(proof: string) {
  const count = (table: string) => `(select count(*)::int from ${table} where key = $1) as ${table}`;
  return (await (await connect()).query(`select ${count('subscriptions')}, ${count('holders')}`, [proof])).rows[0];
}
const ONCE = { subscriptions: 1, holders: 1 };

/** Stops the next purchase between the two writes of its transaction. */
async function blockMidTransaction() {
  const client = await connect();
  await client.query('begin; lock table holders in share mode');
  const waiting = async () => (await client.query('select 1 from pg_locks where not granted')).rowCount;
  return { reached: () => expect.poll(waiting).toBe(1), release: () => client.query('rollback') };
}

test('the same purchases, sent to two replicas at once, are each granted once', async () => {
  const { first, second, newBuyer } = await startCluster();
  const buyers = await Promise.all(Array.from({ length: 10 }, newBuyer));
  await Promise.all(
    buyers.map(async buyer => {
      for (const answer of await Promise.all([first, second, first, second].map(buyer.buyAt)))
        expect(answer).toMatchObject(buyer.granted);
    }),
  );
  for (const buyer of buyers) expect(await rowsOf(buyer.proof)).toEqual(ONCE);
});

test.each([
  ['while it asks the store', /subscriptionsv2/],
  ['after it has stored the purchase', /acknowledge/],
])('a replica killed %s loses nothing', async (_when, path) => {
  const { google, first, second, newBuyer } = await startCluster();
  const buyer = await newBuyer();
  const held = google.holdNext(path);
  const answer = buyer.buyAt(first);
  const release = await held;
  await first.kill();
  release();
  expect(await answer).toBe('lost');

  expect(await buyer.buyAt(second)).toMatchObject(buyer.granted);
  expect(await rowsOf(buyer.proof)).toEqual(ONCE);
  expect(buyer.state.acknowledgements).toBe(1);
});

test('a replica killed in mid-transaction leaves no half of a purchase', async () => {
  const { first, second, newBuyer } = await startCluster();
  const buyer = await newBuyer();
  const block = await blockMidTransaction();
  const answer = buyer.buyAt(first);
  await block.reached();
  await first.kill();
  await block.release();
  expect(await answer).toBe('lost');
  expect(await rowsOf(buyer.proof)).toEqual({ subscriptions: 0, holders: 0 });
  expect(buyer.state.acknowledgements).toBe(0);

  expect(await buyer.buyAt(second)).toMatchObject(buyer.granted);
  expect(await rowsOf(buyer.proof)).toEqual(ONCE);
});

test('a database crash in mid-purchase is no refusal and no lapse, and both replicas carry on', async () => {
  const { first, second, newBuyer } = await startCluster();
  const [earlier, buyer] = [await newBuyer(), await newBuyer()];
  await earlier.buyAt(first);
  const block = await blockMidTransaction();
  const answer = buyer.buyAt(first);
  await block.reached();
  await postgres.crash();
  expect(await answer).toBe(500);
  expect(await earlier.askAt(second)).toBe(500);
  expect(buyer.state.acknowledgements).toBe(0);

  await postgres.start();
  expect(await earlier.askAt(second)).toMatchObject(earlier.granted);
  expect(await buyer.buyAt(first)).toMatchObject(buyer.granted);
  expect(await rowsOf(buyer.proof)).toEqual(ONCE);
  expect(buyer.state.acknowledgements).toBe(1);
});
