import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { z } from 'zod';

import { zAccountUpdate, zCodeRequest } from '../api/generated/zod.gen';
import { formatNumber, formatPrice, parsePrice } from './money';

function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === null) {
    return 'This is required.';
  }
  if (issue.code === 'too_small') {
    const minimum = formatNumber(Number(issue.minimum));
    return issue.origin === 'string'
      ? `Use at least ${minimum} characters.`
      : `Enter ${minimum} or more.`;
  }
  if (issue.code === 'too_big') {
    const maximum = formatNumber(Number(issue.maximum));
    return issue.origin === 'string'
      ? `Use at most ${maximum} characters.`
      : `Enter ${maximum} or less.`;
  }
  if (issue.code === 'invalid_format' && issue.format === 'email') {
    return 'Enter an e-mail address, like sam@example.com.';
  }
  return "That doesn't look right.";
}

/** A form whose limits come from the API's generated schemas, with errors in the user's words. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
) {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, { error: describeIssue }),
    defaultValues,
  });
}

export function trimText<Output>(schema: z.ZodType<Output, string>) {
  return z.string().trim().pipe(schema);
}

/** Parses typed pounds to pence, within the range of `penceSchema`. */
export function createPriceSchema(penceSchema: z.ZodInt) {
  const range = `${formatPrice(penceSchema.minValue)} to ${formatPrice(penceSchema.maxValue)}`;
  return z
    .string()
    .transform(parsePrice)
    .pipe(z.number('Enter an amount in pounds, like 250,000.'))
    .refine(
      pence => penceSchema.safeParse(pence).success,
      `Enter an amount from ${range}.`,
    );
}

export const emailSchema = trimText(zCodeRequest.shape.email);

export const accountNamesSchema = z.object({
  displayName: trimText(zAccountUpdate.shape.displayName.unwrap()),
  agencyName: trimText(zAccountUpdate.shape.agencyName.unwrap().unwrap()),
});
