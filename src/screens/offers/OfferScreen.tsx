import { useNavigation } from '@react-navigation/native';

import type {
  Offer,
  OfferAction,
  OfferChain,
} from '../../api/generated/types.gen';
import { useOfferChain } from '../../api/offers';
import { Button } from '../../components/Button';
import { HomeRow } from '../../components/homes/HomeRow';
import { Row } from '../../components/Layout';
import { BuyerPills } from '../../components/people/BuyerPills';
import { MessageButton } from '../../components/people/MessageButton';
import { PersonRow } from '../../components/people/PersonRow';
import { Footer } from '../../components/screen/Footer';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGET_SIZE, type Tone } from '../../constants/theme';
import { useSheets } from '../../contexts/SheetContext';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { getAskingPrice, getHomeTitle } from '../../utils/homeText';
import { formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { OfferActionSheet } from './OfferActionSheet';
import { getOtherPartyName } from './offerText';
import { OfferTimeline } from './OfferTimeline';

function OfferActions({ offer }: { offer: Offer }) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { sale, allowedActions } = offer;

  function renderAction(action: OfferAction, label: string, tone: Tone) {
    return (
      allowedActions.includes(action) && (
        <Button
          grow
          tone={tone}
          label={label}
          onPress={() =>
            openSheet(<OfferActionSheet offer={offer} action={action} />)
          }
        />
      )
    );
  }

  if (sale) {
    return (
      <Footer>
        <Button
          label="View the sale"
          onPress={() => navigation.navigate('Sale', { saleId: sale.id })}
        />
      </Footer>
    );
  }
  if (allowedActions.length === 0) {
    return null;
  }
  return (
    <Footer>
      <Row>
        {renderAction(
          'accept',
          `Accept ${formatPrice(offer.amount)}`,
          'primary',
        )}
      </Row>
      <Row>
        {renderAction('reject', 'Reject', 'error')}
        {renderAction('counter', 'Counter', 'secondary')}
        {renderAction('withdraw', 'Withdraw', 'error')}
      </Row>
    </Footer>
  );
}

function OfferParties({
  chain: { latestOffer: offer, lastViewedAt, interestedSince },
}: {
  chain: OfferChain;
}) {
  const history = joinDetails(
    lastViewedAt ? `Viewed ${formatDate(lastViewedAt)}` : "Hasn't viewed",
    interestedSince &&
      `On your list since ${formatDate(interestedSince, 'month')}`,
  );
  return (
    <Section isList>
      {offer.myRole === 'seller' ? (
        <PersonRow person={offer.buyer} subtitle={history}>
          <BuyerPills
            position={offer}
            pullOutCount={offer.buyer.pullOutCount}
          />
        </PersonRow>
      ) : (
        <HomeRow home={offer.home} />
      )}
    </Section>
  );
}

function OfferHeader({ offer }: { offer: Offer }) {
  const isSeller = offer.myRole === 'seller';
  const askingPrice = getAskingPrice(offer.home);
  return (
    <Header
      title={isSeller ? `Offer from ${getOtherPartyName(offer)}` : 'Your offer'}
      subtitle={joinDetails(
        getHomeTitle(offer.home),
        isSeller &&
          askingPrice !== null &&
          `Asking ${formatPrice(askingPrice)}`,
      )}
      trailing={
        offer.home.cardType === 'full' && (
          <MessageButton
            homeId={offer.homeId}
            buyerId={isSeller ? offer.buyerId : undefined}
            label="Message"
            iconSize={TOUCH_TARGET_SIZE}
          />
        )
      }
    />
  );
}

export function OfferScreen({ route }: ScreenProps<'Offer'>) {
  const chainQuery = useOfferChain(route.params.offerId);
  return (
    <Screen>
      {chainQuery.data ? (
        <OfferHeader offer={chainQuery.data.latestOffer} />
      ) : (
        <Header title="Offer" />
      )}
      <QueryContent query={chainQuery}>
        {chain => (
          <>
            <ScrollBody query={chainQuery}>
              <OfferParties chain={chain} />
              <OfferTimeline chain={chain} />
              <Text
                variant="caption"
                color="textMuted"
                align="center"
                style={{ padding: SPACING.lg }}
              >
                Offers are subject to contract. Nothing is binding until your
                conveyancers make it so.
              </Text>
            </ScrollBody>
            <OfferActions offer={chain.latestOffer} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
