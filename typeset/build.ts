import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const { outputFiles } = await build({
  entryPoints: [fileURLToPath(new URL('src/pageScript.ts', import.meta.url))],
  bundle: true,
  minify: true,
  target: ['safari15', 'chrome90'],
  write: false,
});

const page = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'">
<script>${outputFiles.map((file) => file.text).join('')}</script>`;

const dist = new URL('dist/', import.meta.url);
await mkdir(dist, { recursive: true });
await writeFile(new URL('page.js', dist), `export const page = ${JSON.stringify(page)};\n`);
