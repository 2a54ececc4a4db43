import type { Buyer } from '../api/generated/types.gen';
import { CHAIN_POSITION_LABELS, FUNDING_LABELS } from '../constants/labels';
import { formatCount, joinDetails } from './text';

export type BuyingPosition = Pick<Buyer, 'funding' | 'chainPosition'>;

export function describeBuyingPosition({
  funding,
  chainPosition,
}: BuyingPosition): string {
  return joinDetails(
    funding && FUNDING_LABELS[funding],
    chainPosition && CHAIN_POSITION_LABELS[chainPosition],
  );
}

export function describeBuyer(buyer: Buyer): string {
  return joinDetails(
    describeBuyingPosition(buyer),
    formatCount(buyer.pullOutCount, 'pull-out'),
  );
}
