import type { Explanation } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TypedMath } from '../questions/TypedMath';
import { CheckBadge } from './CheckBadge';
import { NumberedLine } from './NumberedLine';

interface WorkingProps {
  working: Explanation['working'];
  /** Leaves out why the line is wrong, which can give away the right value. */
  discreet: boolean;
}

/** The student's own lines from the photo, and the first of them that is wrong. */
export function Working({ working, discreet }: WorkingProps): ReactElement {
  const wrongAt = working.findIndex(({ check }) => check.verdict === 'mismatch');
  return (
    <Section title="Your working">
      <Text strong>
        {wrongAt < 0 ? noSlipIn(working) : `The first slip is in line ${wrongAt + 1}.`}
      </Text>
      <View role="list" aria-label="Your working">
        {working.map(({ line, check }, at) => {
          // What follows rightly from a slip is still wrong, so it earns no tick.
          const afterSlip = wrongAt >= 0 && at > wrongAt;
          return (
            <NumberedLine
              key={at}
              noun="Line"
              number={at + 1}
              tone={at === wrongAt ? 'danger' : 'neutral'}
            >
              <TypedMath text={line} color={afterSlip ? 'muted' : 'ink'} />
              {!afterSlip && (
                <CheckBadge
                  check={
                    discreet && at === wrongAt
                      ? { ...check, detail: 'Look at this line again' }
                      : check
                  }
                />
              )}
            </NumberedLine>
          );
        })}
      </View>
    </Section>
  );
}

function noSlipIn(working: Explanation['working']): string {
  const checked = working.filter(({ check }) => check.verdict === 'checked').length;
  if (checked === 0) return 'These lines could not be checked.';
  return checked < working.length
    ? 'No slip in the lines that could be checked.'
    : 'No slip found.';
}
