import type { PropsWithChildren } from 'react';
import { z } from 'zod';

import { trimText, useSchemaForm } from '../../utils/validation';
import { FormField } from '../forms/FormField';
import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface TextSheetProps extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isDirty'
> {
  label: string;
  placeholder?: string;
  initialText?: string;
  schema: z.ZodString;
  isMultiline?: boolean;
  onSubmit: (text: string) => void;
}

/** A decision that takes one piece of text. */
export function TextSheet({
  label,
  placeholder,
  initialText = '',
  schema,
  isMultiline = true,
  onSubmit,
  children,
  ...sheetProps
}: PropsWithChildren<TextSheetProps>) {
  const form = useSchemaForm(z.object({ text: trimText(schema) }), {
    text: initialText,
  });
  const submitForm = form.handleSubmit(({ text }) => onSubmit(text));
  return (
    <ConfirmSheet
      {...sheetProps}
      isDirty={form.formState.isDirty}
      onConfirm={() => void submitForm()}
    >
      {children}
      <FormField
        control={form.control}
        name="text"
        label={label}
        placeholder={placeholder}
        multiline={isMultiline}
        characterLimit={schema.maxLength}
      />
    </ConfirmSheet>
  );
}
