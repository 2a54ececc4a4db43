import type { SearchFilters } from '../api/generated/types.gen';
import {
  HOME_TYPE_LABELS,
  STATUS_LABELS,
  TENURE_LABELS,
} from '../constants/labels';
import { formatNumber, formatPriceRange } from './money';
import { formatCount } from './text';

/** Lists a label for each filter that is set, other than the location. */
export function listFilterLabels(filters: SearchFilters): string[] {
  return [
    filters.status && STATUS_LABELS[filters.status],
    formatPriceRange(filters.minPrice, filters.maxPrice),
    filters.minBedrooms && `${filters.minBedrooms}+ beds`,
    ...(filters.types ?? []).map(type => HOME_TYPE_LABELS[type]),
    filters.tenure && TENURE_LABELS[filters.tenure],
    filters.hasParking && 'Parking',
    filters.hasOutdoorSpace && 'Outdoor space',
    filters.isChainFree && 'Chain free',
  ].filter(label => typeof label === 'string');
}

export function formatHomeCount(count: number, countLimit: number): string {
  return count > countLimit
    ? `${formatNumber(countLimit)}+ homes`
    : formatCount(count, 'home');
}
