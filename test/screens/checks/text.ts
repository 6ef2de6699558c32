import type { Survey } from './survey';

/** Text that is cut off, or has left the button or panel that it is on, however one scrolls. */
export function clippedText({ marks }: Survey): string[] {
  const SLACK = 1.5;
  const axes = [
    ['left', 'right', 'overflowX', 'scrollLeft'],
    ['top', 'bottom', 'overflowY', 'scrollTop'],
  ] as const;
  return marks
    .filter(({ element, box }) =>
      axes.some(([start, end, overflow, scrolled]) => {
        let inner = box;
        for (let holder = element; holder !== document.body; holder = holder.parentElement!) {
          const style = getComputedStyle(holder);
          const unbounded =
            style[overflow] === 'visible' &&
            style.position !== 'fixed' &&
            style.backgroundColor === 'rgba(0, 0, 0, 0)';
          if (unbounded) continue;
          const outer = holder.getBoundingClientRect();
          if (/auto|scroll/.test(style[overflow])) {
            if (inner[start] + holder[scrolled] < outer[start] - SLACK) return true;
            if (start === 'top' && outer.height < box.height - SLACK) return true;
            inner = outer;
          } else if (inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK) {
            return true;
          }
        }
        return false;
      }),
    )
    .map(({ name }) => `Clipped: ${name}`);
}

/** Text on other text. What scrolls apart, or passes by as a toast does, is not counted. */
export function overlappingText({ marks, scrollers }: Survey): string[] {
  const SLACK = 3;
  const layers = new Map<Element | undefined, typeof marks>();
  for (const mark of marks) {
    const status = mark.element.closest('[role="status"]');
    if (status && getComputedStyle(status).pointerEvents === 'none') continue;
    const layer = scrollers.findLast((scroller) => scroller.contains(mark.element));
    layers.set(layer, [...(layers.get(layer) ?? []), mark]);
  }
  const meet = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;
  return [...layers.values()].flatMap((layer) =>
    layer.flatMap((mark, index) =>
      layer
        .slice(index + 1)
        .filter((other) => meet(mark.box, other.box))
        .map((other) => `Overlap: ${mark.name} / ${other.name}`),
    ),
  );
}

/** A word broken across lines by a narrow column, though the screen has ample room for it. */
export function squeezedWords({ texts }: Survey): string[] {
  const range = document.createRange();
  return texts.flatMap((text) =>
    [...text.data.matchAll(/[\p{Script=Latin}\d]{2,}/gu)]
      .filter(({ 0: word, index }) => {
        // An address or a code has no spaces to break at.
        if (/\S/.test(text.data[index - 1] ?? '')) return false;
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const parts = [...range.getClientRects()].filter(({ width }) => width > 0);
        const width = parts.reduce((sum, part) => sum + part.width, 0);
        return parts.length > 1 && width < 0.6 * innerWidth;
      })
      .map(([word]) => `Squeezed: ${word}`),
  );
}

/** A formula that a screen reader would skip or spell out as TeX, and TeX shown as it was written. */
export function unspokenMath({ formulaPieces, texts }: Survey): string[] {
  const TEX = /\\[a-z]{2}|[\^_]\{/;
  const unspoken = formulaPieces.filter((piece) => {
    // Of a formula that wraps within a sentence, the first part speaks for all.
    let part = piece.closest('[role="img"], [aria-hidden]');
    while (part?.ariaHidden) part = part.previousSibling as Element | null;
    return !part?.ariaLabel || TEX.test(part.ariaLabel);
  });
  return [
    ...unspoken.map(() => 'Unspoken: a formula has no label in words'),
    ...texts.filter(({ data }) => TEX.test(data)).map(({ data }) => `Raw TeX: ${data}`),
  ];
}
