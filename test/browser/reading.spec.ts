import { explain } from '../support/explaining';
import { test } from './questions/puppet';
import { openQuestion } from './questions/steps';
import { button, shown, tab } from './support/controls';
import { addCourse } from './support/courses';
import { expect } from './support/fixtures';

const tex = String.raw;

test('Acceptance 5: the reading view hides marks, typesets math, fits a small phone and runs nothing', async ({
  openPhone,
  ai,
}) => {
  const { page, account } = await openPhone({ viewport: { width: 320, height: 568 } });
  const explained = explain(account, await account.saveQuestion(), 'hint');
  (await ai.next()).answer({
    hint: '## Start here\n\nFind a **common denominator** for $\\frac{1}{2}$.',
    steps: [
      '### Expand\n\n$$a^9+9a^8b+36a^7b^2+84a^6b^3+126a^5b^4+126a^4b^5+84a^3b^6+36a^2b^7+9ab^8+b^9$$',
      tex`<script>document.title = 'ran'</script> ![a chart](/chart.png) [a link](/page) $\href{/page}{x}$`,
    ],
    concise: tex`**So** \(x=\sqrt{2}\).`,
  });
  await explained;
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));
  await openQuestion(page);
  const panel = page.getByRole('tabpanel');
  const marks = /[*#$\\]/;

  await expect(panel.getByRole('img').locator('svg path').first()).toBeVisible();
  await expect(panel.getByRole('heading')).toContainText('Start here');
  await expect(panel.getByText('common denominator')).toHaveCSS('font-weight', /[67]00/);
  await expect(panel).not.toContainText(marks);

  await tab(page, 'Concise').click();
  await expect(panel.getByRole('img', { name: /square root/ })).toBeVisible();
  await expect(panel).not.toContainText(marks);

  await tab(page, 'Full steps').click();
  const pieces = panel.getByRole('img').locator('svg');
  await expect(pieces.first()).toBeVisible();
  await expect(panel).not.toContainText(marks);
  const boxes = await pieces.evaluateAll((all) =>
    all.map((svg) => svg.getBoundingClientRect().toJSON()),
  );
  expect(boxes.reduce((sum, { width }) => sum + width, 0)).toBeGreaterThan(320);
  expect(boxes.filter(({ left, right }) => left < 0 || right > 320)).toEqual([]);

  await button(page, 'Show all').click();
  await expect(panel).toContainText('<script>');
  await panel.getByText('a link').click();
  await expect(panel.locator('script, img, a, [role=link]')).toHaveCount(0);
  await expect(page).not.toHaveTitle('ran');
  expect(requested.filter((url) => /chart\.png|\/page$/.test(url))).toEqual([]);
});

test('an answer says what was checked, what wrote it and where the student slipped', async ({
  openPhone,
  ai,
}) => {
  const { page, account } = await openPhone();
  const courseId = await addCourse(account, 'Algebra');
  const note = { id: crypto.randomUUID(), courseId, text: 'Undo additions first.', updatedAt: 1 };
  await account.write({ type: 'note.create', args: { ...note, useForExplanations: true } });
  const explained = explain(account, await account.saveQuestion({ courseId }), 'hint');
  const follows = { verdict: 'checked', detail: 'Follows from the line before' } as const;
  const unchecked = { verdict: 'unchecked', detail: null } as const;
  (await ai.next()).answer({
    steps: ['Write the equation.', 'Subtract.'],
    checks: { steps: [unchecked, follows], answer: unchecked },
    working: [
      { line: 'x = 11 - 3', check: follows },
      { line: 'x = 9', check: { verdict: 'mismatch', detail: '11 - 3 is 8' } },
      { line: '9 = x', check: follows },
    ],
    caveats: ['photo_not_read'],
  });
  await explained;
  await openQuestion(page);

  const lines = page.getByRole('listitem', { name: /^Line/ });
  await expect(shown(page, 'The first slip is in line 2.')).toBeVisible();
  await expect(lines.nth(1)).not.toContainText('8');
  await expect(lines.nth(2)).not.toContainText('Checked');
  await expect(shown(page, 'The photo was not read.')).toBeVisible();
  await expect(shown(page, 'Written by the AI model test-model')).toBeVisible();
  await expect(shown(page, note.text)).toBeVisible();

  await button(page, 'Still stuck? Go step by step').click();
  await button(page, 'Show all').click();
  await expect(lines.nth(1)).toContainText('11 - 3 is 8');
  await expect(page.getByRole('tabpanel').getByText(/checked/i)).toHaveText([
    'Not checked',
    'Checked: Follows from the line before',
    'Not checked',
  ]);
});
