import { excerpt } from '@sqo/domain/reading/excerpt';
import { splitMath } from '@sqo/domain/reading/math';
import { plainSpans } from '@sqo/domain/reading/plainText';
import { memo, type ReactElement, useMemo } from 'react';
import { Text } from '../../ui/Text';
import { Passage } from './Passage';
import type { SentenceStyle } from './Sentence';

interface MathTextProps extends SentenceStyle {
  text: string;
  /** For a row of a list: shows about this many characters, and never half a formula. */
  maxLength?: number;
}

/** What a person typed: its math is typeset, and all else shows as it stands. */
export const MathText = memo(function MathText({
  text,
  maxLength,
  ...style
}: MathTextProps): ReactElement {
  const spans = useMemo(
    () => (maxLength ? excerpt(splitMath(text.trim()), maxLength) : splitMath(text)),
    [text, maxLength],
  );
  if (spans.every((span) => span.kind === 'text'))
    return <Text {...style}>{plainSpans(spans)}</Text>;
  return <Passage spans={spans} compact={Boolean(maxLength ?? style.numberOfLines)} {...style} />;
});
