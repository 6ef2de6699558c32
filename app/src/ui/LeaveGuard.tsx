import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface LeaveGuardProps {
  /** Typically `dirty && !busy`, so that leaving after a save asks nothing. */
  when: boolean;
  message?: string;
}

/** Asks before the screen is left, by any route, with work unsaved. */
export function LeaveGuard({
  when,
  message = 'What you typed has not been saved.',
}: LeaveGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      danger
      title="Leave without saving?"
      message={message}
      confirmLabel="Leave"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  );
}
