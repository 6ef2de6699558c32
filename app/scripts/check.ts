import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkBundle } from './checkBundle';
import { checkAutolinking, checkCodegen, checkGradlePaths } from './checkNative';
import { PLATFORMS } from './toolchain';

async function report(check: Promise<string>): Promise<void> {
  try {
    console.log(`ok      ${await check}`);
  } catch (error) {
    console.error(`FAILED  ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}

const folder = await mkdtemp(path.join(tmpdir(), 'check-phone-'));
await Promise.all([checkGradlePaths(), checkAutolinking(), checkCodegen(folder)].map(report));
// One at a time, since each rebuilds the typeset page and uses every core.
for (const platform of PLATFORMS) await report(checkBundle(platform, folder));
await rm(folder, { recursive: true });
