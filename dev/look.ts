import { themes, type ColorName } from '@sqo/app/ui/theme';

/** Gives style sheets the app's typeface and colours, as `var(--face)`, `var(--accent)` and so on. */
export function applyLook(): void {
  const { style } = document.documentElement;
  const { light, dark } = themes;
  style.colorScheme = 'light dark';
  style.setProperty(
    '--face',
    '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif',
  );
  for (const name of Object.keys(light.colors) as ColorName[]) {
    style.setProperty(`--${name}`, `light-dark(${light.colors[name]}, ${dark.colors[name]})`);
  }
}
