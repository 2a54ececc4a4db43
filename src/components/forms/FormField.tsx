import type { ComponentType } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<
  Values extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  component?: ComponentType<TextFieldProps>;
}

/** Connects a text field to a form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  component: Component = TextField,
  error,
  ...props
}: FormFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Component
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  );
}
