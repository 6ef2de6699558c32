import type { ReactElement } from 'react';
import { Segmented } from '../../../ui/Segmented';

const VIEWS = [
  { value: 'reading', label: 'Reading' },
  { value: 'calculator', label: 'Calculator screen' },
] as const;

export type AnswerView = (typeof VIEWS)[number]['value'];

interface ViewToggleProps {
  value: AnswerView;
  onChange: (view: AnswerView) => void;
}

export function ViewToggle(props: ViewToggleProps): ReactElement {
  return <Segmented label="View" options={VIEWS} {...props} />;
}
