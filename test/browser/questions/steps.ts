import type { Locator, Page } from '@playwright/test';
import type { TestUser } from '../../support/user';
import { choosePhoto, expect } from '../support/fixtures';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Screens below the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const explainButton = (page: Page) => button(page, /^Explain( again)?,/);

export const questionRows = (page: Page) => button(page, /Saved|Explaining|Explained|Failed/);

export const textbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const questionsOf = async (account: TestUser) => [
  ...(await account.fetchAll()).questions.values(),
];

export async function createCourse(account: TestUser, name: string) {
  const id = crypto.randomUUID();
  await account.write({ type: 'course.create', args: { id, name, color: 'blue', createdAt: 1 } });
  return id;
}

/** From the Questions tab to Review. */
export async function review(page: Page, photo?: Buffer) {
  await button(page, 'Add question').click();
  await choosePhoto(button(page, 'Photos'), photo);
  await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
}

/** From the Questions tab to the first question in it. */
export async function openQuestion(page: Page) {
  await questionRows(page).first().click();
  await expect(button(page, 'More')).toBeVisible();
}

export async function chooseFromMenu(page: Page, item: string) {
  await button(page, 'More').click();
  await button(page, item).click();
}
