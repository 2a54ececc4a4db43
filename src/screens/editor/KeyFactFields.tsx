import { useFormState, useWatch } from 'react-hook-form';

import {
  zHeating,
  zHome,
  zOutdoorSpace,
  zParking,
  zTenure,
} from '../../api/generated/zod.gen';
import { FormField } from '../../components/forms/FormField';
import { PriceField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import {
  HEATING_LABELS,
  OUTDOOR_SPACE_LABELS,
  PARKING_LABELS,
  TENURE_LABELS,
} from '../../constants/labels';
import { hasLease } from '../../utils/keyFacts';
import type { ListingControl } from './listingForm';
import { OptionalChoice } from './OptionalChoice';

export function KeyFactFields({ control }: { control: ListingControl }) {
  const tenure = useWatch({ control, name: 'tenure' });
  const { errors } = useFormState({ control });
  const hasLeaseError = Boolean(
    errors.leaseYearsLeft ?? errors.groundRent ?? errors.serviceCharge,
  );
  return (
    <Section title="Key facts" trailing="All optional">
      <OptionalChoice
        control={control}
        name="tenure"
        label="Tenure"
        options={zTenure.options}
        getLabel={option => TENURE_LABELS[option]}
      />
      {(hasLease(tenure) || hasLeaseError) && (
        <>
          <FormField
            control={control}
            name="leaseYearsLeft"
            label="Years left on the lease"
            inputMode="numeric"
          />
          <FormField
            control={control}
            name="groundRent"
            label="Ground rent a year"
            component={PriceField}
          />
          <FormField
            control={control}
            name="serviceCharge"
            label="Service charge a year"
            component={PriceField}
          />
        </>
      )}
      <OptionalChoice
        control={control}
        name="councilTaxBand"
        label="Council tax band"
        options={zHome.shape.councilTaxBand.unwrap().options}
      />
      <OptionalChoice
        isJustified
        control={control}
        name="epcRating"
        label="EPC rating"
        options={zHome.shape.epcRating.unwrap().options}
      />
      <FormField
        control={control}
        name="floorAreaSqFt"
        label="Floor area (sq ft)"
        hint="Your EPC gives it in square metres. Multiply by 10.76."
        inputMode="numeric"
      />
      <OptionalChoice
        control={control}
        name="parking"
        label="Parking"
        options={zParking.options}
        getLabel={option => PARKING_LABELS[option]}
      />
      <OptionalChoice
        control={control}
        name="outdoorSpace"
        label="Outdoor space"
        options={zOutdoorSpace.options}
        getLabel={option => OUTDOOR_SPACE_LABELS[option]}
      />
      <OptionalChoice
        control={control}
        name="heating"
        label="Heating"
        options={zHeating.options}
        getLabel={option => HEATING_LABELS[option]}
      />
      <OptionalChoice
        control={control}
        name="isChainFree"
        label="Chain"
        options={[true, false]}
        getLabel={isChainFree => (isChainFree ? 'Chain free' : 'In a chain')}
      />
      <FormField
        control={control}
        name="keyFeatures"
        label="Key features"
        hint="One on each line, up to ten."
        placeholder={'South-facing garden\nNew boiler'}
        multiline
      />
    </Section>
  );
}
