import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const APP = path.join(import.meta.dirname, '..');
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function folderOf(name: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));
}

async function run(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(program, args, { cwd: APP, maxBuffer: Infinity });
  return stdout;
}

export function reactNative(...args: string[]): Promise<string> {
  return run(process.execPath, [path.join(folderOf('react-native'), 'cli.js'), ...args]);
}

/** The script behind `react-native codegen`, which alone can be kept from writing to node_modules. */
export function codegen(platform: PhonePlatform, output: string): Promise<string> {
  return run(process.execPath, [
    path.join(folderOf('react-native'), 'scripts/generate-codegen-artifacts.js'),
    `--path=${APP}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
    '--forceOutputPath',
  ]);
}

export function hermesc(...args: string[]): Promise<string> {
  const program = HERMESC[process.platform] ?? 'linux64-bin/hermesc';
  return run(path.join(folderOf('hermes-compiler'), 'hermesc', program), args);
}
