import type { Picked, Scanner } from '@sqo/app/platform';
import { present } from './overlays/Overlay';
import { Webcam, type Shot } from './overlays/Webcam';
import { paint, photoOf } from './pictures';
import { samplePhoto, takeNextSample } from './samplePhotos';

/** A browser has no edge detection, so scanning and the plain camera are the same. */
export const webcamScanner: Scanner = {
  scan: takePhoto,
  takePhoto,
  permissionHelp: 'Allow the camera in the site settings beside the address bar, then try again.',
};

async function takePhoto(): Promise<Picked> {
  const sample = takeNextSample();
  if (sample) return sample;

  const shot = await present<Shot>((finish) => <Webcam onFinish={finish} />);
  if (shot === 'missing') throw new Error('No webcam is available');
  if (typeof shot === 'string') return shot;
  return 'sample' in shot ? samplePhoto(shot.sample) : photoOf(paint(shot.frame, shot.frame));
}
