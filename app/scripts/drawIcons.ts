import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { APP } from './toolchain';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/StudyQuestionOrganizer/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** How much of the drawing, around its centre, each kind of icon shows. */
const SPAN = { adaptive: 108, launcher: 72, notification: 52 };
const PAPER = '<use href="#paper"/>';
const MARK = '<use href="#mark"/>';
const TILE = `<clipPath id="tile"><rect x="18" y="18" width="72" height="72" rx="16"/></clipPath>
  <g clip-path="url(#tile)">${PAPER}${MARK}</g>`;

const source = await readFile(path.join(APP, 'icon.svg'), 'utf8');

function draw(layers: string, span: number, pixels: number): Sharp {
  const edge = (SPAN.adaptive - span) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${edge} ${edge} ${span} ${span}"><defs>${source}</defs>${layers}</svg>`;
  return sharp(Buffer.from(svg));
}

async function save(name: string, icon: Sharp): Promise<void> {
  const file = path.join(APP, name);
  await mkdir(path.dirname(file), { recursive: true });
  await icon.png({ compressionLevel: 9 }).toFile(file);
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await save(`${launcher}.png`, draw(TILE, SPAN.launcher, 48 * scale));
  await save(`${launcher}_paper.png`, draw(PAPER, SPAN.adaptive, 108 * scale));
  await save(`${launcher}_mark.png`, draw(MARK, SPAN.adaptive, 108 * scale));
  await save(
    `${ANDROID}/drawable-${density}/ic_notification.png`,
    draw(MARK, SPAN.notification, 24 * scale),
  );
}

// The App Store refuses a main icon with an alpha channel. The dark one gets the system's ground.
const appIcon = `${IOS}/AppIcon.appiconset/icon`;
await save(`${appIcon}.png`, draw(PAPER + MARK, SPAN.launcher, 1024).removeAlpha());
await save(`${appIcon}-dark.png`, draw(MARK, SPAN.launcher, 1024));
for (const scale of [2, 3]) {
  await save(
    `${IOS}/LaunchIcon.imageset/icon@${scale}x.png`,
    draw(TILE, SPAN.launcher, 96 * scale),
  );
}
