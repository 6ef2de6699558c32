import type { ComponentProps, ReactElement } from 'react';
import { MathText } from '../reading/MathText';
import { TypedMath } from './TypedMath';

/** In a message or a note, 12/3 may be a date and 18/20! a mark, so plain math needs a surer sign. */
const SURELY_MATH = /[=≤≥√²³]|[\w)]\^|sqrt/;

export function EverydayText(props: ComponentProps<typeof MathText>): ReactElement {
  return SURELY_MATH.test(props.text) ? <TypedMath {...props} /> : <MathText {...props} />;
}
