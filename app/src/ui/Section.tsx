import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { space } from './theme';

interface SectionProps {
  title: string;
  /** Beside the title: a quiet `Button`. */
  action?: ReactNode;
  /** Small print below. */
  note?: string;
  children?: ReactNode;
}

export function Section({ title, action, note, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <Row justify="space-between" wrap>
        <Text role="heading" aria-level={2} variant="label" color="muted">
          {title}
        </Text>
        {action}
      </Row>
      {children}
      {note ? (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
});
