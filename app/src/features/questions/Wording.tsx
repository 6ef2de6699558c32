import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { space } from '../../ui/theme';
import { TypedMath } from './TypedMath';

interface WordingProps {
  title: string;
  text: string;
  /** A quiet `Button`. */
  action?: ReactNode;
}

/** A question in words, under a title that says whose words they are. */
export function Wording({ title, text, action }: WordingProps): ReactElement {
  const large = useLargeText();
  return (
    <Stack role="group" aria-label={title} gap="sm">
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
        {action ? <View style={!large && styles.flush}>{action}</View> : null}
      </Row>
      <TypedMath text={text} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  flush: { margin: -space.md, zIndex: 1 },
});
