import type { Page } from '@playwright/test';
import type { TestUser } from '../../support/user';
import { button } from '../support/controls';
import { choosePhoto, expect } from '../support/fixtures';

export const explainButton = (page: Page) => button(page, /^Explain( again)?,/);

export const questionRows = (page: Page) => button(page, /Saved|Explaining|Explained|Failed/);

export const questionsOf = async (account: TestUser) => [
  ...(await account.fetchAll()).questions.values(),
];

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

export async function openEditor(page: Page): Promise<void> {
  await button(page, 'Add question').click();
  await button(page, 'Type a question').click();
}

export async function chooseFromMenu(page: Page, item: string) {
  await button(page, 'More').click();
  await button(page, item).click();
}
