const SMALL = `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen
  fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const PARTS = 'half third fourth fifth sixth seventh eighth ninth tenth'.split(' ');
const SCALES: Record<string, number> = { thousand: 1e3, million: 1e6, billion: 1e9 };

const BELOW_100 = `(?:(?:${TENS.join('|')})(?:[- ](?:${SMALL.slice(1, 10).join('|')}))?|${SMALL.join('|')})\\b`;
const LARGE = `(?:hundred|${Object.keys(SCALES).join('|')})\\b`;
const NUMBER = new RegExp(
  `\\b(?:${BELOW_100}|(?:a|\\d{1,3}(?:\\.\\d{1,6})?)(?= ${LARGE}))(?: ${LARGE}(?:(?: and)? ${BELOW_100})?){0,8}`,
  'gi',
);
const FRACTION = new RegExp(`\\b(\\d{1,2}|an?)[- ](${PARTS.join('|')})s?\\b(?![- ]grade)`, 'gi');

/** Writes English number words in digits: "twenty-four", "two thirds", "1.5 million". */
export function withDigits(text: string): string {
  return text
    .replace(/\b(one|three)[- ]quarters?\b/gi, '$1 fourth')
    .replace(NUMBER, (words) => String(numberOf(words.toLowerCase().split(/[- ]/))))
    .replace(
      FRACTION,
      (_, count: string, part: string) =>
        `${Number(count) || 1}/${PARTS.indexOf(part.toLowerCase()) + 2}`,
    )
    .replace(/(\d) and (?=1\/2\b)/g, (joined, whole: string) =>
      /and a half/i.test(text) ? `${whole} ` : joined,
    )
    .replace(/(?:\bnegative|^minus) (?=\d)/gi, '-');
}

function numberOf(words: string[]): number {
  let total = 0;
  let group = 0;
  for (const word of words) {
    const scale = SCALES[word];
    if (scale) [total, group] = [total + Math.round(group * scale), 0];
    else if (word === 'hundred') group *= 100;
    else if (TENS.includes(word)) group += 20 + 10 * TENS.indexOf(word);
    else if (SMALL.includes(word)) group += SMALL.indexOf(word);
    else if (word !== 'and') group += word === 'a' ? 1 : Number(word);
  }
  return total + group;
}
