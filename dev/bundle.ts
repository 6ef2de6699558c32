import { rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { build, type InlineConfig, type Rolldown } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** Each process has its own, so that tests can run beside the dev server. It goes when they end. */
function ownFolder(): string {
  const folder = here(`dist/${process.pid}`);
  process.once('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

function configFor(outDir: string): InlineConfig {
  return {
    configFile: false,
    envDir: false,
    root: here('.'),
    base: '/dev/',
    logLevel: 'warn',
    clearScreen: false,
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false', global: 'globalThis' },
    oxc: { jsx: { development: false } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      // Libraries keep their own web renderers in `.web.*` files. The project has none.
      extensions: [...EXTENSIONS.map((extension) => `.web${extension}`), ...EXTENSIONS],
    },
    worker: { format: 'es' },
    build: {
      outDir,
      // A page that is open during a rebuild still needs the earlier files.
      emptyOutDir: false,
      // It never leaves this machine, and so stack traces read well without source maps.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: { page: here('index.html'), phone: here('phone/index.html') },
        checks: { pluginTimings: false, moduleLevelDirective: false },
      },
    },
  };
}

/** Builds the dev page and the phone page, and returns their folder. */
export async function buildBundle(): Promise<string> {
  const folder = ownFolder();
  await build(configFor(folder));
  return folder;
}

export interface WatchedBundle {
  folder: string;
  /** Settles with the first build. */
  ready: Promise<void>;
  /** Changes with each build that succeeds. */
  version(): number;
  close(): Promise<void>;
}

export async function watchBundle(): Promise<WatchedBundle> {
  const folder = ownFolder();
  const config = configFor(folder);
  const watcher = (await build({
    ...config,
    build: { ...config.build, watch: { exclude: /node_modules/ } },
  })) as Rolldown.RolldownWatcher;

  let version = 0;
  const ready = new Promise<void>((resolve, reject) => {
    watcher.on('event', (event) => {
      if (event.code === 'ERROR') reject(event.error);
      if (event.code !== 'BUNDLE_END') return;
      version = Date.now();
      resolve();
    });
  });
  return { folder, ready, version: () => version, close: () => watcher.close() };
}
