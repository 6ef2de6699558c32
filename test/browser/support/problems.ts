import type { BrowserContext } from '@playwright/test';

/** Reports each uncaught error, and each request that goes anywhere but to the given servers. */
export async function watchForProblems(
  context: BrowserContext,
  serverUrls: string[],
  report: (problem: string) => void,
): Promise<void> {
  const hosts = serverUrls.map((url) => new URL(url).host);
  function check(request: { url(): string }): void {
    const { host } = new URL(request.url());
    if (host && !hosts.includes(host)) report(`A request left the app: ${request.url()}`);
  }
  context.on('request', check);
  context.on('page', (page) => page.on('websocket', check));
  context.on('weberror', (event) => report(`Page error: ${event.error().stack || event.error()}`));
  // What the page's policy stops would get through on a phone.
  await context.addInitScript(`addEventListener('securitypolicyviolation', ({ blockedURI }) =>
    reportError(new Error('The page tried to load ' + blockedURI)))`);
}
