import { stat } from '@dr.pogodin/react-native-fs';
import { STORED_PHOTO } from '@sqo/domain/photos';
import type { Photo, Photos } from '../platform';
import { crop } from './cropper';
import { pickFile } from './filePicker';
import { pathOf, removeIfPresent } from './files';
import { pickFromLibrary } from './imagePicker';
import type { Intake } from './intake';
import { redraw } from './resizer';

const QUALITIES = [88, 70, 40];

export function createPhotos(intake: Intake): Photos {
  return {
    pickFromLibrary: () => pickFromLibrary(intake),
    pickFile: () => pickFile(intake),
    crop,
    rotate: ({ uri, width, height }) => redraw(uri, { side: Math.max(width, height), degrees: 90 }),
    shrink,
  };
}

async function shrink({ uri }: Photo): Promise<Photo> {
  for (const quality of QUALITIES) {
    const copy = await redraw(uri, { side: STORED_PHOTO.longestSide, quality });
    if ((await stat(pathOf(copy.uri))).size <= STORED_PHOTO.bytes) return copy;
    await removeIfPresent(pathOf(copy.uri));
  }
  throw new Error('The photo could not be made small enough.');
}
