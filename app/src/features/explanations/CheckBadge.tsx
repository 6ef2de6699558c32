import type { Check, Verdict } from '@sqo/domain/explanations';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import type { Glyph } from '../../ui/Icon';
import type { ColorName } from '../../ui/theme';
import { SmallPrint } from './SmallPrint';

const VERDICTS: Record<Verdict, { label: string; icon: Glyph; color: ColorName }> = {
  checked: { label: 'Checked', icon: CircleCheck, color: 'good' },
  mismatch: { label: 'Mismatch', icon: CircleX, color: 'danger' },
  unchecked: { label: 'Not checked', icon: CircleDashed, color: 'muted' },
};

interface CheckBadgeProps {
  check: Check | undefined;
  /** That of the line above, whose words are not repeated. */
  after?: Check;
}

/** What code checked of one line, in the checker's own words. */
export function CheckBadge({ check, after }: CheckBadgeProps): ReactElement {
  const { label, ...look } = VERDICTS[check?.verdict ?? 'unchecked'];
  const detail = check?.detail !== after?.detail && check?.detail;
  return <SmallPrint {...look} text={detail ? `${label}: ${detail}` : label} />;
}
