import { Refusal } from '@sqo/domain/refusals';
import { Image } from 'react-native';
import type { Account } from '../../data/account';
import type { Photo } from '../../platform';

/** A saved photo at its full size, as if it had just been picked. */
export async function storedPhoto(account: Account, imagePath: string): Promise<Photo> {
  const uri = await account.photos.show(imagePath);
  if (!uri) {
    throw new Refusal('unreachable', "The full photo isn't on this phone yet. Connect and retry.");
  }
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject);
  });
}
