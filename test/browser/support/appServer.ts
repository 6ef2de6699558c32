import { buildBundle } from '../../../dev/bundle';
import { pageRoutes } from '../../../dev/routes/pages';
import { startTestServer, type TestServer, type TestServerOptions } from '../../support/server';

/** A test server that serves the app too. Outside a Playwright run it builds the app first. */
export async function startAppServer(options: TestServerOptions = {}): Promise<TestServer> {
  const folder = (process.env.TEST_BUNDLE ??= await buildBundle());
  return startTestServer({
    ...options,
    async extend(server) {
      await server.app.register(pageRoutes, { folder });
      await options.extend?.(server);
    },
  });
}
