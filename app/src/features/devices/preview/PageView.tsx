import type { PageAddress } from '@sqo/domain/devices';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountState } from '../../../session/contexts';
import { Banner } from '../../../ui/Banner';
import { Bezel } from '../../../ui/Bezel';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { usePage } from './usePage';

/** The calculator's screen, with a way to turn its pages. */
export function PageView(address: Omit<PageAddress, 'page'>): ReactElement {
  const online = useAccountState((state) => state.online);
  const [turnedTo, turnTo] = useState({ size: address.size, page: 1 });
  const wanted = turnedTo.size === address.size ? turnedTo.page : 1;
  const { drawn, error, retry } = usePage({ ...address, page: wanted });
  const { size, page, count } = drawn ?? { ...turnedTo, count: 1 };

  if (error && !online) {
    return (
      <Banner
        tone="neutral"
        title="Offline"
        message="The server draws these pages. Reading works offline."
      />
    );
  }
  if (error) {
    const again = <Button label="Retry" variant="quiet" onPress={retry} />;
    return <Banner tone="danger" message={error} actions={again} />;
  }
  return (
    <View>
      <Bezel
        uri={drawn?.uri}
        label={`Calculator screen at size ${size}, page ${page} of ${count}`}
      />
      <Row justify="center">
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          repeats
          disabled={page === 1}
          onPress={() => turnTo({ size, page: page - 1 })}
        />
        <Text variant="caption" color="muted" center aria-live="polite">
          {drawn ? `Page ${page} of ${count}` : 'Page 1'}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          repeats
          disabled={page === count}
          onPress={() => turnTo({ size, page: page + 1 })}
        />
      </Row>
    </View>
  );
}
