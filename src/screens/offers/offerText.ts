import type { Offer } from '../../api/generated/types.gen';
import { formatPrice } from '../../utils/money';
import { getFirstName } from '../../utils/text';

export function getOtherPartyName({ myRole, buyer, home }: Offer): string {
  if (myRole === 'seller') {
    return getFirstName(buyer.displayName);
  }
  return home.cardType === 'full' ? home.sellerName : 'The seller';
}

/** Says what has happened to a chain whose latest offer is now `latestOffer`. */
export function describeOfferChange(latestOffer: Offer): string {
  if (latestOffer.isAutoRejected) {
    return 'It closed because the home is no longer for sale.';
  }
  if (latestOffer.status === 'pending') {
    return `There is now a counter-offer of ${formatPrice(latestOffer.amount)}.`;
  }
  return `It has been ${latestOffer.status}.`;
}
