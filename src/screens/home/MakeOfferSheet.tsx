import { useNavigation } from '@react-navigation/native';

import type { Home, Offer } from '../../api/generated/types.gen';
import { useCreateOffer } from '../../api/offers';
import { OfferAmountSheet } from '../../components/offers/OfferAmountSheet';
import { BuyingPositionFields } from '../../components/people/BuyingPositionFields';
import { useSheets } from '../../contexts/SheetContext';
import { formatPrice } from '../../utils/money';

export function MakeOfferSheet({ home }: { home: Home }) {
  const navigation = useNavigation();
  const { runAfterClosing } = useSheets();
  const createOfferMutation = useCreateOffer();
  const openOffer = ({ id }: Offer) =>
    runAfterClosing(() => navigation.navigate('Offer', { offerId: id }));
  return (
    <OfferAmountSheet
      title="Make an offer"
      message={`The asking price is ${formatPrice(home.askingPrice)}.`}
      verb="Offer"
      askingPrice={home.askingPrice}
      mutation={createOfferMutation}
      onSubmit={body =>
        createOfferMutation.mutate(
          { path: { homeId: home.id }, body },
          { onSuccess: openOffer },
        )
      }
    >
      <BuyingPositionFields />
    </OfferAmountSheet>
  );
}
