import type { AnswerStyle } from '@sqo/domain/explanations';
import type { ReactElement } from 'react';
import { useAccount } from '../../session/contexts';
import { ErrorText } from '../../ui/ErrorText';
import { useAction } from '../../ui/useAction';
import { StyleSelector } from '../explanations/StyleSelector';

export function DefaultStyleSection({ style }: { style: AnswerStyle }): ReactElement {
  const { write } = useAccount();
  const choose = useAction((defaultStyle: AnswerStyle) =>
    write({ type: 'profile.edit', args: { defaultStyle } }),
  );
  return (
    <>
      <StyleSelector title="Default answer style" value={style} onChange={choose.run} />
      <ErrorText message={choose.error} />
    </>
  );
}
