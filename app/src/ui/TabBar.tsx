import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count } from './Count';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { MaxTextScale } from './textScale';
import { radius, space, useTheme } from './theme';
import { Touchable } from './Touchable';

interface TabBarProps<Name extends string> {
  tabs: readonly { name: Name; icon: Glyph; unread?: number }[];
  current: string | undefined;
  onSelect: (name: Name) => void;
}

/** Five labels fit a small phone only at their own size. iOS enlarges one on a long press. */
export function TabBar<Name extends string>({
  tabs,
  current,
  onSelect,
}: TabBarProps<Name>): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <MaxTextScale value={1}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.ground, borderColor: colors.line, paddingBottom: bottom },
        ]}
      >
        {tabs.map(({ name, icon, unread = 0 }) => {
          const selected = name === current;
          const ink = selected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={unread > 0 ? `${name}, ${unread} unread` : name}
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              feedback="fade"
              onPress={() => onSelect(name)}
              style={styles.tab}
            >
              <View style={[styles.cell, selected && { backgroundColor: colors.accentWash }]}>
                <Icon icon={icon} size={22} color={ink} />
              </View>
              <Text variant="tab" color={ink}>
                {name}
              </Text>
              <View style={styles.count}>
                <Count value={unread} />
              </View>
            </Touchable>
          );
        })}
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  cell: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.control },
  count: { position: 'absolute', top: space.xs, left: '56%' },
});
