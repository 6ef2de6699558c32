import type { Survey } from './survey';

/** Controls that a thumb cannot hit: too small, out of reach of scrolling, or covered. */
export function unreachableControls({ controls, scrollers }: Survey): string[] {
  const TARGET = 44;
  const places = scrollers.map(({ scrollLeft, scrollTop }) => [scrollLeft, scrollTop] as const);
  const middleOf = (element: Element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [x + width / 2, y + height / 2] as const;
  };

  const faults = controls.flatMap((control) => {
    const name = (control.ariaLabel ?? control.textContent).slice(0, 40);
    const { width, height } = control.getBoundingClientRect();
    // A switch is the system's own, and its words can be tapped too.
    if (Math.min(width, height) < TARGET - 0.5 && control.role !== 'switch') {
      return `Too small: ${name}`;
    }
    // Not `scrollIntoView`, which also scrolls what a finger cannot.
    for (const scroller of scrollers.filter((each) => each.contains(control)).reverse()) {
      const [[x, y], [toX, toY]] = [middleOf(control), middleOf(scroller)];
      const { overflowX, overflowY } = getComputedStyle(scroller);
      scroller.scrollBy(overflowX === 'hidden' ? 0 : x - toX, overflowY === 'hidden' ? 0 : y - toY);
    }
    const hit = document.elementFromPoint(...middleOf(control));
    if (!hit) return `Out of reach: ${name}`;
    const letsTapsThrough = control.ariaDisabled === 'true' && hit.contains(control);
    return control.contains(hit) || letsTapsThrough ? [] : `Covered: ${name}`;
  });

  scrollers.forEach((scroller, index) => {
    [scroller.scrollLeft, scroller.scrollTop] = places[index]!;
  });
  return faults;
}
