import type { TypesetFormula } from '@sqo/domain/formulas';
import { punctuated, type Span, trimSpans } from '@sqo/domain/reading/blocks';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '../../ui/textScale';
import { space, typeScale, useTheme } from '../../ui/theme';
import { DisplayFormula } from './DisplayFormula';
import { lineFor, MATH_SCALE } from './mathSize';
import { phrasesOf, roomFor } from './phrases';
import { Sentence, type SentenceStyle, TALLEST_LINE } from './Sentence';
import { useFormulas } from './useFormulas';

interface PassageProps extends SentenceStyle {
  spans: readonly Span[];
  /** Keeps every formula in the sentence, and shrinks one that does not fit. */
  compact?: boolean;
}

/** Prose with its math. A formula that is too wide or too tall for a line gets lines of its own. */
export function Passage({ spans: written, compact, ...style }: PassageProps): ReactElement {
  const { variant = 'body', color = 'ink' } = style;
  const { colors } = useTheme();
  const em = typeScale[variant].fontSize * useTextScale(variant) * MATH_SCALE;
  const spans = useMemo(() => punctuated(written), [written]);
  const formulas = useMemo(() => spans.filter((span) => span.kind === 'math'), [spans]);
  const typeset = useFormulas(formulas);
  const [room, setRoom] = useState(Infinity);

  const parts: (Span[] | TypesetFormula)[] = [];
  for (const span of spans) {
    const last = parts.at(-1);
    const formula = span.kind === 'math' && !compact && typeset(span);
    const standsApart =
      formula &&
      (span.display ||
        formula.pieces.some((piece) => piece.width * em > room || lineFor(piece) > TALLEST_LINE));
    if (standsApart) parts.push(formula);
    else if (Array.isArray(last)) last.push(span);
    else parts.push([span]);
  }

  const widest = Math.max(
    ...formulas
      .flatMap((formula) => phrasesOf(typeset(formula)?.pieces ?? []))
      .map((phrase) => roomFor(phrase) * em),
  );
  // A chat bubble is only as wide as its content, so a width is a limit only where a phrase overflows.
  const measure = (width: number): void => setRoom(width && widest > width + 1 ? width : Infinity);

  return (
    <View style={styles.passage}>
      {widest > 0 && (
        <View
          // A new key measures again, though the size may not have changed, and spares the text.
          key={`ruler ${widest}`}
          style={styles.ruler}
          onLayout={({ nativeEvent }) => measure(nativeEvent.layout.width)}
        />
      )}
      {parts.map((part, index) => {
        if (!Array.isArray(part)) {
          return (
            <DisplayFormula key={index} formula={part} em={em} color={colors[color]} room={room} />
          );
        }
        const words = parts.length > 1 ? trimSpans(part) : part;
        return (
          words.length > 0 && (
            <Sentence key={index} spans={words} typeset={typeset} room={room} {...style} />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  passage: { flexShrink: 1, maxWidth: '100%', gap: space.xs },
  ruler: { position: 'absolute', left: 0, right: 0, height: 1, pointerEvents: 'none' },
});
