import { randomUUID } from 'node:crypto';
import { deleteMessage } from '@sqo/app/data/chatActions';
import { messagesIn } from '@sqo/app/data/chatViews';
import { sayOn } from '../../support/rooms';

/** What an account's phones were told is saved, which the server must hold in the end. */
export function newPromises() {
  return {
    questions: new Set(),
    courses: new Set(),
    deleted: new Set(),
    /** For each text written, the note that it was written to. */
    noteTexts: new Map(),
    /** Texts that somebody saw, and then replaced or deleted. */
    givenUp: new Set(),
    wordUses: 0,
  };
}

export const COUNTED_WORD = 'derivative';

async function remove({ phone, dice, promises }, collection, type) {
  const row = dice.pick(phone.state.tables[collection].values());
  if (!row) return;
  await phone.account.write({ type, args: { id: row.id } });
  promises.deleted.add(row.id);
  promises.givenUp.add(row.text);
}

/** What a student does on one phone. */
export const USES = {
  async capture({ phone, dice, promises, photo }) {
    const courseId = dice.pick([null, ...phone.state.tables.courses.keys()]);
    const content = dice.below(3) ? { typedText: randomUUID() } : { photo };
    promises.questions.add(await phone.capture({ ...content, courseId }));
  },

  async editQuestion({ phone, dice }) {
    const id = dice.pick(phone.state.tables.questions.keys());
    const courseId = dice.pick([null, ...phone.state.tables.courses.keys()]);
    const change = dice.pick([{ courseId }, { typedText: randomUUID() }]);
    if (id) await phone.account.write({ type: 'question.edit', args: { id, ...change } });
  },

  deleteQuestion: (turn) => remove(turn, 'questions', 'question.delete'),

  async addCourse({ phone, promises }) {
    const args = { id: randomUUID(), name: 'Chemistry', color: 'green', createdAt: Date.now() };
    await phone.account.write({ type: 'course.create', args });
    promises.courses.add(args.id);
  },

  deleteCourse: (turn) => remove(turn, 'courses', 'course.delete'),

  async writeNote({ phone, dice, promises }) {
    const note = dice.pick([undefined, ...phone.state.tables.notes.values()]);
    const courseId = note?.courseId ?? dice.pick(phone.state.tables.courses.keys());
    if (!courseId) return;
    const args = {
      id: note?.id ?? randomUUID(),
      courseId,
      text: randomUUID(),
      updatedAt: Date.now(),
    };
    await phone.account.write(
      note
        ? { type: 'note.edit', args: { ...args, baseText: note.text } }
        : { type: 'note.create', args: { ...args, useForExplanations: true } },
    );
    promises.noteTexts.set(args.text, args);
    promises.givenUp.add(note?.text);
  },

  deleteNote: (turn) => remove(turn, 'notes', 'note.delete'),

  async say({ phone, dice, photo, room }) {
    const text = randomUUID();
    await sayOn(phone, room, text, dice.below(6) ? undefined : photo);
    room.said.push({ text, phone, userId: phone.account.userId });
  },

  async takeBack({ phone: { account, state }, dice, room }) {
    const sent = messagesIn(state.tables, room.id).filter(({ number }) => number);
    const message = dice.pick(sent.filter(({ senderId }) => senderId === account.userId));
    if (!message) return;
    await deleteMessage(account, message);
    room.said = room.said.filter(({ text }) => text !== message.text);
  },

  async useWord({ phone, promises }) {
    await phone.account.write({ type: 'word.use', args: { word: COUNTED_WORD } });
    promises.wordUses++;
  },

  async changeWords({ phone, dice }) {
    const args = { id: randomUUID(), word: dice.pick(['Mole', 'mole', 'MOLE ']) };
    await phone.account.write({ type: dice.pick(['word.add', 'word.add', 'word.delete']), args });
  },
};
