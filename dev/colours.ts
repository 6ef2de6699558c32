import { themes, type ColorName } from '@sqo/app/ui/theme';

/** Gives style sheets the app's colours, as `var(--accent)` and so on. */
export function applyColours(): void {
  const { style } = document.documentElement;
  const { light, dark } = themes;
  style.colorScheme = 'light dark';
  for (const name of Object.keys(light.colors) as ColorName[]) {
    style.setProperty(`--${name}`, `light-dark(${light.colors[name]}, ${dark.colors[name]})`);
  }
}
