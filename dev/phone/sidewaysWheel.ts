/** A mouse cannot swipe, so its wheel moves a row of chips or a wide formula until that ends. */
export function turnWheelSideways(event: WheelEvent): void {
  if (event.deltaX !== 0 || event.ctrlKey) return;
  const row = event
    .composedPath()
    .filter((target) => target instanceof HTMLElement)
    .find((element) => getComputedStyle(element).overflow === 'auto hidden');
  if (!row) return;
  const before = row.scrollLeft;
  row.scrollLeft += event.deltaY;
  if (row.scrollLeft !== before) event.preventDefault();
}
