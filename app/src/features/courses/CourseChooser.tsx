import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { MenuSheet, type MenuItem } from '../../ui/MenuSheet';
import { Swatch } from '../../ui/Swatch';
import { CourseDialog } from './CourseDialog';
import { NO_COURSE, useCourses } from './useCourses';

export interface CourseChoice {
  /** Null is "No course". Undefined marks none as chosen. */
  value: string | null | undefined;
  onChange: (courseId: string | null) => void;
}

/** Each course and "No course", for a `MenuSheet`. */
export function useCourseItems({ value, onChange }: CourseChoice): MenuItem[] {
  return [...useCourses(), { id: null, name: NO_COURSE, color: undefined }].map(
    ({ id, name, color }) => ({
      label: name,
      leading: <Swatch color={color} size={16} />,
      selected: id === value,
      onPress: () => onChange(id),
    }),
  );
}

interface CourseChooserProps extends CourseChoice {
  title: string;
  /** The control that opens it. */
  children: (open: () => void) => ReactNode;
}

/** A sheet of the courses, which can also create one. */
export function CourseChooser({ title, children, ...choice }: CourseChooserProps): ReactElement {
  const items = useCourseItems(choice);
  const [step, setStep] = useState<'choosing' | 'creating'>();
  const close = (): void => setStep(undefined);
  const create = {
    label: 'New course',
    leading: <Icon icon={Plus} size={16} color="accent" />,
    onPress: () => setStep('creating'),
  };
  return (
    <>
      {children(() => setStep('choosing'))}
      {step === 'choosing' && (
        <MenuSheet title={title} items={[...items, create]} onClose={close} />
      )}
      {step === 'creating' && <CourseDialog onCreated={choice.onChange} onClose={close} />}
    </>
  );
}
