import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Routes } from '../../navigation/routes';
import { Button } from '../../ui/Button';

/** Opens the editor on one part of a question. */
export function EditButton({
  label,
  ...target
}: Routes['EditQuestion'] & { label: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      variant="quiet"
      onPress={() => navigation.navigate('EditQuestion', target)}
    />
  );
}
