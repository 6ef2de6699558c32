import { randomUUID } from 'node:crypto';
import { calculatorEndpoints } from '@sqo/domain/calculator';
import { Refusal } from '@sqo/domain/refusals';
import type { Write } from '@sqo/domain/sync';
import type { Services } from '../../services';
import { createPush, type WriteHandlers } from '../../sync/push';
import { createQuestion } from '../questions/writes';
import { sending } from '../rooms/sending';
import { receivePhoto, stagePhoto } from '../uploads/staging';
import { countUse } from '../words/feature';
import type { AddRoute, Link } from './access';

/** A calculator's writes are a phone's, sent one at a time, so the same rules hold for both. */
export function serveWrites(add: AddRoute<Link>, services: Services): void {
  const { db, clock, log } = services;

  async function apply(
    { userId, deviceId }: Link,
    write: Write,
    receipt: string = randomUUID(),
  ): Promise<Record<string, never>> {
    const handlers: WriteHandlers = {
      'question.create': {
        run: (writer, question) => createQuestion(services, writer, { ...question, deviceId }),
      },
      'message.send': sending(services),
      'word.use': { run: (writer, { word }) => countUse(writer, word) },
    };
    const [result] = await createPush(db, handlers, log)(userId, [{ ...write, id: receipt }]);
    const refusal = result?.refusal;
    if (refusal) throw new Refusal(refusal.error, refusal.message, refusal);
    return {};
  }

  add(calculatorEndpoints.upload, async ({ userId }, { params, request }) =>
    stagePhoto(services, userId, params.id, await receivePhoto(request)),
  );

  add(calculatorEndpoints.capture, (link, { params: { id }, body }) => {
    // A time before the claim comes from a clock that was never set.
    const createdAt = body.createdAt < link.claimedAt ? clock.now() : body.createdAt;
    return apply(link, {
      type: 'question.create',
      args: { ...body, id, createdAt, courseId: null },
    });
  });

  add(calculatorEndpoints.send, (link, { params: { id, roomId }, body }) =>
    apply(link, { type: 'message.send', args: { ...body, id, roomId, sentAt: clock.now() } }),
  );

  add(calculatorEndpoints.useWord, (link, { params, body }) =>
    apply(link, { type: 'word.use', args: body }, params.id),
  );
}
