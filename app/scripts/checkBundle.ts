import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { APP, hermesc, reactNative, type PhonePlatform } from './toolchain';

const SHIPPED =
  /^(app\/(index\.js|app\.json|src\/)|domain\/src\/|typeset\/dist\/|(\w+\/)?node_modules\/)/;
const NEVER_SHIPPED = [
  /\.test\.tsx?$/,
  /node_modules\/react-native-web\//,
  // MathJax comes only inside the typeset page.
  /node_modules\/@mathjax\//,
  // Its entry points share chunks, and the engine's own are reached only through the other entries.
  /node_modules\/@cortex-js\/compute-engine\/(?!.*\/(latex-syntax\.js|chunks\/))/,
];
const ALWAYS_SHIPPED = ['app/src/App.tsx', 'app/src/native/platform.ts', 'typeset/dist/page.js'];

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function sourcesOf(map: SourceMap): string[] {
  return map.sections?.flatMap((section) => sourcesOf(section.map)) ?? map.sources ?? [];
}

/** Makes and compiles a release bundle in `folder`, checks what is in it, and describes it. */
export async function checkBundle(platform: PhonePlatform, folder: string): Promise<string> {
  const bundle = path.join(folder, `${platform}.js`);
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--max-workers=${availableParallelism()}`,
  );

  const files = sourcesOf(JSON.parse(await readFile(`${bundle}.map`, 'utf8')) as SourceMap)
    .filter((source) => source !== '__prelude__')
    .map((source) => path.relative(path.dirname(APP), source).replaceAll(path.sep, '/'));
  const strays = files.filter(
    (file) => !SHIPPED.test(file) || NEVER_SHIPPED.some((pattern) => pattern.test(file)),
  );
  assert(strays.length === 0, `The ${platform} bundle must not hold:\n${strays.join('\n')}`);
  for (const file of ALWAYS_SHIPPED) {
    assert(files.includes(file), `The ${platform} bundle lacks ${file}.`);
  }

  // A release is also optimised, which takes much longer and finds no further errors.
  await hermesc('-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle);
  const megabytes = (await stat(`${bundle}.hbc`)).size / 1e6;
  return `${platform}: ${files.length} modules, all of the product, compile to ${megabytes.toFixed(1)} MB unoptimised`;
}
