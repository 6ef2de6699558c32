import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

declare global {
  var serverProcess: ChildProcess;
}

/** The real server, in a process of its own: Jest would load it as if it were the app. */
export default async function startServer() {
  const server = fork(`${__dirname}/server.mts`, { execArgv: ['--import', 'tsx'] });
  const [url] = await Promise.race([once(server, 'message'), once(server, 'exit')]);
  if (typeof url !== 'string') throw new Error('The test server did not start.');
  globalThis.serverProcess = server;
  process.env.TEST_SERVER_URL = url;
}
