import { unitsLeft } from '@sqo/domain/allowance';
import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { useAccount, useAccountState } from '../../session/contexts';
import { useAllowance } from '../../session/useUser';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { dateAndTime } from '../../ui/dates';
import { ErrorText } from '../../ui/ErrorText';
import { useAction } from '../../ui/useAction';
import { useUnsent } from '../outbox/useUnsent';
import { allowanceLeft } from './allowanceLeft';
import { requestExplanation } from './requestExplanation';

interface ExplainBarProps {
  questionId: string;
  label: 'Explain' | 'Explain again' | 'Retry';
  style: AnswerStyle;
}

export function ExplainBar({ questionId, label, style }: ExplainBarProps): ReactElement {
  const account = useAccount();
  const online = useAccountState((state) => state.online);
  const stuck = Boolean(useUnsent(questionId)?.failure);
  const allowance = useAllowance();
  const explain = useAction(() => requestExplanation(account, questionId, style));
  const spent = allowance !== undefined && unitsLeft(allowance) === 0;
  const obstacle =
    (!online && 'Offline') ||
    (spent && `Resets ${dateAndTime(allowance.allowanceResetAt)}`) ||
    (stuck && 'Not uploaded');
  return (
    <>
      {spent ? (
        <Banner tone="warning" message={`AI allowance used up: ${allowanceLeft(allowance)}`} />
      ) : (
        <ErrorText message={explain.error} />
      )}
      <Button
        label={label}
        detail={allowance && allowanceLeft(allowance)}
        busy={explain.busy}
        disabled={obstacle}
        onPress={explain.run}
      />
    </>
  );
}
