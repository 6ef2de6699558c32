import { useNavigation } from '@react-navigation/native';
import { dueOn } from '@sqo/domain/schedule';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { useEffect, useState, type ReactElement } from 'react';
import { slicesDone } from '../../data/slices';
import type { AccountStore } from '../../data/state';
import { useAccount } from '../../session/contexts';
import { useServerTime } from '../../session/useServerTime';
import { counted } from '../../ui/counted';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useLargeText } from '../../ui/textScale';
import { useSchedule } from './useSchedule';

const COUNTED_WITHIN_A_FRAME = 1000;
const parsed = new WeakSet<AccountStore>();

/** Heads the Questions list while any are due. A large account is counted once its answers are parsed. */
export function DueRow(): ReactElement | null {
  const { store } = useAccount();
  const [ready, setReady] = useState(
    () => parsed.has(store) || store.getState().tables.questions.size <= COUNTED_WITHIN_A_FRAME,
  );
  useEffect(() => {
    void slicesDone().then(() => {
      parsed.add(store);
      setReady(true);
    });
  }, [store]);
  return ready ? <DueCount /> : null;
}

function DueCount(): ReactElement | null {
  const navigation = useNavigation();
  const large = useLargeText();
  const due = dueOn(useSchedule(), useServerTime()).length;
  if (due === 0) return null;
  return (
    <Stack padded>
      <Panel tone="info" onPress={() => navigation.navigate('Study')}>
        <Row gap="md">
          {!large && <Icon icon={Repeat} color="accent" />}
          <Stack grow>
            <Text variant="label" color="accent">
              {`${counted(due, 'question')} due for review`}
            </Text>
          </Stack>
          {!large && <Icon icon={ChevronRight} size={18} color="accent" />}
        </Row>
      </Panel>
    </Stack>
  );
}
