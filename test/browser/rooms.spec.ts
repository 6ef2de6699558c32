import type { Page } from '@playwright/test';
import { MESSAGE_LENGTH, MESSAGES_PER_MINUTE } from '@sqo/domain/messages';
import { MINUTE } from '@sqo/server/clock';
import { listReports } from '@sqo/server/features/rooms/reports';
import { plainJpeg } from '../support/pictures';
import { fillRoom, historyOf, joinRoom, named, roomOf, say } from '../support/rooms';
import type { TestServer } from '../support/server';
import {
  banner,
  choosePhoto,
  expect,
  goOffline,
  goOnline,
  notifications,
  restartAfterTyping,
  test,
} from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const bubble = (page: Page, text: string) =>
  page.getByRole('button').filter({ has: page.getByText(text, { exact: true }) });
const messagesTab = (page: Page) => page.getByRole('tab', { name: 'Messages' });

async function send(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

async function enter(page: Page) {
  await messagesTab(page).click();
  await button(page, /^Algebra/).click();
}

async function classroom(server: TestServer) {
  const account = await named(await server.addAccount(), 'Student');
  const classmate = await named(await server.addAccount(), 'Classmate');
  return { account, classmate, room: await roomOf([account, classmate]) };
}

test('Acceptance 8: Join a room', async ({ openPhone }) => {
  const [{ page: a }, { page: b }] = [await openPhone(), await openPhone()];
  await messagesTab(a).click();
  await button(a, 'Create room').click();
  await field(a, 'Room name').fill('Algebra');
  await a.keyboard.press('Enter');
  await expect(field(a, 'Display name')).toBeFocused();
  await expect(a.getByRole('alert')).toBeHidden();
  await field(a, 'Display name').fill('User A');
  await button(a, 'Create').click();
  const code = await a.getByText(/^[A-Z2-9]{6}$/).innerText();
  await button(a, 'Share code').click();
  await expect.poll(() => a.evaluate(() => navigator.clipboard.readText())).toContain(code);

  await messagesTab(b).click();
  await button(b, 'Join with code').click();
  await field(b, 'Room code').fill('ZZZZZZ');
  await field(b, 'Display name').fill('User B');
  await button(b, 'Join').click();
  await expect(b.getByText('Room not found')).toBeVisible();
  await field(b, 'Room code').fill(code.toLowerCase());
  await button(b, 'Join').click();
  await expect(a.getByText('2 members')).toBeVisible();

  // Without its requests, A can only get the message the instant that it is pushed.
  await a.route(/\/(sync|rooms\/.*)$/, () => {});
  await send(b, 'Hello from B');
  await expect(bubble(b, 'Hello from B').getByRole('img', { name: 'Sent' })).toBeVisible();
  await expect(bubble(a, 'Hello from B')).toBeVisible();
  await expect(a.getByText('User B', { exact: true })).toBeVisible();
});

test("a message notifies and counts as unread, unless it is one's own or its room is open", async ({
  openPhone,
  server,
}) => {
  const { account, classmate, room } = await classroom(server);
  const { page } = await openPhone({ account });
  await enter(page);
  await expect(page.getByText('2 members')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await say(classmate, room, 'While open');
  await expect(bubble(page, 'While open')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Join with code').click();
  await field(page, 'Room code').fill('ABC');

  await say(account, room, 'From my other phone');
  await say(classmate, room, 'Is it $x^2$?');
  await expect(messagesTab(page)).toHaveAccessibleName('Messages, 1 unread');
  expect(await notifications(page)).toMatchObject([{ title: 'Algebra' }]);
  await banner(page, /Classmate: Is it/).click();
  await expect(field(page, 'Room code')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'New messages' })).toBeVisible();
  await expect(button(page, /^Is it/).locator('svg')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Room code')).toHaveValue('ABC');
  await expect(messagesTab(page)).toHaveAccessibleName('Messages');
});

test('offline, a room reads from the phone, says "Reconnecting…" and sends later', async ({
  openPhone,
  server,
}) => {
  const { account, classmate, room } = await classroom(server);
  await say(classmate, room, 'Earlier');
  const { page } = await openPhone({ account });
  await expect(messagesTab(page)).toHaveAccessibleName('Messages, 1 unread');
  await goOffline(page);
  await page.reload();
  await messagesTab(page).click();
  await expect(button(page, 'Join with code, Offline')).toBeDisabled();
  await enter(page);
  await expect(bubble(page, 'Earlier')).toBeVisible();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await send(page, 'Queued');
  await expect(bubble(page, 'Queued').getByRole('img')).toHaveAccessibleName('Sending');

  await goOnline(page);
  await expect(bubble(page, 'Queued').getByRole('img')).toHaveAccessibleName('Sent');
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});

test('too long a text, a bad photo and a flood are refused, and the text is kept', async ({
  openPhone,
  server,
}) => {
  const { account, room } = await classroom(server);
  const { page } = await openPhone({ account });
  await enter(page);
  const essay = 'x'.repeat(MESSAGE_LENGTH + 1);
  await field(page, 'Message').fill(essay);
  await expect(page.getByText('Use at most 4,000 characters.')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await button(page, 'Back').click();
  await restartAfterTyping(page, account.userId, essay);
  await enter(page);
  await expect(field(page, 'Message')).toHaveValue(essay);

  await field(page, 'Message').fill('One more');
  await button(page, 'Add photo').click();
  await choosePhoto(button(page, 'Files'), Buffer.from('%PDF-1.7\n'), 'sheet.pdf');
  await expect(page.getByText('This is a PDF')).toBeVisible();

  for (let count = 0; count < MESSAGES_PER_MINUTE; count++) await say(account, room, 'Hey');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('Too many messages');
  server.clock.advance(MINUTE);
  await button(page, 'Retry').click();
  await expect(bubble(page, 'One more').getByRole('img')).toHaveAccessibleName('Sent');
});

test('a photo shows its calculator copy before it is sent, and opens full screen', async ({
  openPhone,
  server,
}) => {
  const { account, classmate, room } = await classroom(server);
  const { page } = await openPhone({ account });
  await enter(page);
  await field(page, 'Message').fill('Number');
  await button(page, 'Add photo').click();
  await choosePhoto(button(page, 'Photos'));
  const preview = page.getByAltText('Calculator preview');
  await expect(preview).toHaveJSProperty('naturalWidth', 320);
  expect(await historyOf(classmate, room)).toEqual([]);

  await expect(field(page, 'Caption')).toHaveValue('Number');
  await field(page, 'Caption').fill('Number four');
  await button(page, 'Send').click();
  await expect(bubble(page, 'Number four').getByRole('img')).toHaveAccessibleName('Sent');
  await expect(field(page, 'Message')).toHaveValue('');
  await button(page, 'Your photo').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 800);
});

test('sharing a question sends its photo and text', async ({ openPhone, server }) => {
  const { account, classmate, room } = await classroom(server);
  await account.saveQuestion({ photo: await plainJpeg(), typedText: 'Why is the sky blue?' });
  const { page } = await openPhone({ account });
  await button(page, /Why is the sky blue/).click();
  await button(page, /^Explain,/).click();
  await expect(page.getByRole('tab', { name: 'Concise' })).toBeVisible();
  await button(page, 'More').click();
  await button(page, 'Share to room').click();
  await button(page, 'Algebra').click();
  await button(page, 'Send').click();
  await expect
    .poll(() => historyOf(classmate, room))
    .toMatchObject([{ text: 'Why is the sky blue?', imagePath: expect.stringContaining(room.id) }]);
});

test('history pages back, and a button returns to the latest', async ({ openPhone, server }) => {
  const [account, classmate] = [await server.addAccount(), await server.addAccount()];
  const room = await roomOf([classmate]);
  await fillRoom(server.db, room, classmate, 130);
  await joinRoom(account, room.code);
  const { page } = await openPhone({ account });
  await enter(page);
  await bubble(page, 'Message 130').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -4000);
    expect(await bubble(page, 'Message 1').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });
  await button(page, 'Latest messages').click();
  await expect(bubble(page, 'Message 130')).toBeInViewport();
});

