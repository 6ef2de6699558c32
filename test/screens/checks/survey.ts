/** One line of a text, or one piece of a formula. */
export interface Mark {
  name: string;
  element: Element;
  box: DOMRect;
}

export interface Survey {
  /** The dialog in front, or else the app. */
  root: Element;
  texts: Text[];
  marks: Mark[];
  controls: HTMLElement[];
  formulaPieces: Element[];
  scrollers: Element[];
}

/** What the user faces now. Like the checks that take its result, it runs inside the page. */
export function survey(): Survey {
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.getElementById('root')!;
  // A tab that is not chosen lies behind the others, and a long list parks spare rows far away.
  const behind = [...root.querySelectorAll('div[aria-hidden="true"]')].filter((element) =>
    [element, element.parentElement!].some((layer) => getComputedStyle(layer).zIndex === '-1'),
  );
  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) &&
    element.getBoundingClientRect().top > -1e6 &&
    !behind.some((layer) => layer.contains(element));
  const all = <Found extends Element>(selector: string) =>
    [...root.querySelectorAll<Found>(selector)].filter(shown);

  const texts: Text[] = [];
  for (const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT); walker.nextNode();) {
    const text = walker.currentNode as Text;
    if (text.parentElement instanceof HTMLTextAreaElement) continue;
    if (/[^\s\p{Cf}]/u.test(text.data) && shown(text.parentElement!)) texts.push(text);
  }

  const marks: Mark[] = [];
  const range = document.createRange();
  for (const text of texts) {
    const lines: DOMRect[] = [];
    // Word by word, since the space at the end of a line may hang over the edge.
    for (const { 0: word, index } of text.data.matchAll(/\S+/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      for (const { x, y, width, height } of range.getClientRects()) {
        // A font's box is taller than its letters.
        const box = new DOMRect(x, y + height * 0.2, width, height * 0.65);
        const line = lines.at(-1);
        if (line?.y === box.y) line.width = box.right - line.x;
        else lines.push(box);
      }
    }
    const name = text.data.trim().slice(0, 40);
    marks.push(...lines.map((box) => ({ name, box, element: text.parentElement! })));
  }

  // Any other drawing is hidden from screen readers, or is an icon, which has a stroke.
  const formulaPieces = all('svg').filter(
    (svg) => svg.closest('[dir]:not(html)') || !svg.closest('[aria-hidden], [stroke]'),
  );
  for (const element of formulaPieces) {
    const name = element.closest('[role="img"]')?.ariaLabel?.slice(0, 40) ?? 'a formula';
    marks.push({ name, element: element.parentElement!, box: element.getBoundingClientRect() });
  }

  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  return {
    root,
    texts,
    marks,
    formulaPieces,
    controls: all(`input, textarea, ${roles.map((role) => `[role="${role}"]`).join()}`),
    scrollers: [...root.querySelectorAll('div')].filter(
      (element) =>
        (element.scrollHeight > element.clientHeight ||
          element.scrollWidth > element.clientWidth) &&
        /auto|scroll/.test(getComputedStyle(element).overflow) &&
        shown(element),
    ),
  };
}
