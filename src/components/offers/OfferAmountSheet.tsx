import type { PropsWithChildren } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { OfferRequest } from '../../api/generated/types.gen';
import { zOfferRequest } from '../../api/generated/zod.gen';
import type { MutationState } from '../../api/useApiMutation';
import { describePriceDifference, formatPrice } from '../../utils/money';
import {
  createPriceSchema,
  trimText,
  useSchemaForm,
} from '../../utils/validation';
import { FormField } from '../forms/FormField';
import { PriceField } from '../forms/TextField';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Text } from '../Text';

const noteSchema = zOfferRequest.shape.note.unwrap();
const formSchema = z.object({
  amount: createPriceSchema(zOfferRequest.shape.amount),
  note: trimText(noteSchema),
});

interface OfferAmountSheetProps {
  title: string;
  message: string;
  /** Starts the main button's label, which ends with the amount. */
  verb: string;
  askingPrice: number | null;
  mutation: MutationState;
  onSubmit: (offer: OfferRequest) => void;
}

export function OfferAmountSheet({
  verb,
  askingPrice,
  onSubmit,
  children,
  ...sheetProps
}: PropsWithChildren<OfferAmountSheetProps>) {
  const form = useSchemaForm(formSchema, { amount: '', note: '' });
  const amount = formSchema.shape.amount.safeParse(
    useWatch({ control: form.control, name: 'amount' }),
  ).data;
  const submitForm = form.handleSubmit(offer => onSubmit(offer));
  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={amount ? `${verb} ${formatPrice(amount)}` : verb}
      isDirty={form.formState.isDirty}
      onConfirm={() => void submitForm()}
    >
      <FormField
        control={form.control}
        name="amount"
        label="Amount"
        component={PriceField}
        hint={
          amount && askingPrice
            ? describePriceDifference(amount, askingPrice)
            : undefined
        }
      />
      {children}
      <FormField
        control={form.control}
        name="note"
        label="Note (optional)"
        placeholder="Timing, or what the price includes"
        multiline
        characterLimit={noteSchema.maxLength}
      />
      <Text variant="caption" color="textMuted" align="center">
        Offers are subject to contract.
      </Text>
    </ConfirmSheet>
  );
}
