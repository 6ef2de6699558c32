import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../../ui/FormField';
import { SuggestingField } from './SuggestingField';

export function SuggestingFormField<Values extends FieldValues, Parsed>(
  props: FormFieldProps<Values, Parsed>,
): ReactElement {
  return <FormField {...props} as={SuggestingField} />;
}
