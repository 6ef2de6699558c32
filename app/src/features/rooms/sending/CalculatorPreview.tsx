import type { ReactElement } from 'react';
import { useAccountState } from '../../../session/contexts';
import { Banner } from '../../../ui/Banner';
import { Bezel } from '../../../ui/Bezel';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import type { Attachment } from './useAttachment';

/** The very copy that calculators will get. */
export function CalculatorPreview({ preview, problem }: Attachment): ReactElement {
  const online = useAccountState((state) => state.online);
  if (problem) return <Banner tone="danger" message={problem} />;
  if (preview === null || (!preview && !online)) {
    return (
      <Banner
        tone="neutral"
        title={online ? 'No calculator preview' : 'Offline'}
        message="The calculator's copy is made on the server. You can send the photo without seeing it."
      />
    );
  }
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="label">
        On the calculator
      </Text>
      <Bezel uri={preview} label="Calculator preview" />
    </Stack>
  );
}
