import { typedToTex } from '@sqo/domain/answers/typed';
import { splitMath } from '@sqo/domain/reading/math';
import { plainSpans } from '@sqo/domain/reading/plainText';

/** People differ on what `1/2x`, `√2x` and `e^2x` mean. */
const AMBIGUOUS = /[/√^][\d.]+\s*[^\d.\s+\-−=<>≤≥×÷,)]/;

/** A model's TeX as a student would type it, wherever that is typeset back to the same formula. */
export function asTyped(text: string): string {
  return splitMath(text)
    .map((segment) => {
      if (segment.kind !== 'math') return segment.text;
      const plain = plainSpans([{ ...segment, display: false }]);
      const same = !AMBIGUOUS.test(plain) && essence(typedToTex(plain)) === essence(segment.tex);
      return same ? plain : segment.source;
    })
    .join('');
}

function essence(tex: string): string {
  return tex
    .replace(/\\(left|right)\b/g, '')
    .replace(/\\([lg]e)q\b/g, '\\$1')
    .replace(/\s/g, '')
    .replace(/\{(\w)\}/g, '$1');
}
