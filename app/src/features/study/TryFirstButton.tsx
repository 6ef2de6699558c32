import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useExercise } from './useSchedule';

/** Draws nothing unless the question has an answer to try against. */
export function TryFirstButton({ id }: { id: string }): ReactElement | null {
  const navigation = useNavigation();
  if (!useExercise(id)) return null;
  return (
    <Button
      label="Try first"
      variant="secondary"
      icon={PencilLine}
      onPress={() => navigation.navigate('TryFirst', { id })}
    />
  );
}
