import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { APP, codegen, PLATFORMS, reactNative, type PhonePlatform } from './toolchain';

const PACKAGES = path.join(APP, '../node_modules');
const GRADLE_FILES = ['android/settings.gradle', 'android/app/build.gradle'];

interface Manifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

interface Autolinking {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> }>;
}

async function manifestIn(folder: string): Promise<Manifest> {
  return JSON.parse(await readFile(path.join(folder, 'package.json'), 'utf8')) as Manifest;
}

async function nativeLibraries(): Promise<string[]> {
  const { dependencies } = await manifestIn(APP);
  return Object.keys(dependencies).filter((name) =>
    existsSync(path.join(PACKAGES, name, 'android')),
  );
}

export async function checkAutolinking(): Promise<string> {
  const { dependencies } = JSON.parse(await reactNative('config')) as Autolinking;
  const libraries = await nativeLibraries();
  for (const name of libraries) {
    for (const platform of PLATFORMS) {
      assert(dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}.`);
    }
  }
  return `autolinking: ${libraries.length} native libraries on both platforms`;
}

export async function checkCodegen(folder: string): Promise<string> {
  const manifests = (await nativeLibraries()).map((name) => manifestIn(path.join(PACKAGES, name)));
  const specs = (await Promise.all(manifests)).flatMap((each) => each.codegenConfig?.name ?? []);
  for (const platform of PLATFORMS) {
    const output = path.join(folder, `codegen-${platform}`);
    await codegen(platform, output);
    const made = (await readdir(output, { recursive: true })).map((file) => path.parse(file).name);
    for (const spec of specs) {
      assert(made.includes(spec), `Codegen made nothing for ${spec} on ${platform}.`);
    }
  }
  return `codegen: ${specs.length} specs on both platforms`;
}

export async function checkGradlePaths(): Promise<string> {
  for (const name of GRADLE_FILES) {
    const file = path.join(APP, name);
    const paths = (await readFile(file, 'utf8')).match(/(\.\.\/)+node_modules[^"']*/g);
    assert(paths, `${name} does not say where node_modules is.`);
    for (const target of paths) {
      assert(
        existsSync(path.join(file, '..', target)),
        `${name} names ${target}, which is missing.`,
      );
    }
  }
  return 'gradle: every path into node_modules exists';
}
