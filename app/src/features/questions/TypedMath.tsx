import { withTypesetMath } from '@sqo/domain/answers/mathRuns';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { MathText } from '../reading/MathText';

/** Text whose math is typeset, be it TeX or typed plainly as in `x^2/4`. */
export const TypedMath = memo(function TypedMath({
  text,
  ...style
}: ComponentProps<typeof MathText>): ReactElement {
  return <MathText text={withTypesetMath(text)} {...style} />;
});
