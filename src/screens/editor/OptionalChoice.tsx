import { useController } from 'react-hook-form';

import { ChoiceField } from '../../components/forms/ChoiceField';
import type {
  ListingControl,
  ListingValues,
  ParsedListing,
} from './listingForm';

interface OptionalChoiceProps<Name extends keyof ListingValues> {
  control: ListingControl;
  name: Name;
  label: string;
  options: readonly NonNullable<ListingValues[Name]>[];
  getLabel?: (option: NonNullable<ListingValues[Name]>) => string;
  isJustified?: boolean;
}

export function OptionalChoice<Name extends keyof ListingValues>({
  control,
  name,
  getLabel = String,
  ...props
}: OptionalChoiceProps<Name>) {
  const { field } = useController<
    ListingValues,
    keyof ListingValues,
    ParsedListing
  >({ control, name });
  return (
    <ChoiceField
      {...props}
      getLabel={getLabel}
      value={props.options.find(option => option === field.value)}
      onChange={field.onChange}
      onClear={() => field.onChange(null)}
    />
  );
}
