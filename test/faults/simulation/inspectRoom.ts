import { messagesIn } from '@sqo/app/data/chatViews';
import { expect } from 'vitest';
import { historyOf } from '../../support/rooms';

/** Each of the user's messages is there once, in its phone's order, and every phone shows the same. */
export async function inspectRoom(user, room, phones) {
  const history = await historyOf(user, room);
  const own = history.filter(({ senderId }) => senderId === user.userId);
  const said = room.said.filter(({ userId }) => userId === user.userId);
  const textsOf = (messages) => messages.map(({ text }) => text);
  expect(textsOf(own).sort()).toEqual(textsOf(said).sort());

  for (const phone of phones) {
    const written = textsOf(said.filter((message) => message.phone === phone));
    expect(textsOf(own).filter((text) => written.includes(text))).toEqual(written);
    expect(messagesIn(phone.state.tables, room.id)).toEqual(history);
  }
  for (const { deviceImagePath } of own) {
    if (deviceImagePath) expect((await user.get(deviceImagePath)).status).toBe(200);
  }
}
