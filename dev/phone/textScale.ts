import { create } from 'zustand';
import { switches } from '../switches';

/** The line height of `.text-probe`. */
const PROBE_HEIGHT = 100;

/** Applies the text size switch. The hook gives the size measured, whatever has set it. */
export function followTextScale(): () => number {
  const probe = Object.assign(document.createElement('div'), { className: 'text-probe' });
  probe.append(Object.assign(document.createElement('div'), { dir: 'auto' }));
  document.body.append(probe);
  const measure = (): number => probe.offsetHeight / PROBE_HEIGHT;

  function apply(): void {
    const { textScale } = switches.getState();
    const { classList, style } = document.documentElement;
    style.setProperty('text-size-adjust', textScale === 1 ? null : `${textScale * 100}%`);
    style.setProperty('--text-zoom', String(textScale));
    classList.remove('zoomed-text');
    // Only mobile browsers heed text-size-adjust. Zooming comes close: it enlarges padding too.
    classList.toggle('zoomed-text', textScale !== 1 && measure() === 1);
  }
  apply();
  switches.subscribe((now, before) => now.textScale !== before.textScale && apply());

  const useTextScale = create(measure);
  new ResizeObserver(() => useTextScale.setState(measure())).observe(probe);
  return useTextScale;
}
