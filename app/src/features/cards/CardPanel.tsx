import { cardEndpoints, type Card } from '@sqo/domain/cards';
import Calculator from 'lucide-react-native/icons/calculator';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { Avatar } from '../../ui/Avatar';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { counted } from '../../ui/counted';
import { calendarDate } from '../../ui/dates';
import { Panel } from '../../ui/Panel';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/Toast';
import { Perforation } from './Perforation';

const BADGES = {
  available: { label: 'Available', tone: 'good' },
  used: { label: 'Used', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
} as const;

function expiry({ expiresAt, status }: Card): string {
  if (expiresAt === null) return 'No expiry';
  return `${status === 'available' ? 'Expires' : 'Valid until'} ${calendarDate(expiresAt)}`;
}

function effect({ kind, units }: Card): string {
  return kind === 'coupon'
    ? `Adds ${counted(units, 'explanation')} to your allowance. What you don't use survives the reset.`
    : 'Gives you a reference to show to whoever runs this server. They arrange the new parts.';
}

export function CardPanel({ card }: { card: Card }): ReactElement {
  const { api, sync } = useAccount();
  const offline = useAccountState((state) => !state.online && 'Offline');
  const [asking, setAsking] = useState(false);

  async function spend(): Promise<void> {
    await api.call(cardEndpoints.use, { params: { id: card.id } });
    sync.soon();
    if (card.units) toast(`${counted(card.units, 'explanation')} added`);
  }

  return (
    <Panel>
      <Row gap="md" stacks>
        <Avatar of={card.kind === 'coupon' ? Ticket : Calculator} />
        <Stack gap="xs" grow>
          <Text strong>{card.title}</Text>
          <Row wrap>
            <Badge {...BADGES[card.status]} />
            <Text variant="caption" color="muted">
              {expiry(card)}
            </Text>
          </Row>
        </Stack>
      </Row>
      {(card.status === 'available' || card.reference !== null) && <Perforation />}
      {card.status === 'available' && (
        <>
          <Text variant="detail" color="muted">
            {effect(card)}
          </Text>
          <Button
            label="Use card"
            variant="secondary"
            disabled={offline}
            onPress={() => setAsking(true)}
          />
        </>
      )}
      {card.reference !== null && (
        <Stack gap="xs">
          <Text variant="heading" selectable>
            Reference {card.reference}
          </Text>
          <Text variant="detail" color="muted">
            {card.fulfilledAt
              ? `Fulfilled on ${calendarDate(card.fulfilledAt)}.`
              : 'Show it to whoever runs this server.'}
          </Text>
        </Stack>
      )}
      {asking && (
        <ConfirmDialog
          title="Use this card?"
          message={`${effect(card)} A card works once.`}
          confirmLabel="Use it"
          disabled={offline}
          onConfirm={spend}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}
