import type { Photo } from '@sqo/app/platform';
import { photograph } from '../samples/photograph';
import type { SampleName } from '../samples/questions';
import { switches } from '../switches';
import { photoOf } from './pictures';

export function samplePhoto(name: SampleName): Promise<Photo> {
  return photoOf(photograph(name, 1600));
}

/** The sample chosen on the dev page, once. */
export function takeNextSample(): Promise<Photo> | null {
  const { nextSample } = switches.getState();
  if (!nextSample) return null;
  switches.setState({ nextSample: null });
  return samplePhoto(nextSample);
}
