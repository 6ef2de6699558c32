import { CLAIM_CODE, deviceEndpoints } from '@sqo/domain/devices';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Drawing, useRoomForPicture } from '../../ui/Drawing';
import { ErrorText } from '../../ui/ErrorText';
import { FormField } from '../../ui/FormField';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/Toast';
import { useSchemaForm } from '../../ui/useSchemaForm';
import { useDeviceAction } from './useDeviceAction';

export function LinkScreen({ navigation }: ScreenProps<'LinkCalculator'>): ReactElement {
  const { call, disabled } = useDeviceAction();
  const pictured = useRoomForPicture();
  const form = useSchemaForm(deviceEndpoints.link.body, { code: '' }, async (body) => {
    const { cardGranted } = await call(deviceEndpoints.link, { body });
    toast(cardGranted ? 'Linked. A free refresh card is in Coupons & cards.' : 'Linked');
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <Screen
      title="Link calculator"
      footer={<Button label="Link" busy={form.busy} disabled={disabled} onPress={form.submit} />}
    >
      {pictured && (
        <Stack align="center">
          <Drawing name="calculator" />
        </Stack>
      )}
      <Text color="muted">
        Once it is on Wi-Fi, the calculator shows a claim code on its screen.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Claim code"
        hint={`${CLAIM_CODE.length} letters and digits. It works once, for ${CLAIM_CODE.minutes} minutes.`}
        code
        autoFocus
        onSubmitEditing={form.submit}
      />
      <ErrorText message={form.error} />
    </Screen>
  );
}
