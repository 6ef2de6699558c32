import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { MmlFactory } from '@mathjax/src/js/core/MmlTree/MmlFactory.js';
import { AbstractMmlTokenNode, type MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';
import { type Formula, type FormulaPiece, UNITS_PER_EM } from '@sqo/domain/formulas';
import { DIALECT, isAllowed } from './dialect';
import { MathFont } from './font';
import { mend } from './mend';
import { type Outline, outlineOf } from './outline';
import { speak } from './speech';

const MAX_NODES = 20_000;
const MAX_SIDE_EM = 200;
const MAX_AREA_EM = 4000;
/** With the font's own ratio of ex to em, labels come out at the size of the math. */
const METRICS = { em: 16, ex: 16 * MathFont.defaultParams.x_height };
/** Round and square ones, by their code in hexadecimal. */
const BRACKETS: Record<string, number> = { '28': 1, '29': -1, '5B': 1, '5D': -1 };

export interface OutlinedPiece extends Omit<FormulaPiece, 'svg'> {
  outline: Outline;
}

export interface OutlinedFormula {
  pieces: OutlinedPiece[];
  spoken: string;
}

/**
 * Null where the TeX is invalid or too large. Given a width in em, it makes one piece, and breaks
 * lines inside it wherever it can: within fractions, brackets and tables too.
 */
export type Engine = (formula: Formula, width?: number) => OutlinedFormula | null;

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

/** Macros expand, so a formula's length alone does not bound the work. */
class BoundedFactory extends MmlFactory {
  remaining = MAX_NODES;

  override create(...node: Parameters<MmlFactory['create']>): MmlNode {
    if (this.remaining-- <= 0) throw new RangeError('The formula is too large');
    return super.create(...node);
  }
}

export function createEngine(): Engine {
  const factory = new BoundedFactory();
  const input = new TeX({
    ...DIALECT,
    formatError: (_: unknown, error: Error) => {
      throw error;
    },
  });
  input.postFilters.add(() => keepWordsWhole(input.parseOptions.root));
  const output = new SVG({ fontData: MathFont, fontCache: 'none', displayOverflow: 'linebreak' });
  const document = mathjax.document('', {
    InputJax: input,
    OutputJax: output,
    MmlFactory: factory,
  });

  return ({ tex, display }, width) => {
    if (!isAllowed(tex)) return null;
    factory.remaining = MAX_NODES;
    let container: LiteElement;
    try {
      // MathJax parts only inline math into pieces, so display math is that in display style.
      container = document.convert(`\\${display ? 'display' : 'text'}style ${mend(tex)}`, {
        ...METRICS,
        display: width !== undefined,
        containerWidth: (width ?? MAX_SIDE_EM) * METRICS.em,
      }) as LiteElement;
    } catch {
      return null;
    }
    const pieces = piecesOf(container);
    const fits = pieces.every(
      ({ width, height }) =>
        Math.max(width, height) <= MAX_SIDE_EM && width * height <= MAX_AREA_EM,
    );
    return fits ? { pieces, spoken: speak(input.parseOptions.root) } : null;
  };
}

/** Words with letters that the math font lacks go to a text font together, to join and run their own way. */
function keepWordsWhole(root: MmlNode): void {
  root.walkTree((node) => {
    if (node instanceof AbstractMmlTokenNode && node.kind === 'mtext') {
      if (/(?![a-zA-Zα-ωΑ-Ω])\p{L}/u.test(node.getText()))
        node.attributes.set('fontfamily', 'serif');
    }
  });
}

function piecesOf(container: LiteElement): OutlinedPiece[] {
  const pieces: OutlinedPiece[] = [];
  let gapBefore = 0;
  let openBrackets = 0;
  for (const element of container.children) {
    if (!(element instanceof LiteElement)) continue;
    if (element.kind !== 'svg') {
      gapBefore += gapOf(element);
      continue;
    }
    const [, top = NaN, width = NaN, height = NaN] = String(
      adaptor.getAttribute(element, 'viewBox'),
    )
      .split(' ')
      .map((length) => Number(length) / UNITS_PER_EM);
    pieces.push({
      outline: outlineOf(element, adaptor),
      width,
      height,
      depth: top + height,
      gapBefore,
      inBrackets: openBrackets > 0,
    });
    gapBefore = 0;
    for (const glyph of adaptor.tags(element, 'path'))
      openBrackets += BRACKETS[String(adaptor.getAttribute(glyph, 'data-c'))] ?? 0;
  }
  return pieces;
}

/** A break is one of TeX's spaces, numbered from 2/18 em, or an em with letter spacing added. */
function gapOf(lineBreak: LiteElement): number {
  const size = Number(adaptor.getAttribute(lineBreak, 'size'));
  if (size) return (size + 1) / 18;
  const gap = 1 + parseFloat(adaptor.getStyle(lineBreak, 'letter-spacing'));
  return gap > 0 ? gap : 0;
}
