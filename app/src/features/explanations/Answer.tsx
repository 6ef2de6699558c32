import type { AnswerStyle, Explanation } from '@sqo/domain/explanations';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Panel } from '../../ui/Panel';
import { Segmented } from '../../ui/Segmented';
import { Stack } from '../../ui/Stack';
import { CalculatorPreview } from '../devices/preview/CalculatorPreview';
import { ViewToggle, type AnswerView } from '../devices/preview/ViewToggle';
import { EditButton } from '../questions/EditButton';
import { Wording } from '../questions/Wording';
import { Reading } from '../reading/Reading';
import { ReviewStatus } from '../study/ReviewStatus';
import { TryFirstButton } from '../study/TryFirstButton';
import { AnswerHeading } from './AnswerHeading';
import { Caveats } from './Caveats';
import { Concise } from './Concise';
import { Origin } from './Origin';
import { Steps } from './Steps';
import { Working } from './Working';

const TABS: readonly { value: AnswerStyle; label: string }[] = [
  { value: 'hint', label: 'Hint' },
  { value: 'steps', label: 'Full steps' },
  { value: 'concise', label: 'Concise' },
];

interface AnswerProps {
  explanation: Explanation;
  /** The question has changed since. */
  outdated: boolean;
}

export function Answer({ explanation, outdated }: AnswerProps): ReactElement {
  const { id, readAs, working } = explanation;
  const [tab, setTab] = useState(explanation.style);
  const [stepsShown, setStepsShown] = useState(1);
  const [view, setView] = useState<AnswerView>('reading');
  // The small print comes a frame after the answer, and so does not hold it up.
  const settled = useDeferredValue(true, false);
  const panel = view === 'calculator' ? view : tab;
  const part = explanation.caveats.includes('photo_not_read') ? 'typed' : 'reading';
  return (
    <Stack gap="lg">
      {readAs && !outdated ? (
        <Wording
          title="Read as"
          text={readAs}
          action={<EditButton label="Correct it" id={id} part={part} />}
        />
      ) : null}
      <AnswerHeading outdated={outdated} action={<TryFirstButton id={id} />} />
      {readAs && outdated ? (
        <Wording title="Written before your change, for" text={readAs} />
      ) : null}
      <Caveats explanation={explanation} />
      <ViewToggle value={view} onChange={setView} />
      <Segmented kind="tabs" label="Explanation" options={TABS} value={tab} onChange={setTab} />
      <Stack role="tabpanel" gap="sm">
        {panel === 'calculator' && <CalculatorPreview questionId={id} section={tab} />}
        {panel === 'hint' && (
          <>
            <Panel>
              <Reading text={explanation.hint} />
            </Panel>
            <Button
              label="Still stuck? Go step by step"
              variant="quiet"
              onPress={() => setTab('steps')}
            />
          </>
        )}
        {panel === 'steps' && (
          <Steps explanation={explanation} shown={stepsShown} onShow={setStepsShown} />
        )}
        {panel === 'concise' && <Concise explanation={explanation} />}
      </Stack>
      {working.length > 0 && <Working working={working} discreet={tab === 'hint'} />}
      <Divider />
      {settled && <Origin explanation={explanation} />}
      {settled && <ReviewStatus id={id} />}
    </Stack>
  );
}
