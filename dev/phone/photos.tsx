import type { Photos, Picked } from '@sqo/app/platform';
import type { PercentCrop } from 'react-image-crop';
import { decodePhoto } from './decode';
import { Cropper } from './overlays/Cropper';
import { present } from './overlays/Overlay';
import { cut, rotate, shrink } from './pictures';
import { takeNextSample } from './samplePhotos';

export const browserPhotos: Photos = {
  pickFromLibrary: () => takeNextSample() ?? pick('image/*,.heic,.heif'),
  pickFile: () => takeNextSample() ?? pick(''),
  async crop(photo) {
    const part = await present<PercentCrop | 'cancelled'>((finish) => (
      <Cropper photo={photo} onFinish={finish} />
    ));
    return part === 'cancelled' ? part : cut(photo, part);
  },
  rotate,
  shrink,
};

async function pick(accept: string): Promise<Picked> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  document.body.append(input);
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? decodePhoto(file) : 'cancelled';
}
