import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Page } from '../ui/Page';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Stands in for the whole app when it cannot go on. */
export function FailureScreen({ title, message, onRetry }: FailureScreenProps): ReactElement {
  return (
    <Page footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState drawing="gap" title={title} message={message} />
    </Page>
  );
}
