import { allowanceAt, unitsLeft, type Allowance } from '@sqo/domain/allowance';
import { calculatorEndpoints, type OpenedAnswer } from '@sqo/domain/calculator';
import { DEFAULT_TEXT_SIZE } from '@sqo/domain/devices';
import { notAllowed } from '@sqo/domain/refusals';
import type pg from 'pg';
import type { Services } from '../../services';
import { asUser } from '../../sync/ownership';
import { allowanceFields } from '../allowance/allowance';
import { requirePin } from '../devices/pin';
import { markApplied } from '../devices/textSizes';
import type { Explain } from '../explanations/explain';
import type { AddRoute, Link } from './access';
import { answerPage } from './answerPages';

const ANSWER = `
  select style, model, ms(explanations.created_at) as "answeredAt",
    coalesce(device_text_size, '${DEFAULT_TEXT_SIZE}') as size,
    case when applied_at is null then number end as "sizeToReport",
    caveats || case when explanations.revision <> questions.revision
      then array['question_changed'] end as caveats
  from explanations left join answer_displays using (question_id)
    join questions on questions.id = question_id
  where question_id = $1 and explanations.user_id = $2`;

async function oneRow<Row extends object>(pool: pg.Pool, query: pg.QueryConfig): Promise<Row> {
  const [row] = (await pool.query<Row>(query)).rows;
  if (!row) throw notAllowed();
  return row;
}

export function serveAnswers(add: AddRoute<Link>, services: Services, explain: Explain): void {
  const { db, pool, clock, settings } = services;
  const open = (userId: string, id: string): Promise<OpenedAnswer> =>
    oneRow(pool, { name: 'calculator-answer', text: ANSWER, values: [id, userId] });

  const columns = Object.entries(allowanceFields(settings)).map(([as, sql]) => `${sql} as "${as}"`);
  add(calculatorEndpoints.allowance, async ({ userId }) => {
    const text = `select ${columns.join()} from users where id = $1`;
    const stored = await oneRow<Allowance>(pool, { name: 'allowance', text, values: [userId] });
    const now = allowanceAt(stored, clock.now());
    return { left: unitsLeft(now), total: now.aiAllowanceTotal, resetAt: now.allowanceResetAt };
  });

  add(calculatorEndpoints.checkPin, async (link, { body }) => {
    await requirePin(services, link, body.pin);
    return {};
  });

  add(calculatorEndpoints.explain, async (link, { params, body }) => {
    await requirePin(services, link, body.pin);
    await explain(link.userId, params.id, body.style ?? link.defaultStyle);
    return open(link.userId, params.id);
  });

  add(calculatorEndpoints.answer, ({ userId }, { params }) => open(userId, params.id));

  add(calculatorEndpoints.page, async ({ userId }, { params, reply }) => {
    const { isLast, png } = await answerPage(services, userId, params);
    reply.header('last-page', String(isLast));
    return png;
  });

  add(calculatorEndpoints.reportSize, async ({ userId }, { params, body }) => {
    await asUser(db, userId, (tx) => markApplied({ tx, userId }, clock, params.id, body.number));
    return {};
  });
}
