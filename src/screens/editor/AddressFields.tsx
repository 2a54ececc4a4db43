import { FormField } from '../../components/forms/FormField';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import type { ListingControl } from './listingForm';

export function AddressFields({ control }: { control: ListingControl }) {
  return (
    <Section title="Where is it?">
      <FormField
        control={control}
        name="addressLine"
        label="First line of address"
        autoComplete="address-line1"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="town"
        label="Town or city"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="postcode"
        label="Postcode"
        autoComplete="postal-code"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="areaName"
        label="Street or area that buyers see"
        hint="Optional"
        autoCapitalize="words"
      />
      <Notice
        icon="lock-outline"
        message="Your full address stays private until a buyer books a viewing or you accept their offer."
      />
    </Section>
  );
}
