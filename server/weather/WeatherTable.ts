import pTimeout from 'p-timeout';
import type { Database } from '../database/Tables.ts';

const QUERY_TIMEOUT_MS = 1_000;

export interface Fetched<Value> {
  value: Value;
  fetchedAt: number;
}

/** One kind of weather in the database that replicas share. It only saves calls, so its failures are not fatal. */
export class WeatherTable<Value> {
  #database: Database;
  #kind: string;
  #report: (error: unknown) => void;

  constructor(database: Database, kind: string, report: (error: unknown) => void) {
    this.#database = database;
    this.#kind = kind;
    this.#report = report;
  }

  async read(position: string): Promise<Fetched<Value> | undefined> {
    const query = this.#database
      .selectFrom('weather')
      .select(['body', 'fetched_at'])
      .where(row => row.and({ kind: this.#kind, position }));
    const parsed = query
      .executeTakeFirst()
      .then(row => (row?.body ? { value: JSON.parse(row.body) as Value, fetchedAt: row.fetched_at } : undefined));
    return this.#attempt(parsed);
  }

  /** False if another replica is fetching this place, or has stored something newer than `known`. */
  async claim(position: string, known: number, forMs: number): Promise<boolean> {
    const now = Date.now();
    const claim = { claimed_until: now + forMs };
    const query = this.#database
      .insertInto('weather')
      .values({ kind: this.#kind, position, fetched_at: 0, ...claim })
      .onConflict(conflict =>
        conflict
          .columns(['kind', 'position'])
          .doUpdateSet(claim)
          .where('weather.claimed_until', '<=', now)
          .where('weather.fetched_at', '<=', known),
      );
    const result = await this.#attempt(query.executeTakeFirst());
    return result?.numInsertedOrUpdatedRows !== 0n;
  }

  /** Ends the claim, and stores what was fetched, if anything. */
  async release(position: string, fetched: Fetched<Value> | undefined): Promise<void> {
    const content = fetched && { body: JSON.stringify(fetched.value), fetched_at: fetched.fetchedAt };
    const query = this.#database
      .updateTable('weather')
      .set({ claimed_until: 0, ...content })
      .where(row => row.and({ kind: this.#kind, position }));
    await this.#attempt(query.execute());
  }

  async forgetBefore(moment: number): Promise<void> {
    const query = this.#database
      .deleteFrom('weather')
      .where('kind', '=', this.#kind)
      .where('fetched_at', '<=', Math.max(moment, 0))
      .where('claimed_until', '<', Date.now());
    await this.#attempt(query.execute());
  }

  #attempt<Result>(query: Promise<Result>): Promise<Result | undefined> {
    return pTimeout(query, { milliseconds: QUERY_TIMEOUT_MS }).catch(error => void this.#report(error));
  }
}
