import { wordKey, WORDS_PER_ACCOUNT } from '@sqo/domain/words';
import { sql, type Generated } from 'kysely';
import type { Feature } from '../../feature';
import { everOwned, requireRoom } from '../../sync/ownership';
import type { Writer } from '../../sync/push';

declare module '../../db/tables' {
  interface Tables {
    words: { id: string; userId: string; word: string; key: string; useCount: Generated<number> };
  }
}

/** Counts an accepted suggestion. A word that is not saved is passed over. */
export async function countUse({ tx, userId }: Writer, word: string): Promise<void> {
  await tx
    .updateTable('words')
    .set({ useCount: sql`use_count + 1` })
    .where((where) => where.and({ userId, key: wordKey(word) }))
    .execute();
}

export function words(): Feature {
  return {
    writes: {
      'word.add': {
        async run({ tx, userId }, { id, word }) {
          if (await everOwned(tx, userId, 'words', id)) return;
          await requireRoom(tx, userId, { table: 'words', of: 'words', max: WORDS_PER_ACCOUNT });
          await tx
            .insertInto('words')
            .values({ id, userId, word, key: wordKey(word) })
            .onConflict((conflict) => conflict.columns(['userId', 'key']).doNothing())
            .execute();
        },
      },
      'word.use': { run: (writer, { word }) => countUse(writer, word) },
      'word.delete': {
        run: ({ tx, userId }, { word }) =>
          tx
            .deleteFrom('words')
            .where((where) => where.and({ userId, key: wordKey(word) }))
            .execute(),
      },
    },
    feeds: {
      words: {
        from: 'words where id = change.id and user_id = change.user_id',
        fields: { id: 'id', word: 'word', useCount: 'use_count' },
      },
    },
  };
}
