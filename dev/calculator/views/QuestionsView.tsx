import { CALCULATOR_PAGE, calculatorEndpoints as calls } from '@sqo/domain/calculator';
import { useState, type ReactNode } from 'react';
import { Display } from '../Display';
import { go } from '../memory';
import { Menu } from '../Menu';
import { useReply } from '../useReply';

export function QuestionsView({ claimId }: { claimId: string }): ReactNode {
  const [skip, setSkip] = useState(0);
  const page = useReply(
    (server) => server.call(calls.questions, { params: { claimId }, query: { skip } }),
    skip,
  );
  const softKeys = [
    ...(skip ? [{ label: 'Newer', onPress: () => setSkip(skip - CALCULATOR_PAGE) }] : []),
    ...(page?.more ? [{ label: 'Older', onPress: () => setSkip(skip + CALCULATOR_PAGE) }] : []),
  ];
  return (
    <Display title="Questions" softKeys={softKeys}>
      {page && (
        <Menu
          key={skip}
          ifEmpty="No questions yet"
          items={page.questions.map(({ id, title, status, hasAnswer }) => ({
            label: title || 'Photo',
            note: status,
            onPress: () => go({ view: { name: hasAnswer ? 'answer' : 'question', id, title } }),
          }))}
        />
      )}
    </Display>
  );
}
