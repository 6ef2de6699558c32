const SLICE_MS = 5;

/** Repeats `step` until it returns false, with pauses for touches and frames. Returns a way to stop. */
export function inSlices(step: () => boolean, onDone?: () => void): () => void {
  let timer = setTimeout(slice, 0);
  function slice(): void {
    for (const end = Date.now() + SLICE_MS; Date.now() < end;) if (!step()) return onDone?.();
    timer = setTimeout(slice, 0);
  }
  return () => clearTimeout(timer);
}
