import type { ComponentProps, ReactElement } from 'react';
import { TypedMath } from '../questions/TypedMath';
import { MathText } from '../reading/MathText';

/** In a chat, 12/3 may be a date and 18/20! a mark, so plain math needs a surer sign than that. */
const SURELY_MATH = /[=≤≥√²³]|[\w)]\^|sqrt/;

export function MessageText(props: ComponentProps<typeof MathText>): ReactElement {
  return SURELY_MATH.test(props.text) ? <TypedMath {...props} /> : <MathText {...props} />;
}
