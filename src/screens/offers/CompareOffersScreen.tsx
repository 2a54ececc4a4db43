import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Offer } from '../../api/generated/types.gen';
import { useOffers } from '../../api/offers';
import { MAX_PAGE_SIZE, usePagedItems } from '../../api/paging';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ComparisonRow } from '../../components/ComparisonRow';
import { Row, Stack } from '../../components/Layout';
import { OfferStatusPill } from '../../components/offers/OfferStatusPill';
import { Header } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { Text } from '../../components/Text';
import { CHAIN_POSITION_LABELS, FUNDING_LABELS } from '../../constants/labels';
import type { ScreenProps } from '../../navigation/routes';
import { formatDate } from '../../utils/dates';
import { getAskingPrice, getHomeTitle } from '../../utils/homeText';
import { describePriceDifference, formatPrice } from '../../utils/money';

const MIN_COLUMN_WIDTH = 156;
const NOT_GIVEN = 'Not given';

const COMPARED_FACTS: Record<string, (offer: Offer) => string> = {
  'Against asking': offer =>
    describePriceDifference(
      offer.amount,
      getAskingPrice(offer.home) ?? offer.amount,
    ),
  Funding: ({ funding }) => (funding ? FUNDING_LABELS[funding] : NOT_GIVEN),
  Chain: ({ chainPosition }) =>
    chainPosition ? CHAIN_POSITION_LABELS[chainPosition] : NOT_GIVEN,
  'Pull-outs': offer => String(offer.buyer.pullOutCount),
  Date: offer => formatDate(offer.createdAt),
  Note: offer => offer.note || 'None',
};

function OfferTable({ offers }: { offers: Offer[] }) {
  const navigation = useNavigation();
  const width = Math.max(
    useWindowDimensions().width,
    offers.length * MIN_COLUMN_WIDTH,
  );
  return (
    <ScrollView horizontal>
      <View style={{ width }}>
        <Section>
          <Row gap="md" align="flex-start">
            {offers.map(offer => (
              <Stack key={offer.id} grow gap="xs" align="flex-start">
                <Avatar name={offer.buyer.displayName} />
                <Text variant="bodyStrong" numberOfLines={1}>
                  {offer.buyer.displayName}
                </Text>
                <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
                  {formatPrice(offer.amount)}
                </Text>
                <OfferStatusPill offer={offer} myRole="seller" />
              </Stack>
            ))}
          </Row>
          {Object.entries(COMPARED_FACTS).map(([label, formatValue]) => (
            <ComparisonRow
              key={label}
              label={label}
              values={offers.map(formatValue)}
            />
          ))}
          <Row gap="md">
            {offers.map(offer => (
              <Stack key={offer.id} grow>
                <Button
                  isCompact
                  label="View offer"
                  accessibilityLabel={`View the offer from ${offer.buyer.displayName}`}
                  onPress={() =>
                    navigation.navigate('Offer', { offerId: offer.id })
                  }
                />
              </Stack>
            ))}
          </Row>
        </Section>
      </View>
    </ScrollView>
  );
}

export function CompareOffersScreen({
  navigation,
  route,
}: ScreenProps<'CompareOffers'>) {
  const offersQuery = useOffers({
    role: 'seller',
    homeId: route.params.homeId,
    limit: MAX_PAGE_SIZE,
  });
  const offers = usePagedItems(offersQuery)
    .filter(offer => offer.status === 'pending')
    .sort((first, second) => second.amount - first.amount);
  return (
    <Screen>
      <Header
        title="Compare offers"
        subtitle={offers[0] && getHomeTitle(offers[0].home)}
      />
      <QueryContent query={offersQuery}>
        {() => (
          <ScrollBody query={offersQuery}>
            {offers.length > 0 ? (
              <OfferTable offers={offers} />
            ) : (
              <EmptyState
                illustration="sign"
                title="No open offers"
                message="Open offers on this home will line up here, highest first."
                action={{
                  label: 'Go back',
                  onPress: () => navigation.goBack(),
                }}
              />
            )}
          </ScrollBody>
        )}
      </QueryContent>
    </Screen>
  );
}
