import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Page, type PageContent } from './Page';
import { shortened } from './shortened';
import { Text } from './Text';
import { space } from './theme';

/** The header never scrolls away, so it shows only the first words of a long name. */
const NAME_LENGTH = 30;
/** A longer title is set smaller. */
const SHORT_TITLE = 20;

interface ScreenProps extends PageContent {
  title: string;
  subtitle?: string;
  /** One or two `IconButton`s. */
  actions?: ReactNode;
}

/** A screen that was opened from another, with the way back. */
export function Screen({ title, subtitle, actions, ...content }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const header = (
    <View style={styles.header}>
      <IconButton
        icon={Platform.OS === 'ios' ? ChevronLeft : ArrowLeft}
        label="Back"
        repeats
        color="ink"
        onPress={() => navigation.goBack()}
      />
      <View style={styles.titles}>
        <Text role="heading" variant={title.length > SHORT_TITLE ? 'body' : 'heading'} strong>
          {shortened(title, NAME_LENGTH)}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {shortened(subtitle, NAME_LENGTH)}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
  return <Page {...content} header={header} />;
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  titles: { flex: 1, paddingLeft: space.xs },
});
