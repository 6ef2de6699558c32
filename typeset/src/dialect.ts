import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/braket/BraketConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mathtools/MathtoolsConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textcomp/TextcompConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/upgreek/UpgreekConfiguration.js';
import { MAX_FORMULA_LENGTH } from '@sqo/domain/formulas';

/** The TeX that tutors write. No package here can link, load or style anything. */
export const DIALECT = {
  packages: `base ams boldsymbol braket cancel configmacros gensymb mathtools mhchem textcomp
    textmacros upgreek`.split(/\s+/),
  macros: {
    AA: '\\mathring{\\mathrm{A}}',
    euro: '\\text{€}',
    pounds: '\\text{£}',
    N: '\\mathbb{N}',
    Z: '\\mathbb{Z}',
    Q: '\\mathbb{Q}',
    R: '\\mathbb{R}',
    C: '\\mathbb{C}',
    bm: '\\boldsymbol',
    // TeX's own draws its argument twice, which doubles the work at each level.
    pmb: '\\boldsymbol',
    nicefrac: '\\tfrac',
    num: ['{#1}', 1],
    si: ['\\mathrm{#1}', 1],
    SI: ['#1\\,\\mathrm{#2}', 2],
    // The reader's theme chooses the colour.
    color: ['', 1],
    textcolor: ['{#2}', 2],
    // A formula does not know the page's width, so its number follows it.
    tag: ['\\qquad\\text{(#1)}', 1],
    label: ['', 1],
    ...Object.fromEntries(
      ['lcm', 'sgn', 'arccot', 'arcsec', 'arccsc', 'sech', 'csch', 'cosec'].map((name) => [
        name,
        `\\operatorname{${name}}`,
      ]),
    ),
  },
};

/** What these define would outlive the formula, and change somebody else's. */
const DEFINITION = /\\(?:Declare|(?:re)?new(?!line)|usetagform|mathtoolsset)/;
/** MathJax repeats the columns of `*{99999999}{c}` before it counts them. */
const COLUMN_FLOOD = /\\begin[^]*\*\s*\{\s*\d{3}/;

export function isAllowed(tex: string): boolean {
  return tex.length <= MAX_FORMULA_LENGTH && !DEFINITION.test(tex) && !COLUMN_FLOOD.test(tex);
}
