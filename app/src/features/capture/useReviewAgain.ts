import { useNavigation } from '@react-navigation/native';
import type { Question } from '@sqo/domain/questions';
import { Refusal } from '@sqo/domain/refusals';
import { Image } from 'react-native';
import type { Photo } from '../../platform';
import { useAccount, usePlatform } from '../../session/contexts';
import { useAction, type Action } from '../../ui/useAction';

/** Opens Review on a saved question's photo, whole or cropped first, to make another question. */
export function useReviewAgain({ imagePath, courseId }: Question): Action<['whole' | 'cropped']> {
  const account = useAccount();
  const { photos } = usePlatform();
  const navigation = useNavigation();
  return useAction(async (how) => {
    const uri = imagePath && (await account.photos.show(imagePath));
    if (!uri) {
      throw new Refusal(
        'unreachable',
        "The full photo isn't on this phone yet. Connect and retry.",
      );
    }
    const whole = await new Promise<Photo>((resolve, reject) => {
      Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject);
    });
    const photo = how === 'cropped' ? await photos.crop(whole) : whole;
    if (photo !== 'cancelled') navigation.navigate('Review', { photo, courseId });
  });
}
