import type {
  ChainPosition,
  Funding,
  Heating,
  HomeStatus,
  HomeType,
  OutdoorSpace,
  Parking,
  PriceView,
  SaleStatus,
  SaleStep,
  Season,
  SubscriptionPlan,
  Tenure,
} from '../api/generated/types.gen';
import type { Tone } from './theme';

export const STATUS_LABELS: Record<HomeStatus, string> = {
  draft: 'Draft',
  off_market: 'Off market',
  on_market: 'For sale',
  under_offer: 'Under offer',
  sold: 'Sold',
  withdrawn: 'Withdrawn',
};

export const STATUS_TONES: Record<HomeStatus, Tone> = {
  draft: 'neutral',
  off_market: 'warning',
  on_market: 'success',
  under_offer: 'info',
  sold: 'neutral',
  withdrawn: 'neutral',
};

export const HOME_TYPE_LABELS: Record<HomeType, string> = {
  detached: 'Detached',
  semi: 'Semi',
  terraced: 'Terraced',
  flat: 'Flat',
  bungalow: 'Bungalow',
  other: 'Other',
};

export const TENURE_LABELS: Record<Tenure, string> = {
  freehold: 'Freehold',
  leasehold: 'Leasehold',
  share_of_freehold: 'Share of freehold',
  commonhold: 'Commonhold',
};

export const PARKING_LABELS: Record<Parking, string> = {
  garage: 'Garage',
  driveway: 'Driveway',
  allocated: 'Allocated space',
  on_street: 'On street',
  none: 'No parking',
};

export const OUTDOOR_SPACE_LABELS: Record<OutdoorSpace, string> = {
  garden: 'Garden',
  courtyard: 'Courtyard',
  balcony: 'Balcony',
  shared_garden: 'Shared garden',
  none: 'No outdoor space',
};

export const HEATING_LABELS: Record<Heating, string> = {
  gas: 'Gas',
  electric: 'Electric',
  heat_pump: 'Heat pump',
  oil: 'Oil',
  other: 'Another kind',
};

export const SEASON_LABELS: Record<Season, string> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export const FUNDING_LABELS: Record<Funding, string> = {
  cash: 'Cash buyer',
  mortgage_agreed: 'Mortgage agreed',
  mortgage_needed: 'Mortgage needed',
};

export const CHAIN_POSITION_LABELS: Record<ChainPosition, string> = {
  first_time_buyer: 'First-time buyer',
  nothing_to_sell: 'No chain',
  home_to_sell: 'Home to sell',
  home_under_offer: 'Home under offer',
};

export const PRICE_VIEW_LABELS: Record<PriceView, string> = {
  too_high: 'Too high',
  fair: 'Fair',
  low: 'Low',
};

export const SALE_STEP_LABELS: Record<SaleStep, string> = {
  conveyancers_instructed: 'Conveyancers instructed',
  searches: 'Searches',
  survey: 'Survey',
  mortgage_offer: 'Mortgage offer',
  exchange: 'Exchange',
  completion: 'Completion',
};

export const SALE_STATUS_LABELS: Record<SaleStatus, string> = {
  in_progress: 'In progress',
  completed: 'Completed',
  fallen_through: 'Fell through',
};

export const PLAN_LABELS: Record<SubscriptionPlan, string> = {
  annual: 'Annual',
  monthly: 'Monthly',
};
