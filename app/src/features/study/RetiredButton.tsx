import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { counted } from '../../ui/counted';
import { useSchedule } from './useSchedule';

export function RetiredButton({ courseId }: { courseId: string | undefined }): ReactElement | null {
  const navigation = useNavigation();
  const count = useSchedule(courseId).filter(({ retired }) => retired).length;
  if (count === 0) return null;
  return (
    <Button
      label={counted(count, 'retired question')}
      variant="quiet"
      onPress={() => navigation.navigate('Retired', { courseId })}
    />
  );
}
