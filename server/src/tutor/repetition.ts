const LONGEST_LOOP = 400;
const TURNS = 4;
/** Longer than a matrix of zeros or a repeating decimal that anyone writes out. */
const SHORTEST_RUN = 400;

/** Whether the text ends in one passage over and over, with or without a list counting on. */
export function isLooping(reply: string): boolean {
  const text = reply.slice(-2 * LONGEST_LOOP * TURNS).replace(/^\d+[.)] /gm, '');
  const last = text.length - 1;
  for (let period = 1; period <= LONGEST_LOOP; period++) {
    const needed = Math.max(SHORTEST_RUN, period * TURNS);
    if (needed > text.length) break;
    let run = period;
    while (run < needed && text[last - run] === text[last - run + period]) run++;
    if (run === needed) return true;
  }
  return false;
}
