import { COLLECTION_NAMES } from '@sqo/domain/sync';
import { sql } from 'kysely';
import type { Db } from '../../db/connection';
import type { Services } from '../../services';
import type { ReadRecords } from './records';
import type { ZipEntry } from './zip';

interface Row {
  id: string;
  imagePath?: string | null;
}

/** Messages are in no feed. Those of other people are not this account's to take. */
async function* messagesSentBy(db: Db, userId: string): AsyncGenerator<Row> {
  const page = db
    .selectFrom('messages')
    .select(['id', 'roomId', 'text', 'imagePath', sql<number>`ms(sent_at)`.as('sentAt')])
    .where('senderId', '=', userId)
    .orderBy('id')
    .limit(1000);
  let rows = await page.execute();
  for (let last = rows.at(-1); last; last = rows.at(-1)) {
    yield* rows;
    rows = await page.where('id', '>', last.id).execute();
  }
}

/** A JSON file for each collection, and each photo at `photos` + its `imagePath`. */
export async function* archiveEntries(
  { db, media }: Pick<Services, 'db' | 'media'>,
  userId: string,
  read: ReadRecords,
): AsyncGenerator<ZipEntry> {
  const photos: string[] = [];

  async function* asJson(rows: AsyncIterable<Row>): AsyncGenerator<string> {
    let count = 0;
    yield '[';
    for await (const row of rows) {
      if (row.imagePath) photos.push(row.imagePath);
      yield `${count++ ? ',' : ''}\n${JSON.stringify(row, null, 2)}`;
    }
    yield '\n]\n';
  }

  for (const name of COLLECTION_NAMES) {
    const rows = name === 'messages' ? messagesSentBy(db, userId) : read(name);
    yield { name: `${name}.json`, content: asJson(rows) };
  }
  for (const path of photos) {
    const content = await media.read(path);
    if (content) yield { name: `photos${path}`, content };
  }
}
