import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useHomeCounts } from '../../api/browse';
import type { BrowseSort } from '../../api/generated/types.gen';
import { zBrowseSort } from '../../api/generated/zod.gen';
import { CountBadge } from '../../components/CountBadge';
import { Chip, ChipScroller } from '../../components/forms/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { HeaderSurface } from '../../components/screen/Header';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { STATUS_LABELS } from '../../constants/labels';
import { RADII, SPACING } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';
import { createStylesHook } from '../../contexts/ThemeContext';
import { useSearch } from '../../contexts/useSearch';
import { formatPriceRange } from '../../utils/money';
import { formatHomeCount, listFilterLabels } from '../../utils/searchText';
import { FiltersSheet } from './FiltersSheet';

const QUICK_STATUSES = [undefined, 'on_market', 'off_market'] as const;

const SORTS: Record<BrowseSort, { title: string; icon: IconName }> = {
  newest: { title: 'Newest', icon: 'clock-outline' },
  price_asc: { title: 'Lowest price', icon: 'trending-down' },
  price_desc: { title: 'Highest price', icon: 'trending-up' },
};

export function BrowseHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const [search, setSearch] = useSearch();
  const { data: counts, isPlaceholderData } = useHomeCounts(search);
  const priceRange = formatPriceRange(search.minPrice, search.maxPrice);
  const openFilters = () => openSheet(<FiltersSheet />);
  const sortItems = zBrowseSort.options.map(sort => ({
    ...SORTS[sort],
    onSelect: () => setSearch({ ...search, sort }),
  }));

  return (
    <HeaderSurface>
      <Row>
        <Touchable
          aria-label={`Search, ${search.town ?? 'all areas'}`}
          onPress={() => navigation.navigate('LocationSearch')}
          style={styles.searchBox}
        >
          <Icon name="magnify" />
          <Text
            grow
            numberOfLines={1}
            variant={search.town ? 'bodyStrong' : 'body'}
            color={search.town ? 'text' : 'textMuted'}
          >
            {search.town ?? 'Anywhere'}
          </Text>
          {counts && !isPlaceholderData && (
            <Text variant="caption" color="textMuted">
              {formatHomeCount(counts.totalCount, counts.countLimit)}
            </Text>
          )}
        </Touchable>
        <View>
          <IconButton
            icon="tune-variant"
            label="Filters"
            onPress={openFilters}
          />
          <View style={styles.filterBadge}>
            <CountBadge count={listFilterLabels(search).length} />
          </View>
        </View>
      </Row>
      <ChipScroller>
        {QUICK_STATUSES.map(status => (
          <Chip
            key={status ?? 'all'}
            label={status ? STATUS_LABELS[status] : 'All'}
            isSelected={search.status === status}
            onPress={() => setSearch({ ...search, status })}
          />
        ))}
        <Chip
          role="button"
          trailingIcon="chevron-down"
          label={priceRange ?? 'Price'}
          isSelected={priceRange !== null}
          onPress={openFilters}
        />
        <Chip
          role="button"
          trailingIcon="chevron-down"
          label={search.minBedrooms ? `${search.minBedrooms}+ beds` : 'Beds'}
          isSelected={Boolean(search.minBedrooms)}
          onPress={openFilters}
        />
        <Chip
          role="button"
          trailingIcon="swap-vertical"
          label={SORTS[search.sort ?? 'newest'].title}
          isSelected={false}
          onPress={() =>
            openSheet(<MenuSheet title="Sort by" items={sortItems} />)
          }
        />
      </ChipScroller>
    </HeaderSurface>
  );
}

const useStyles = createStylesHook(colors => ({
  searchBox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADII.section,
    backgroundColor: colors.surfaceMuted,
  },
  filterBadge: {
    position: 'absolute',
    top: -2,
    right: -2,
    pointerEvents: 'none',
  },
}));
