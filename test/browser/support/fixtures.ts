import { test as base, expect, type Page } from '@playwright/test';
import type { TestServer, TestServerOptions } from '../../support/server';
import type { TestUser } from '../../support/user';
import { startAppServer } from './appServer';
import { openPhonePage, type PhoneOptions } from './phone';

export { expect };
export * from './actions';

/** Signed in to the given account, or else to a new one; signed out with `account: null`. */
export interface OpenPhone {
  (options: PhoneOptions & { account: null }): Promise<{ page: Page }>;
  (options?: PhoneOptions & { account?: TestUser }): Promise<{ page: Page; account: TestUser }>;
}

interface TestFixtures {
  /** With `test.use({ serverOptions })`, each test has a server of its own. */
  serverOptions: TestServerOptions | undefined;
  server: TestServer;
  /** Fails the test at its end, and closes its pages. */
  onProblem: (problem: string) => void;
  openPhone: OpenPhone;
}

export const test = base.extend<TestFixtures, { sharedServer: () => Promise<TestServer> }>({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      let started: Promise<TestServer> | undefined;
      await use(() => (started ??= startAppServer()));
      await (await started)?.close();
    },
    { scope: 'worker' },
  ],

  serverOptions: [undefined, { option: true }],

  async server({ sharedServer, serverOptions }, use) {
    const server = await (serverOptions ? startAppServer(serverOptions) : sharedServer());
    await use(server);
    const release = server.fake.hold();
    release();
    if (serverOptions) return server.close();
    server.fake.failing = false;
    server.fake.requests.length = 0;
    server.logs.length = 0;
    server.clock.set(Date.now());
  },

  async onProblem({ browser }, use, testInfo) {
    const problems: string[] = [];
    await use((problem) => void problems.push(problem));
    // Playwright's own "only-on-failure" takes a screenshot of every page, and discards most.
    const pages = testInfo.errors.length
      ? browser.contexts().flatMap((context) => context.pages())
      : [];
    await Promise.allSettled(
      pages.map((page, index) =>
        page.screenshot({ path: testInfo.outputPath(`test-failed-${index + 1}.png`) }),
      ),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(problems, 'page errors and stray requests').toEqual([]);
  },

  async openPhone({ browser, server, onProblem }, use) {
    await use((async (options: PhoneOptions = {}) => {
      const account = options.account === undefined ? await server.signUp() : options.account;
      const page = await openPhonePage(browser, server.url, { onProblem, ...options, account });
      return { page, account };
    }) as OpenPhone);
  },
});
