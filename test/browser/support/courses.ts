import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TestUser } from '../../support/user';

/** Returns its id. Each note is newer than the one before. */
export async function addCourse(user: TestUser, name: string, ...notes: string[]): Promise<string> {
  const courseId = randomUUID();
  const createdAt = Date.now() - 60_000;
  await user.write({
    type: 'course.create',
    args: { id: courseId, name, color: 'blue', createdAt },
  });
  for (const [index, text] of notes.entries()) {
    await user.write({
      type: 'note.create',
      args: {
        id: randomUUID(),
        courseId,
        text,
        useForExplanations: true,
        updatedAt: createdAt + index,
      },
    });
  }
  return courseId;
}

export async function openCourse(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Courses' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name} \\d+ question`) }).click();
}
