import decode from 'heic-decode';
import workerpool from 'workerpool';
import { imageOf, type Pixels, pixelsOf } from './pixels';
import { storedForm } from './storedForm';

/** Shrinks here, so that only a stored photo's worth of pixels goes back to the server. */
async function decodeHeic(buffer: Uint8Array): Promise<Pixels> {
  return pixelsOf(storedForm(imageOf({ ...(await decode({ buffer })), channels: 4 })));
}
export type DecodeHeic = typeof decodeHeic;

workerpool.worker({ decodeHeic });
