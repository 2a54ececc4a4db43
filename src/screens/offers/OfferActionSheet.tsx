import { useState } from 'react';

import { getErrorCode } from '../../api/errors';
import type { Offer, OfferAction } from '../../api/generated/types.gen';
import {
  useCloseOffer,
  useCounterOffer,
  useOfferChain,
} from '../../api/offers';
import { Button } from '../../components/Button';
import { OfferAmountSheet } from '../../components/offers/OfferAmountSheet';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { ERROR_MESSAGES } from '../../constants/errorMessages';
import { useSheets } from '../../contexts/SheetContext';
import { getAskingPrice } from '../../utils/homeText';
import { formatPrice } from '../../utils/money';
import { describeOfferChange, getOtherPartyName } from './offerText';

type ClosingAction = Exclude<OfferAction, 'counter'>;

const CLOSING_TEXTS: Record<
  ClosingAction,
  { verb: string; message: string; confirmation: string }
> = {
  accept: {
    verb: 'Accept',
    message:
      'The home goes under offer, subject to contract, and any other open offers on it are rejected.',
    confirmation: 'Offer accepted',
  },
  reject: {
    verb: 'Reject',
    message: 'This ends the negotiation. The buyer can still make a new offer.',
    confirmation: 'Offer rejected',
  },
  withdraw: {
    verb: 'Withdraw',
    message: 'This ends the negotiation. The buyer can still make a new offer.',
    confirmation: 'Offer withdrawn',
  },
};

interface ActionSheetProps {
  offer: Offer;
  onError: (error: unknown) => void;
}

function CloseOfferSheet({
  offer,
  action,
  onError,
}: ActionSheetProps & { action: ClosingAction }) {
  const { verb, message, confirmation } = CLOSING_TEXTS[action];
  const closeOfferMutation = useCloseOffer(action);
  const successOptions = useSheetCompletion(confirmation);
  return (
    <ConfirmSheet
      title={`${verb} ${formatPrice(offer.amount)}?`}
      message={message}
      confirmLabel={`${verb} offer`}
      isDestructive={action !== 'accept'}
      mutation={closeOfferMutation}
      onConfirm={() =>
        closeOfferMutation.mutate(
          { path: { offerId: offer.id } },
          { ...successOptions, onError },
        )
      }
    />
  );
}

function CounterSheet({ offer, onError }: ActionSheetProps) {
  const counterOfferMutation = useCounterOffer();
  const successOptions = useSheetCompletion('Counter-offer sent');
  return (
    <OfferAmountSheet
      title="Make a counter-offer"
      message={`${getOtherPartyName(offer)} offered ${formatPrice(offer.amount)}.`}
      verb="Counter"
      askingPrice={getAskingPrice(offer.home)}
      mutation={counterOfferMutation}
      onSubmit={body =>
        counterOfferMutation.mutate(
          { path: { offerId: offer.id }, body },
          { ...successOptions, onError },
        )
      }
    />
  );
}

function StaleOfferSheet({ offerId }: { offerId: string }) {
  const { closeSheet } = useSheets();
  const { data: chain, isFetching } = useOfferChain(offerId);
  return (
    <Sheet
      title={ERROR_MESSAGES.offer_not_pending}
      message={
        chain && !isFetching
          ? describeOfferChange(chain.latestOffer)
          : 'Checking what changed…'
      }
      footer={<Button label="See the latest" onPress={closeSheet} />}
    />
  );
}

export function OfferActionSheet({
  offer,
  action,
}: {
  offer: Offer;
  action: OfferAction;
}) {
  const [isStale, setIsStale] = useState(false);
  const onError = (error: unknown) =>
    setIsStale(getErrorCode(error) === 'offer_not_pending');
  if (isStale) {
    return <StaleOfferSheet offerId={offer.id} />;
  }
  return action === 'counter' ? (
    <CounterSheet offer={offer} onError={onError} />
  ) : (
    <CloseOfferSheet offer={offer} action={action} onError={onError} />
  );
}
