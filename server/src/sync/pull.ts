import type { CollectionName, RowOf } from '@sqo/domain/sync';
import type pg from 'pg';

/** How to read one record of a collection, in SQL that may use `change.id` and `change.user_id`. */
export interface Feed<Row> {
  /** What follows `from`. It finds no row once the record is deleted. */
  from: string;
  fields: Record<keyof Row, string>;
}

export type Feeds = { [Name in CollectionName]?: Feed<RowOf<Name>> };

export interface Page {
  /** A JSON array, as PostgreSQL wrote it. */
  changesJson: string;
  cursor: string;
  more: boolean;
  restarted: boolean;
}

export type Pull = (
  userId: string,
  cursor: string | null,
  limit: number,
  only?: CollectionName,
) => Promise<Page>;

interface Result {
  epoch: string;
  latest: number;
  valid: boolean;
  reached: number | null;
  changes: string | null;
}

type AnyFeed = Feed<Record<string, unknown>>;

export function columnsOf({ fields }: Pick<AnyFeed, 'fields'>): string {
  return Object.entries(fields)
    .map(([field, value]) => `${value} as "${field}"`)
    .join();
}

function readRecord([name, feed]: [string, AnyFeed]): string {
  return `when '${name}' then (select to_json(r)::text from (select ${columnsOf(feed)} from ${feed.from}) r)`;
}

/** One statement, so that the cursor and the rows come from one snapshot. */
export function createPull(pool: pg.Pool, feeds: Feeds): Pull {
  const text = `
    with head as materialized (select sync_epoch() as epoch, latest_version($1) as latest),
    start as (select *, epoch = $2 and $3 <= latest as valid from head)
    select * from start, lateral (
      select max(version) as reached, string_agg(concat(
        '{"collection":"', collection, '","id":"', id, '","row":',
        coalesce(case collection ${Object.entries(feeds).map(readRecord).join(' ')} end, 'null'), '}'
      ), ',') as changes
      from (
        select * from changes
        where user_id = $1 and version > case when valid then $3 else 0 end
          and collection = coalesce($5, collection)
        order by version limit $4
      ) change
    ) page`;

  return async (userId, cursor, limit, only) => {
    const [knownEpoch = '', version = '0'] = cursor?.split(':') ?? [];
    const values = [userId, knownEpoch, version, limit, only];
    const { rows } = await pool.query<Result>({ name: 'pull', text, values });
    const { epoch, latest, valid, reached, changes } = rows[0] as Result;
    return {
      changesJson: `[${changes ?? ''}]`,
      cursor: `${epoch}:${reached ?? latest}`,
      more: (reached ?? latest) < latest,
      restarted: cursor !== null && !valid,
    };
  };
}
