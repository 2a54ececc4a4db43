import type {
  Offer,
  OfferStatus,
  PartyRole,
  SaleStatus,
} from '../../api/generated/types.gen';
import type { Tone } from '../../constants/theme';
import { Pill } from '../Pill';

const CLOSED_STATES: Record<
  Exclude<OfferStatus, 'pending'> | Exclude<SaleStatus, 'in_progress'>,
  { label: string; tone: Tone }
> = {
  countered: { label: 'Countered', tone: 'neutral' },
  accepted: { label: 'Accepted', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'error' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  completed: { label: 'Completed', tone: 'success' },
  fallen_through: { label: 'Fell through', tone: 'error' },
};

interface OfferStatusPillProps {
  offer: Pick<Offer, 'status' | 'fromRole' | 'parentOfferId'> &
    Partial<Pick<Offer, 'sale'>>;
  myRole: PartyRole;
}

export function OfferStatusPill({ offer, myRole }: OfferStatusPillProps) {
  if (offer.sale && offer.sale.status !== 'in_progress') {
    return <Pill {...CLOSED_STATES[offer.sale.status]} />;
  }
  if (offer.status !== 'pending') {
    return <Pill {...CLOSED_STATES[offer.status]} />;
  }
  if (offer.fromRole !== myRole) {
    return <Pill tone="warning" label="Your turn" />;
  }
  return (
    <Pill label={offer.parentOfferId ? 'You countered' : 'Awaiting reply'} />
  );
}
