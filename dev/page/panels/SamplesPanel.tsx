import { Images } from 'lucide-react';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SAMPLES } from '../../samples/questions';
import { SampleChoice } from '../../samples/SampleChoice';
import { switches } from '../../switches';
import { Panel } from '../Panel';

export function SamplesPanel(): ReactNode {
  const { nextSample } = useStore(switches);
  return (
    <Panel title="Sample photos" icon={Images}>
      <SampleChoice
        columns={4}
        chosen={nextSample}
        onChoose={(name) => switches.setState({ nextSample: name === nextSample ? null : name })}
      />
      <p role="status">
        {nextSample
          ? `“${SAMPLES[nextSample].label}” is the next photo. On the phone, press + and then Camera or Photos.`
          : 'Press one to make it the next photo that the phone takes or picks.'}
      </p>
    </Panel>
  );
}
