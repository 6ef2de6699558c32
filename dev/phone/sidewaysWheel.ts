function scrollSideways(this: HTMLElement, event: WheelEvent): void {
  if (event.deltaX !== 0 || event.ctrlKey) return;
  const before = this.scrollLeft;
  this.scrollLeft += event.deltaY;
  if (this.scrollLeft !== before) event.preventDefault();
}

/**
 * A mouse cannot swipe, so its wheel moves a row of chips or a wide formula until that ends.
 * Only such a row gets the listener, since all scrolling under it has to wait for it.
 */
export function offerSidewaysWheel(pointerOver: PointerEvent): void {
  pointerOver
    .composedPath()
    .filter((target) => target instanceof HTMLElement)
    .find((element) => getComputedStyle(element).overflow === 'auto hidden')
    ?.addEventListener('wheel', scrollSideways, { passive: false });
}
