import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import type { ColorName } from '../../ui/theme';

interface SmallPrintProps {
  icon: Glyph;
  text: string;
  color?: ColorName;
  children?: ReactNode;
}

/** One fact about an answer, quieter than the answer itself. */
export function SmallPrint({
  icon,
  text,
  color = 'muted',
  children,
}: SmallPrintProps): ReactElement {
  const large = useLargeText();
  return (
    <Row align="flex-start">
      {!large && (
        <View style={styles.icon}>
          <Icon icon={icon} size={14} color={color} />
        </View>
      )}
      <Stack grow gap="xs">
        <Text variant="caption" color={color}>
          {text}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2, marginRight: -2 },
});
