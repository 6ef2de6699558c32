import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const PROGRAMS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function chromiumOptions(): LaunchOptions {
  const { CHROMIUM_PATH } = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : PROGRAMS)
    .map((program) => which.sync(program, { nothrow: true }))
    .find((path) => path !== null);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.');
  }
  return {
    executablePath,
    args: ['--use-fake-device-for-media-stream', '--disable-gpu', '--disable-quic'],
  };
}
