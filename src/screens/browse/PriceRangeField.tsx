import { useState } from 'react';

import type { SearchFilters } from '../../api/generated/types.gen';
import { Chip } from '../../components/forms/Chip';
import { Field } from '../../components/forms/Field';
import { SelectBox } from '../../components/forms/SelectBox';
import { Grid, Row } from '../../components/Layout';
import { formatPrice, formatShortPrice } from '../../utils/money';

const PENCE_PER_THOUSAND_POUNDS = 100_000;
const PRICE_STEPS = [
  100, 150, 200, 250, 300, 350, 400, 450, 500, 600, 750, 1000, 1500, 2000, 5000,
].map(thousands => thousands * PENCE_PER_THOUSAND_POUNDS);

type PriceRange = Pick<SearchFilters, 'minPrice' | 'maxPrice'>;

export function PriceRangeField({
  range,
  onChange,
}: {
  range: PriceRange;
  onChange: (changes: PriceRange) => void;
}) {
  const [openBound, setOpenBound] = useState<keyof PriceRange | null>(null);
  const prices = PRICE_STEPS.filter(price =>
    openBound === 'minPrice'
      ? price <= (range.maxPrice ?? Infinity)
      : price >= (range.minPrice ?? 0),
  );

  function renderBound(bound: keyof PriceRange, label: string) {
    const price = range[bound];
    return (
      <SelectBox
        hasChevron
        label={label}
        value={price ? formatPrice(price) : 'Any'}
        isOpen={openBound === bound}
        onPress={() => setOpenBound(openBound === bound ? null : bound)}
      />
    );
  }

  return (
    <Field label="Price">
      <Row align="stretch">
        {renderBound('minPrice', 'Minimum')}
        {renderBound('maxPrice', 'Maximum')}
      </Row>
      {openBound && (
        <Grid columnCount={4}>
          {[undefined, ...prices].map(price => (
            <Chip
              key={price ?? 'any'}
              grow
              label={price ? formatShortPrice(price) : 'Any'}
              isSelected={range[openBound] === price}
              onPress={() => {
                onChange({ [openBound]: price });
                setOpenBound(null);
              }}
            />
          ))}
        </Grid>
      )}
    </Field>
  );
}
