import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OnceFetched } from './OnceFetched';

const KINDS = {
  Question: { plural: 'questions', title: 'This question was deleted' },
  Course: { plural: 'courses', title: 'This course was deleted' },
  Room: { plural: 'rooms', title: 'You are no longer in this room' },
};

/** In place of a screen whose record this phone does not have. */
export function MissingRecord({ kind }: { kind: keyof typeof KINDS }): ReactElement {
  const { plural, title } = KINDS[kind];
  return (
    <Screen title={kind}>
      <OnceFetched what={plural}>
        <EmptyState drawing="gap" title={title} message={`Go back to see your other ${plural}.`} />
      </OnceFetched>
    </Screen>
  );
}
