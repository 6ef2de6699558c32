import {
  DEFAULT_TEXT_SIZE,
  deviceEndpoints,
  textSize,
  type AnswerDisplay,
  type TextSize,
} from '@sqo/domain/devices';
import type { AnswerStyle } from '@sqo/domain/explanations';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useAccountState } from '../../../session/contexts';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { dateAndTime } from '../../../ui/dates';
import { ErrorText } from '../../../ui/ErrorText';
import { Segmented } from '../../../ui/Segmented';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { toast } from '../../../ui/Toast';
import { useAction } from '../../../ui/useAction';
import { useDeviceAction } from '../useDeviceAction';
import { PageView } from './PageView';

const SIZES = textSize.options.map((value) => ({ value, label: value }));

interface CalculatorPreviewProps {
  questionId: string;
  section: AnswerStyle;
}

/** A section of an answer as the calculator shows it, and the choice of its text size. */
export function CalculatorPreview({
  questionId: id,
  section,
}: CalculatorPreviewProps): ReactElement {
  const { call, disabled } = useDeviceAction();
  const display = useAccountState((state) => state.tables.answerDisplays.get(id));
  const linked = useAccountState((state) => state.tables.devices.size > 0);
  const [size = display?.deviceTextSize ?? DEFAULT_TEXT_SIZE, setSize] = useState<TextSize>();
  const save = useAction(async () => {
    await call(deviceEndpoints.chooseSize, { params: { id }, body: { size } });
    toast(`Size ${size} saved`);
  });
  return (
    <Stack>
      <PageView key={section} id={id} section={section} size={size} />
      <Segmented label="Text size" options={SIZES} value={size} onChange={setSize} />
      <Button
        label="Use this size on calculator"
        variant="secondary"
        busy={save.busy}
        disabled={disabled || display?.deviceTextSize === size}
        onPress={save.run}
      />
      <ErrorText message={save.error} />
      {display && <SizeStatus {...display} />}
      {!linked && (
        <Text variant="caption" color="muted" center>
          This is how the optional companion calculator shows it. You can link one in Devices.
        </Text>
      )}
    </Stack>
  );
}

function SizeStatus({ deviceTextSize: size, appliedAt }: AnswerDisplay): ReactElement {
  return appliedAt === null ? (
    <Banner
      icon={Clock}
      title={`Size ${size} is saved, not applied yet`}
      message="The calculator applies it the next time it opens this answer."
    />
  ) : (
    <Banner
      tone="good"
      title={`Size ${size} is applied on the calculator`}
      message={`Since ${dateAndTime(appliedAt)}.`}
    />
  );
}
