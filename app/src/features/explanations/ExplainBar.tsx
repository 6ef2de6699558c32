import { unitsLeft } from '@sqo/domain/allowance';
import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { useAllowance } from '../../session/useUser';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { dateAndTime } from '../../ui/dates';
import { ErrorText } from '../../ui/ErrorText';
import { Segmented } from '../../ui/Segmented';
import { useAction } from '../../ui/useAction';
import { STYLE_OPTIONS } from '../profile/answerStyles';
import { allowanceLeft } from './allowanceLeft';
import { requestExplanation } from './requestExplanation';

interface ExplainBarProps {
  questionId: string;
  label: 'Explain' | 'Explain again' | 'Retry';
  style: AnswerStyle;
  onStyleChange: (style: AnswerStyle) => void;
}

export function ExplainBar({
  questionId,
  label,
  style,
  onStyleChange,
}: ExplainBarProps): ReactElement {
  const account = useAccount();
  const online = useAccountState((state) => state.online);
  const allowance = useAllowance();
  const explain = useAction(() => requestExplanation(account, questionId, style));
  const spent = allowance !== undefined && unitsLeft(allowance) === 0;
  return (
    <>
      {spent ? (
        <Banner
          tone="warning"
          message={`Your AI allowance is used up: ${allowanceLeft(allowance)}.`}
        />
      ) : (
        <ErrorText message={explain.error} />
      )}
      <Segmented
        label="Answer style"
        options={STYLE_OPTIONS}
        value={style}
        onChange={onStyleChange}
      />
      <Button
        label={label}
        detail={allowance && allowanceLeft(allowance)}
        busy={explain.busy}
        disabled={online ? spent && `Resets ${dateAndTime(allowance.allowanceResetAt)}` : 'Offline'}
        onPress={explain.run}
      />
    </>
  );
}
