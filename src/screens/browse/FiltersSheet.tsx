import { useState } from 'react';

import { useHomeCounts } from '../../api/browse';
import type { SearchFilters } from '../../api/generated/types.gen';
import { zTenure } from '../../api/generated/zod.gen';
import { useCreateSavedSearch } from '../../api/savedSearches';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { HomeTypeField } from '../../components/forms/HomeTypeField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Row, Stack } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { TextButton } from '../../components/TextButton';
import { STATUS_LABELS, TENURE_LABELS } from '../../constants/labels';
import { useSheets } from '../../contexts/SheetContext';
import { useSearch } from '../../contexts/useSearch';
import { toggleItem } from '../../utils/arrays';
import { formatHomeCount } from '../../utils/searchText';
import { PriceRangeField } from './PriceRangeField';

const STATUS_OPTIONS = [
  undefined,
  'on_market',
  'off_market',
  'under_offer',
] as const;
const BEDROOM_OPTIONS = [0, 1, 2, 3, 4, 5];

export function FiltersSheet() {
  const { closeSheet } = useSheets();
  const [{ sort, ...appliedFilters }, setSearch] = useSearch();
  const [filters, setFilters] = useState<SearchFilters>(appliedFilters);
  const { data: counts } = useHomeCounts({ ...filters, sort });
  const createSavedSearchMutation = useCreateSavedSearch();
  const successOptions = useSheetCompletion(
    "Search saved. We'll tell you about new matches.",
  );
  const updateFilters = (changes: SearchFilters) =>
    setFilters({ ...filters, ...changes });

  function showHomes() {
    setSearch({ ...filters, sort });
    closeSheet();
  }

  function saveFilters() {
    setSearch({ ...filters, sort });
    createSavedSearchMutation.mutate({ body: filters }, successOptions);
  }

  return (
    <Sheet
      title="Filters"
      trailing={
        <TextButton
          label="Reset"
          onPress={() => setFilters({ town: filters.town })}
        />
      }
      footer={
        <>
          <ErrorNotice error={createSavedSearchMutation.error} />
          <Row wrap>
            <Button
              grow
              tone="secondary"
              icon="bell-outline"
              label="Save search"
              isLoading={createSavedSearchMutation.isPending}
              onPress={saveFilters}
            />
            <Button
              grow
              label={`Show ${counts ? formatHomeCount(counts.totalCount, counts.countLimit) : 'homes'}`}
              onPress={showHomes}
            />
          </Row>
        </>
      }
    >
      <ChoiceField
        isJustified
        label="Market status"
        options={STATUS_OPTIONS}
        getLabel={status => (status ? STATUS_LABELS[status] : 'All')}
        value={filters.status}
        onChange={status => updateFilters({ status })}
      />
      <PriceRangeField range={filters} onChange={updateFilters} />
      <ChoiceField
        isJustified
        label="Bedrooms"
        options={BEDROOM_OPTIONS}
        getLabel={count => (count ? `${count}+` : 'Any')}
        value={filters.minBedrooms ?? 0}
        onChange={minBedrooms => updateFilters({ minBedrooms })}
      />
      <HomeTypeField
        role="checkbox"
        selectedTypes={filters.types ?? []}
        onPress={type =>
          updateFilters({ types: toggleItem(filters.types ?? [], type) })
        }
      />
      <ChoiceField
        label="Tenure"
        options={[undefined, ...zTenure.options]}
        getLabel={tenure => (tenure ? TENURE_LABELS[tenure] : 'Any')}
        value={filters.tenure}
        onChange={tenure => updateFilters({ tenure })}
      />
      <Stack>
        <SwitchRow
          title="Off-street parking"
          value={filters.hasParking ?? false}
          onChange={hasParking => updateFilters({ hasParking })}
        />
        <SwitchRow
          title="Outdoor space"
          value={filters.hasOutdoorSpace ?? false}
          onChange={hasOutdoorSpace => updateFilters({ hasOutdoorSpace })}
        />
        <SwitchRow
          title="Chain free"
          value={filters.isChainFree ?? false}
          onChange={isChainFree => updateFilters({ isChainFree })}
        />
      </Stack>
    </Sheet>
  );
}
