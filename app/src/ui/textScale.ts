import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import { typeScale, type TextVariant } from './theme';

/** Body stops at iOS's own largest size. Beyond these, everyday words break on a small phone. */
const LARGEST_FONT_SIZE: Record<TextVariant, number> = {
  title: 53,
  heading: 48,
  body: 53,
  label: 45,
  detail: 45,
  caption: 40,
  tab: 11,
};

/** How far text grows in bars that never scroll away, so that they leave room for the content. */
export const BAR_TEXT_SCALE = 1.3;

/** The system's text size, 1 being the default. The system enlarges text by itself. */
export const TextScaleContext = createContext(1);

/** Limits how far the text and icons inside it grow: `<MaxTextScale value={2}>`. */
export const MaxTextScale = createContext(Infinity);

/** How much text of this variant is enlarged here. Icons and math follow it. */
export function useTextScale(variant: TextVariant = 'body'): number {
  return Math.min(
    useContext(TextScaleContext),
    useContext(MaxTextScale),
    LARGEST_FONT_SIZE[variant] / typeScale[variant].fontSize,
  );
}

/** Whether text is so large that things side by side should go one below the other. */
export function useLargeText(): boolean {
  return useTextScale() >= 1.5;
}

/**
 * The style that comes out at `useTextScale` once the system has enlarged it.
 * Unlike `maxFontSizeMultiplier`, this also holds in a browser.
 */
export function useFont(variant: TextVariant): TextStyle {
  const font = typeScale[variant];
  const share = useTextScale(variant) / useContext(TextScaleContext);
  if (share === 1) return font;
  return { ...font, fontSize: font.fontSize * share, lineHeight: font.lineHeight * share };
}
