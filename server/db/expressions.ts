import { sql } from 'drizzle-orm';
import type { Database } from './database';

/** By the database's clock, which every instance shares. */
export const secondsFromNow = (seconds: number) =>
  sql`now() + make_interval(secs => ${seconds})`;

/** A transaction that waits for any other with the same name, on any instance. */
export const withAdvisoryLock = <Result>(
  db: Database,
  name: string,
  work: (tx: Database) => Promise<Result>,
): Promise<Result> =>
  db.transaction(async tx => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
    );
    return work(tx);
  });
