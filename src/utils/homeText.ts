import type {
  Home,
  HomeSummary,
  HomeType,
  PriceBand,
} from '../api/generated/types.gen';
import { STATUS_LABELS } from '../constants/labels';
import { formatPrice, formatPriceRange } from './money';
import { joinDetails } from './text';

const TYPE_NOUNS: Record<HomeType, string> = {
  detached: 'detached house',
  semi: 'semi-detached house',
  terraced: 'terraced house',
  flat: 'flat',
  bungalow: 'bungalow',
  other: 'home',
};

export function describeHomeType({
  bedrooms,
  type,
}: Pick<Home, 'bedrooms' | 'type'>): string {
  return `${bedrooms === 0 ? 'Studio' : `${bedrooms} bed`} ${TYPE_NOUNS[type]}`;
}

export function describeLocation(
  home: Pick<Home, 'areaName' | 'town' | 'outwardPostcode'>,
): string {
  return `${home.areaName ? `${home.areaName}, ` : ''}${home.town} ${home.outwardPostcode}`;
}

export function describeMoveTime(
  home: Pick<Home, 'moveSeason' | 'moveYear'>,
): string {
  return [home.moveSeason, home.moveYear].filter(Boolean).join(' ');
}

export function describePriceBand(band: PriceBand | null): string {
  return formatPriceRange(band?.min, band?.max) ?? formatPrice(null);
}

export function getHomeTitle(home: HomeSummary): string {
  switch (home.cardType) {
    case 'full':
      return home.addressLine ?? describeLocation(home);
    case 'locked':
      return `${describeHomeType(home)}, ${home.town}`;
    case 'unlisted':
      return 'No longer listed';
  }
}

export function getHomeSubtitle(home: HomeSummary): string {
  switch (home.cardType) {
    case 'full':
      return joinDetails(
        formatPrice(home.askingPrice),
        STATUS_LABELS[home.status],
      );
    case 'locked':
      return joinDetails(
        describePriceBand(home.priceBand),
        STATUS_LABELS[home.status],
      );
    case 'unlisted':
      return 'The seller has withdrawn this home';
  }
}

export function getAskingPrice(home: HomeSummary): number | null {
  return home.cardType === 'full' ? home.askingPrice : null;
}

export function getSellerName(home: HomeSummary): string {
  return home.cardType === 'full' ? home.sellerName : 'the seller';
}
