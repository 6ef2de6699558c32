import type { ComponentType, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

export interface FormFieldProps<Values extends FieldValues, Parsed> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** A component that adds something to `Field`. */
  as?: ComponentType<FieldProps>;
}

/** A `Field` whose value and error belong to a form from `useSchemaForm`. */
export function FormField<Values extends FieldValues, Parsed>({
  control,
  name,
  as: Shown = Field,
  ...props
}: FormFieldProps<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Shown
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
