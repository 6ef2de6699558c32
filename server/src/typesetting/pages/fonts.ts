import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';
import type { TextSpan } from '@sqo/domain/reading/blocks';

const { resolve } = createRequire(import.meta.url);

/** What Noto Sans itself draws: Latin, Greek, Cyrillic and punctuation. */
const BEYOND_NOTO_SANS = /[^ -\u03e1\u0400-\u052f\u1e00-\u1eff\u2000-\u2064]/;

/** Any other character is drawn in the first of these that has it. The canvas emboldens them. */
const FALLBACKS = {
  NotoSansArabic: 'noto-sans-arabic',
  NotoSansHebrew: 'noto-sans-hebrew',
  NotoSansDevanagari: 'noto-sans-devanagari',
  NotoSansBengali: 'noto-sans-bengali',
  NotoSansTamil: 'noto-sans-tamil',
  NotoSansTelugu: 'noto-sans-telugu',
  NotoSansThai: 'noto-sans-thai',
  NotoSansMath: 'noto-sans-math',
  NotoSansSC: 'noto-sans-sc',
  NotoSansKR: 'noto-sans-kr',
  NotoSansSymbols2: 'noto-sans-symbols-2',
  NotoEmoji: 'noto-emoji',
};

/** The canvas font for a text. Its files are loaded when they are first needed. */
export function fontOf({ text, bold, italic }: Omit<TextSpan, 'kind'>, size: number): string {
  const face = `${bold ? '700Bold' : '400Regular'}${italic ? '_Italic' : ''}`;
  const fallbacks = BEYOND_NOTO_SANS.test(text) ? Object.entries(FALLBACKS) : [];
  const families = [
    load('NotoSans', 'noto-sans', face),
    ...fallbacks.map(([family, name]) => load(family, name, '400Regular')),
  ];
  return `${bold ? 'bold ' : ''}${Math.round(size)}px ${families.join(', ')}`;
}

const loaded = new Set<string>();

/** Each face is a family of its own, since the canvas takes the last one given a name. */
function load(family: string, name: string, face: string): string {
  const alias = `${family}_${face}`;
  if (!loaded.has(alias)) {
    GlobalFonts.registerFromPath(resolve(`@expo-google-fonts/${name}/${face}/${alias}.ttf`), alias);
    loaded.add(alias);
  }
  return alias;
}
