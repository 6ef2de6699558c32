import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Page, type PageContent } from './Page';
import { Text } from './Text';
import { space, TARGET } from './theme';

interface TabScreenProps extends PageContent {
  title: string;
  /** One or two `IconButton`s. */
  actions?: ReactNode;
}

/** One of Home's tabs: a large title on graph paper. */
export function TabScreen({ title, actions, ...content }: TabScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      {actions}
    </View>
  );
  return <Page {...content} header={header} tab />;
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: TARGET,
    marginTop: space.xl,
    marginBottom: space.sm,
    marginLeft: space.edge,
    marginRight: space.sm,
  },
  title: { flexGrow: 1 },
});