test('a member is reported, blocked and removed, and the last one leaves', async ({
  openPhone,
  server,
}) => {
  const { account, classmate, room } = await classroom(server);
  await say(account, room, 'Typo');
  await say(classmate, room, 'Unkind');
  const { page } = await openPhone({ account });
  await enter(page);
  const choose = async (...labels: string[]) => {
    for (const label of labels) await button(page, label).click();
  };
  await bubble(page, 'Typo').click();
  await choose('Delete message', 'Delete');
  await expect.poll(() => historyOf(classmate, room)).toHaveLength(1);

  await bubble(page, 'Unkind').click();
  await choose('Report message');
  await page.getByRole('radio', { name: 'Bullying' }).click();
  await choose('Report');
  await expect
    .poll(() => listReports(server.db))
    .toContainEqual(expect.objectContaining({ text: 'Unkind', reason: 'bullying' }));

  await bubble(page, 'Unkind').click();
  await choose('Block Classmate', 'Block');
  await expect(page.getByText('Unkind')).toHaveCount(0);

  await choose('Members and code', 'Options for Classmate', 'Remove from room', 'Remove');
  await expect(page.getByText('1 of 50 members')).toBeVisible();
  await choose('Change code', 'Change code');
  await expect(page.getByText(room.code)).toHaveCount(0);
  await choose('Leave room');
  await expect(page.getByRole('dialog')).toContainText('it will be deleted');
  await choose('Leave');
  await expect(page.getByText('No rooms yet')).toBeVisible();
});
