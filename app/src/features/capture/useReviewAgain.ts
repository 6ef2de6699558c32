import { useNavigation } from '@react-navigation/native';
import type { Question } from '@sqo/domain/questions';
import { useAccount, usePlatform } from '../../session/contexts';
import { useAction, type Action } from '../../ui/useAction';
import { storedPhoto } from './storedPhoto';

/** Opens Review on a saved question's photo, whole or cropped first, to make another question. */
export function useReviewAgain({ imagePath, courseId }: Question): Action<['whole' | 'cropped']> {
  const account = useAccount();
  const { photos } = usePlatform();
  const navigation = useNavigation();
  return useAction(async (how) => {
    if (!imagePath) return;
    const whole = await storedPhoto(account, imagePath);
    const photo = how === 'cropped' ? await photos.crop(whole) : whole;
    if (photo !== 'cancelled') navigation.navigate('Review', { photo, courseId });
  });
}
