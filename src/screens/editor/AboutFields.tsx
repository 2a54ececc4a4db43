import { useController } from 'react-hook-form';

import { zHome } from '../../api/generated/zod.gen';
import { FormField } from '../../components/forms/FormField';
import { HomeTypeField } from '../../components/forms/HomeTypeField';
import { Stepper } from '../../components/forms/Stepper';
import { Section } from '../../components/Section';
import type { ListingControl } from './listingForm';

function RoomStepper({
  control,
  name,
  label,
}: {
  control: ListingControl;
  name: 'bedrooms' | 'bathrooms';
  label: string;
}) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <Stepper
      label={label}
      range={zHome.shape[name]}
      value={value}
      onChange={onChange}
    />
  );
}

export function AboutFields({ control }: { control: ListingControl }) {
  const { field, fieldState } = useController({ control, name: 'type' });
  return (
    <Section title="What kind of home is it?">
      <HomeTypeField
        role="radio"
        selectedTypes={field.value ? [field.value] : []}
        error={fieldState.error?.message}
        onPress={field.onChange}
      />
      <RoomStepper control={control} name="bedrooms" label="Bedrooms" />
      <RoomStepper control={control} name="bathrooms" label="Bathrooms" />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="What do you love about living here?"
        multiline
        characterLimit={zHome.shape.description.maxLength}
      />
    </Section>
  );
}
