import type { ReactElement } from 'react';
import { useAccount, useAccountState } from '../../../session/contexts';
import { Button } from '../../../ui/Button';
import { ErrorText } from '../../../ui/ErrorText';
import { ListRow } from '../../../ui/ListRow';
import { Rows } from '../../../ui/Rows';
import { Section } from '../../../ui/Section';
import { useAction } from '../../../ui/useAction';

export function BlockedPeople(): ReactElement | null {
  const { write } = useAccount();
  const blocks = useAccountState((state) => state.tables.blocks);
  const unblock = useAction((id: string) => write({ type: 'person.unblock', args: { id } }));
  if (!blocks.size) return null;
  return (
    <Section title="People you have blocked" note="Their messages are hidden in all your rooms.">
      <Rows>
        {[...blocks.values()].map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            action={<Button label="Unblock" variant="quiet" onPress={() => unblock.run(id)} />}
          />
        ))}
      </Rows>
      <ErrorText message={unblock.error} />
    </Section>
  );
}
