import { useController, useFormContext } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '../../components/forms/FormField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { accountNamesSchema } from '../../utils/validation';

export const profileSchema = accountNamesSchema.extend({
  isAgent: z.boolean(),
});
export const EMPTY_PROFILE = {
  displayName: '',
  agencyName: '',
  isAgent: false,
};

/** Needs a surrounding `FormProvider` whose values include those of `profileSchema`. */
export function ProfileFields() {
  const { control } = useFormContext<z.input<typeof profileSchema>>();
  const { field: isAgent } = useController({ control, name: 'isAgent' });
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        hint="Buyers and sellers will see this."
        autoComplete="name"
        autoCapitalize="words"
      />
      <SwitchRow
        title="I'm an estate agent"
        subtitle="Owners can invite you to sell for them"
        value={isAgent.value}
        onChange={isAgent.onChange}
      />
      {isAgent.value && (
        <FormField
          control={control}
          name="agencyName"
          label="Agency (optional)"
          autoCapitalize="words"
        />
      )}
    </>
  );
}
