import { once } from 'node:events';

export default async function stopServer() {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}
