import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Site } from './server';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Its JSON log lines. */
  logs: string[];
  /** As a crash would. */
  kill(): Promise<unknown>;
  /** As a service manager would. Gives the exit code. */
  stop(): Promise<number | null>;
}

/** The production server, as `npm start` runs it, on a port of its own. It has no model unless `env` names one. */
export async function startServerProcess(
  site: Pick<Site, 'env'>,
  env: Record<string, string> = {},
): Promise<ServerProcess> {
  const own = { HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', MODEL_URL: '', MODEL_NAME: '' };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: { ...process.env, ...own, ...site.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const logs: string[] = [];
  let complaint = '';
  child.stderr.on('data', (text: Buffer) => (complaint += text.toString()));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logs.push(line);
      const address = /listening at (http:[^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then((code) => reject(new Error(`The server exited with ${code}: ${complaint}`)));
  });
  const end = (signal: NodeJS.Signals) => {
    child.kill(signal);
    return exited;
  };
  return { url, logs, pid: child.pid!, kill: () => end('SIGKILL'), stop: () => end('SIGTERM') };
}
