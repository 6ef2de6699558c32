import {
  CALCULATOR_PAGE,
  calculatorEndpoints,
  type ListedMessage,
  type ListedQuestion,
} from '@sqo/domain/calculator';
import { excerpt } from '@sqo/domain/reading/excerpt';
import { splitMath } from '@sqo/domain/reading/math';
import { plainSpans } from '@sqo/domain/reading/plainText';
import { rankWords } from '@sqo/domain/words';
import type { Services } from '../../services';
import { requireMember } from '../rooms/access';
import { readPhoto } from '../rooms/photos';
import type { AddRoute, Link } from './access';

const TITLE_LENGTH = 80;

// Each takes one row more than a page, to learn whether another page follows.
const QUESTIONS = `
  select id, status, ms(created_at) as "createdAt",
    coalesce(corrected_text, read_as, typed_text, recognised_text, '') as title,
    (select true from explanations where question_id = page.id) is not null as "hasAnswer"
  from (
    select * from questions where user_id = $1
    order by created_at desc, id offset $2 limit ${CALCULATOR_PAGE + 1}
  ) page order by created_at desc, id`;

const MESSAGES = `
  select id, number, sender_name as "senderName", text, ms(sent_at) as "sentAt",
    sender_id = $1 as mine, device_image_path is not null as "hasPhoto"
  from messages
  where room_id = $2 and number < $3
    and sender_id not in (select blocked_id from blocks where user_id = $1)
  order by number desc limit ${CALCULATOR_PAGE + 1}`;

/** What a calculator browses: its owner's questions, words, rooms and messages. */
export function serveLists(add: AddRoute<Link>, services: Services): void {
  const { db, pool } = services;

  add(calculatorEndpoints.questions, async ({ userId }, { query }) => {
    const { rows } = await pool.query<ListedQuestion>({
      name: 'calculator-questions',
      text: QUESTIONS,
      values: [userId, query.skip],
    });
    return {
      questions: rows.slice(0, CALCULATOR_PAGE).map((question) => ({
        ...question,
        title: plainSpans(excerpt(splitMath(question.title), TITLE_LENGTH)),
      })),
      more: rows.length > CALCULATOR_PAGE,
    };
  });

  add(calculatorEndpoints.words, async ({ userId }) => {
    const words = db.selectFrom('words').select(['id', 'word', 'useCount']);
    return { words: rankWords(await words.where('userId', '=', userId).execute()) };
  });

  add(calculatorEndpoints.rooms, async ({ userId }) => ({
    rooms: await db
      .selectFrom('roomMembers')
      .innerJoin('rooms', 'rooms.id', 'roomId')
      .select(['id', 'name', 'lastNumber as number'])
      .where('userId', '=', userId)
      .orderBy('seniority')
      .execute(),
  }));

  add(calculatorEndpoints.messages, async ({ userId }, { params: { roomId }, query }) => {
    await requireMember(db, roomId, userId);
    const { rows } = await pool.query<ListedMessage>({
      name: 'calculator-messages',
      text: MESSAGES,
      values: [userId, roomId, query.before ?? Number.MAX_SAFE_INTEGER],
    });
    return {
      messages: rows.slice(0, CALCULATOR_PAGE).reverse(),
      hasEarlier: rows.length > CALCULATOR_PAGE,
    };
  });

  add(calculatorEndpoints.messagePhoto, ({ userId }, { params: { roomId, id } }) =>
    readPhoto(services, userId, { roomId, file: `${id}_dev.png` }),
  );
}
