import { zSeason } from '../../api/generated/zod.gen';
import { FormField } from '../../components/forms/FormField';
import { PriceField } from '../../components/forms/TextField';
import { Section } from '../../components/Section';
import { SEASON_LABELS } from '../../constants/labels';
import type { ListingControl } from './listingForm';
import { OptionalChoice } from './OptionalChoice';

const YEAR_OFFSETS = [0, 1, 2, 3, 4];

export function PriceFields({ control }: { control: ListingControl }) {
  const years = YEAR_OFFSETS.map(offset => new Date().getFullYear() + offset);
  return (
    <Section title="What's it worth?">
      <FormField
        control={control}
        name="askingPrice"
        label="Asking price"
        hint="Optional while off market: buyers see “Price on request”."
        component={PriceField}
      />
      <OptionalChoice
        isJustified
        control={control}
        name="moveYear"
        label="When do you hope to move?"
        options={years}
      />
      <OptionalChoice
        isJustified
        control={control}
        name="moveSeason"
        label="Time of year"
        options={zSeason.options}
        getLabel={season => SEASON_LABELS[season]}
      />
    </Section>
  );
}
