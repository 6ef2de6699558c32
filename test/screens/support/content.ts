import type { Page } from '@playwright/test';
import { outcomeOf } from '../../support/explaining';
import { photographedPage } from '../../support/pictures';
import type { TestServer } from '../../support/server';
import type { TestUser } from '../../support/user';

/** Each is at or near its limit. */
export const LONG = {
  email: 'second.year.evening.student@mathematics.example.org',
  name: 'Night owl from the back row',
  course: 'Electromagnetism and thermodynamics, second year (advanced)',
  room: 'Thursday evening trigonometry and precalculus study circle',
  device: 'Graphing calculator in the blue backpack',
  word: 'pneumonoultramicroscopicsilicovolcanocon',
  note: 'We solve by factoring, and use $x=\\frac{-b\\pm\\sqrt{b^2-4ac}}{2a}$ only as a check.',
};

export function newStudent(server: TestServer): Promise<TestUser> {
  return server.signUp(LONG.email);
}

/** Saves a question and asks for its explanation, however that ends. Returns its id. */
export async function asked(
  student: TestUser,
  typedText: string,
  { courseId, photo }: { courseId?: string; photo?: boolean } = {},
): Promise<string> {
  const picture = photo ? await photographedPage(typedText) : undefined;
  const id = await student.saveQuestion({ typedText, courseId, photo: picture });
  await outcomeOf(student, id);
  return id;
}

/** From now on the server refuses this kind of write, as one older than the app would. */
export async function refuseWrites(page: Page, type: string): Promise<void> {
  await page.route('**/sync', (route) =>
    route.fallback({ postData: route.request().postData()?.replaceAll(type, 'unknown.write') }),
  );
}
