import { calculatorEndpoints as calls, type OpenedAnswer } from '@sqo/domain/calculator';
import type { PageAddress } from '@sqo/domain/devices';
import { useState, type ReactNode } from 'react';
import { Bitmap } from '../Bitmap';
import { Display } from '../Display';
import { useKeypad } from '../Keypad';
import { tell } from '../memory';
import { useReply } from '../useReply';

type Section = PageAddress['section'];

const SECTIONS: Record<Section, string> = {
  readAs: 'Read as',
  hint: 'Hint',
  steps: 'Steps',
  concise: 'Concise',
};

const CAVEATS: Record<OpenedAnswer['caveats'][number], string> = {
  photo_not_read: 'The photo was not read.',
  notes_not_applied: 'Notes were not applied.',
  question_changed: 'The question has changed since.',
};

interface Address {
  claimId: string;
  id: string;
}

export function AnswerView(params: Address): ReactNode {
  const answer = useReply((server) => server.call(calls.answer, { params }));
  if (!answer) return <Display title="Answer" />;
  return <Pages params={params} answer={answer} />;
}

function Pages({ params, answer }: { params: Address; answer: OpenedAnswer }): ReactNode {
  // A size chosen while the answer is open waits until it is next opened.
  const [{ size, sizeToReport: number, model, caveats }] = useState(answer);
  const [place, setPlace] = useState({ section: answer.style as Section, page: 1 });
  const shown = useReply(async (server) => {
    const picture = await server.picture(calls.page, { params: { ...params, ...place, size } });
    if (number) await server.call(calls.reportSize, { params, body: { number } });
    return { ...picture, ...place };
  }, `${place.section} ${place.page}`);

  function turnTo(section: Section, page: number): void {
    tell(undefined);
    setPlace({ section, page });
  }
  useKeypad((key) => {
    if (!shown) return;
    if (key === 'Up' && shown.page > 1) turnTo(shown.section, shown.page - 1);
    if (key === 'Down' && !shown.isLast) turnTo(shown.section, shown.page + 1);
  });

  const title = shown && `${SECTIONS[shown.section]}, page ${shown.page} · ${size}`;
  const notes = [`Written by: ${model}.`, ...caveats.map((caveat) => CAVEATS[caveat])];
  return (
    <Display
      title={title ?? 'Answer'}
      caption={[...(shown?.isLast === false ? ['Press Down for more.'] : []), ...notes].join(' ')}
      softKeys={(Object.keys(SECTIONS) as Section[]).map((section) => ({
        label: SECTIONS[section],
        chosen: section === place.section,
        onPress: () => turnTo(section, 1),
      }))}
    >
      {shown && <Bitmap png={shown.png} label="Page of the answer" />}
    </Display>
  );
}
