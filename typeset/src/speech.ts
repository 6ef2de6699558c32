import { AbstractMmlTokenNode, type MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

/** Signs that screen readers skip or misname. They know letters, Greek ones too. */
const SIGNS = new Map(
  `+ plus; − minus; ± plus or minus; ∓ minus or plus; × times; ⋅ times; · times; ∗ times;
  ÷ divided by; / over; = equals; ≠ is not equal to; ≈ is about; ≡ is equivalent to;
  < is less than; > is greater than; ≤ is at most; ≥ is at least; ∝ is proportional to;
  ( open parenthesis; ) close parenthesis; [ open bracket; ] close bracket; { open brace;
  } close brace; | vertical bar; ! factorial; % percent; ′ prime; ″ double prime; ∞ infinity;
  ° degrees; ∑ sum; ∏ product; ∫ integral; ∂ partial; ∇ del; → goes to; ⟶ goes to; ⇒ implies;
  ⟹ implies; ⇔ if and only if; ⟺ if and only if; ⇌ is in equilibrium with; ∈ is in;
  ∉ is not in; ⊂ is a subset of; ⊆ is a subset of; ∪ union; ∩ intersection; ∅ the empty set;
  ∠ angle; △ triangle; ⊥ is perpendicular to; ∥ is parallel to; ∴ therefore; … and so on;
  ⋯ and so on; sin sine; cos cosine; tan tangent; ln natural log; lim limit;
  \ue429 yields; \ue408 is in equilibrium with`
    .split(/;\s+/)
    .map((entry) => [entry.slice(0, entry.indexOf(' ')), entry.slice(entry.indexOf(' ') + 1)]),
);
const RAISED = new Map([
  ['2', 'squared'],
  ['3', 'cubed'],
  ['∘', 'degrees'],
  ['times', 'star'],
  ...['prime', 'double prime', 'plus', 'minus'].map((word) => [word, word] as const),
]);
const ACCENTS = new Map(
  Object.entries({
    '¯': 'bar',
    '―': 'bar',
    '‾': 'bar',
    '^': 'hat',
    '˙': 'dot',
    'goes to': 'vector',
  }),
);

/** A formula in English words, as a teacher would read it out. */
export function speak(node: MmlNode): string {
  return wordsOf(node)
    .replace(/[\s\u2061-\u2064\ue000-\uf8ff]+/g, ' ')
    .replace(/ ([.,;?])(?= |$)/g, '$1')
    .trim();
}

function wordsOf(node: MmlNode): string {
  if (node instanceof AbstractMmlTokenNode) return SIGNS.get(node.getText()) ?? node.getText();
  const parts = node.childNodes.map((child) => (child ? speak(child) : ''));
  const [first = '', second = '', third = ''] = parts;
  const closed = (name: string, ...inside: string[]): string =>
    inside.some((part) => part.includes(' ')) ? `, end ${name}` : '';
  const raised = (power: string): string =>
    RAISED.get(power) ?? (power && `to the power ${power}${closed('power', power)}`);

  switch (node.kind) {
    case 'mphantom':
      return '';
    case 'mfrac': {
      if (String(node.attributes.get('linethickness')) === '0') return `${first} choose ${second}`;
      const end = closed('fraction', first, second);
      return `${end && 'the fraction'} ${first} over ${second}${end}`;
    }
    case 'msqrt':
      return `the square root of ${first}${closed('root', first)}`;
    case 'mroot':
      return `${second === '3' ? 'the cube root' : `root ${second}`} of ${first}${closed('root', first)}`;
    case 'msup':
      return `${first} ${raised(second)}`;
    case 'msub':
    case 'munder':
      return first === 'limit' ? `the limit as ${second} of` : `${first} sub ${second}`;
    case 'msubsup':
    case 'munderover':
      return ['sum', 'product', 'integral'].includes(first)
        ? `the ${first} from ${second} to ${third} of`
        : `${first} ${second && `sub ${second}`} ${raised(third)}`;
    case 'mover':
      return `${first} ${ACCENTS.get(second) ?? second}`;
    case 'mtable':
      return parts.join('; ');
    default:
      return parts.join(' ');
  }
}
