import type { Home, Tenure } from '../api/generated/types.gen';
import {
  HEATING_LABELS,
  OUTDOOR_SPACE_LABELS,
  PARKING_LABELS,
  TENURE_LABELS,
} from '../constants/labels';
import { formatNumber, formatPrice } from './money';
import { formatCount } from './text';

export const MISSING_FACT_TEXT = 'Ask the seller';

interface KeyFact {
  label: string;
  isLeaseFact?: boolean;
  /** Returns null when the seller has not given the fact. */
  formatValue: (home: Home) => string | null;
}

export function hasLease(tenure: Tenure | null): boolean {
  return tenure === 'leasehold' || tenure === 'share_of_freehold';
}

function formatAnnualCharge(pence: number | null): string | null {
  if (pence === null) {
    return null;
  }
  return pence === 0 ? 'None' : `${formatPrice(pence)} a year`;
}

function formatChain({ isChainFree }: Home): string | null {
  if (isChainFree === null) {
    return null;
  }
  return isChainFree ? 'Chain free' : 'In a chain';
}

export const KEY_FACTS: KeyFact[] = [
  {
    label: 'Tenure',
    formatValue: home => home.tenure && TENURE_LABELS[home.tenure],
  },
  {
    label: 'Lease left',
    isLeaseFact: true,
    formatValue: home =>
      home.leaseYearsLeft ? formatCount(home.leaseYearsLeft, 'year') : null,
  },
  {
    label: 'Ground rent',
    isLeaseFact: true,
    formatValue: home => formatAnnualCharge(home.groundRent),
  },
  {
    label: 'Service charge',
    isLeaseFact: true,
    formatValue: home => formatAnnualCharge(home.serviceCharge),
  },
  {
    label: 'Council tax',
    formatValue: home => home.councilTaxBand && `Band ${home.councilTaxBand}`,
  },
  {
    label: 'Floor area',
    formatValue: home =>
      home.floorAreaSqFt ? `${formatNumber(home.floorAreaSqFt)} sq ft` : null,
  },
  {
    label: 'Parking',
    formatValue: home => home.parking && PARKING_LABELS[home.parking],
  },
  {
    label: 'Outdoor space',
    formatValue: home =>
      home.outdoorSpace && OUTDOOR_SPACE_LABELS[home.outdoorSpace],
  },
  {
    label: 'Heating',
    formatValue: home => home.heating && HEATING_LABELS[home.heating],
  },
  { label: 'Chain', formatValue: formatChain },
  { label: 'EPC rating', formatValue: home => home.epcRating },
];
