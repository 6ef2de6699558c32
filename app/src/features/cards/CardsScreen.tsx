import { statusAt, type Card } from '@sqo/domain/cards';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { useAccountState } from '../../session/contexts';
import { useServerTime } from '../../session/useServerTime';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OnceFetched } from '../outbox/OnceFetched';
import { CardPanel } from './CardPanel';
import { RedeemDialog } from './RedeemDialog';

function usableFirst(a: Card, b: Card): number {
  return (
    Number(b.status === 'available') - Number(a.status === 'available') || b.createdAt - a.createdAt
  );
}

export function CardsScreen(): ReactElement {
  const table = useAccountState((state) => state.tables.cards);
  const online = useAccountState((state) => state.online);
  const now = useServerTime();
  const [redeeming, setRedeeming] = useState(false);
  const cards = [...table.values()]
    .map((card) => ({ ...card, status: statusAt(card, now) }))
    .sort(usableFirst);

  return (
    <Screen
      title="Coupons & cards"
      footer={
        <Button
          label="Redeem a code"
          icon={Ticket}
          disabled={!online && 'Offline'}
          onPress={() => setRedeeming(true)}
        />
      }
    >
      {cards.map((card) => (
        <CardPanel key={card.id} card={card} />
      ))}
      {cards.length === 0 && (
        <OnceFetched what="cards">
          <EmptyState
            drawing="ticket"
            title="No cards yet"
            message="Redeem a coupon code for more explanations. A new calculator comes with a free shell, keycap and silicone pad refresh card."
          />
        </OnceFetched>
      )}
      {redeeming && <RedeemDialog onClose={() => setRedeeming(false)} />}
    </Screen>
  );
}
