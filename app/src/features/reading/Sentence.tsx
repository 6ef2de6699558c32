import type { TypesetFormula } from '@sqo/domain/formulas';
import type { Span, TextSpan } from '@sqo/domain/reading/blocks';
import { runsRightToLeft } from '@sqo/domain/reading/direction';
import { plainSpans } from '@sqo/domain/reading/plainText';
import { type ComponentProps, Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Renderer } from 'react-native-marked';
import { Text } from '../../ui/Text';
import { useFont, useTextScale } from '../../ui/textScale';
import { typeScale, useTheme } from '../../ui/theme';
import { emphasis } from './emphasis';
import { InlineFormula } from './InlineFormula';
import { lineFor, MATH_SCALE, roomBelowBaseline } from './mathSize';
import type { Typeset } from './useFormulas';

/** In em: enough for a fraction in display style. */
export const TALLEST_LINE = 2.7;

/** iOS takes the line height from a text's first character, which a formula is not. */
const ZERO_WIDTH = '\u2060';
/** Keep a formula's pieces in order within Arabic or Hebrew. */
const [ISOLATE, END_ISOLATE] = ['\u2066', '\u2069'];

export type SentenceStyle = Pick<
  ComponentProps<typeof Text>,
  'variant' | 'color' | 'strong' | 'center' | 'numberOfLines' | 'role'
>;

interface SentenceProps extends SentenceStyle {
  spans: readonly Span[];
  typeset: Typeset;
  room: number;
}

/** One run of text, with formulas on its baseline. */
export function Sentence({ spans, typeset, room, ...style }: SentenceProps): ReactElement {
  const { variant = 'body', color = 'ink' } = style;
  const { colors } = useTheme();
  const type = typeScale[variant];
  const drawnSize = type.fontSize * useTextScale(variant);
  const styledSize = useFont(variant).fontSize ?? type.fontSize;

  const scaleOf = ({ pieces }: TypesetFormula): number =>
    Math.min(
      MATH_SCALE,
      ...pieces.map((piece) =>
        Math.min(room / (piece.width * drawnSize), TALLEST_LINE / piece.height),
      ),
    );
  const formulas = spans.map((span) => (span.kind === 'math' ? typeset(span) : undefined));
  // A phone gives every line of a text one height, so all of them make room for the tallest formula.
  const leading = Math.max(
    type.lineHeight / type.fontSize,
    ...formulas.flatMap(
      (formula) => formula?.pieces.map((piece) => lineFor(piece, scaleOf(formula))) ?? [],
    ),
  );
  const spoken = spans.map((span, index) => formulas[index]?.spoken ?? plainSpans([span])).join('');
  const [before, after] = runsRightToLeft(spans) ? [ISOLATE, END_ISOLATE] : [];
  const renderer = new Renderer();

  return (
    <Text
      {...style}
      aria-label={Platform.OS === 'web' ? undefined : spoken}
      style={{ lineHeight: leading * styledSize }}
    >
      {formulas[0] && ZERO_WIDTH}
      {spans.map((span, index) => {
        if (span.kind === 'text') return emphasised(span, renderer);
        const formula = formulas[index];
        if (!formula) return formula === null ? span.source : plainSpans([span]);
        return (
          <Fragment key={index}>
            {before}
            <InlineFormula
              formula={formula}
              em={scaleOf(formula) * drawnSize}
              color={colors[color]}
              room={room}
              roomBelow={roomBelowBaseline(leading * drawnSize, drawnSize)}
            />
            {after}
          </Fragment>
        );
      })}
    </Text>
  );
}

function emphasised(span: TextSpan, renderer: Renderer): ReactNode {
  let node: ReactNode = span.code ? renderer.codespan(span.text, emphasis.code) : span.text;
  if (span.italic) node = renderer.em([node], emphasis.italic);
  if (span.bold) node = renderer.strong([node], emphasis.bold);
  if (span.struck) node = renderer.del([node], emphasis.struck);
  return node;
}
