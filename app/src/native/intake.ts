import { read, readFile, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { badPhoto, INCOMING_PHOTO } from '@sqo/domain/photos';
import { Image } from 'react-native';
import type { Photo } from '../platform';
import { pathOf, removeIfPresent } from './files';
import { onWhite } from './onWhite';
import type { PageRunner } from './pageRunner';
import { HEAD_BYTES, pictureKind } from './pictureKind';
import { redraw } from './resizer';

/**
 * Leaves detail to crop into. Bounding the shorter side keeps a long screenshot legible, and lets
 * Android decode a 200-megapixel photo at a sixteenth of its size.
 */
const WORKING_SIZE = { side: 2400, mode: 'cover' } as const;

/** Makes an upright JPEG of a picker's temporary file, and removes that file. */
export type Intake = (uri: string) => Promise<Photo>;

export function createIntake(page: PageRunner): Intake {
  async function workingCopy(uri: string): Promise<Photo> {
    const { size } = await stat(pathOf(uri));
    if (size === 0) throw badPhoto('empty');
    if (size > INCOMING_PHOTO.bytes) throw badPhoto('bytes');
    const kind = pictureKind(await read(pathOf(uri), HEAD_BYTES, 0, 'ascii'));
    const { width, height } = await Image.getSize(uri).catch(refuseAsDamaged);
    if (width * height > INCOMING_PHOTO.pixels) throw badPhoto('pixels');

    const format = kind === 'opaque' ? 'JPEG' : 'PNG';
    const copy = await redraw(uri, { ...WORKING_SIZE, format }).catch(refuseAsDamaged);
    if (kind === 'opaque') return copy;
    return flattened(copy).finally(() => removeIfPresent(pathOf(copy.uri)));
  }

  async function flattened(png: Photo): Promise<Photo> {
    const uri = `${png.uri}.jpg`;
    const jpeg = await onWhite(page, await readFile(pathOf(png.uri), 'base64'));
    await writeFile(pathOf(uri), jpeg, 'base64');
    return { ...png, uri };
  }

  return (uri) => workingCopy(uri).finally(() => removeIfPresent(pathOf(uri)));
}

function refuseAsDamaged(): never {
  throw badPhoto('damaged');
}
