import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** What went wrong, beside the field or button that it concerns. Nothing without a message. */
export function ErrorText({ message }: { message: string | undefined }): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}
