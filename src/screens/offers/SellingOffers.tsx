import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { HomeSummary, Offer } from '../../api/generated/types.gen';
import { useOffers } from '../../api/offers';
import { MAX_PAGE_SIZE, usePagedItems } from '../../api/paging';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { HomeThumbnail } from '../../components/homes/HomeThumbnail';
import { Divider } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { OfferRow } from '../../components/offers/OfferRow';
import { Pill } from '../../components/Pill';
import { PagedList } from '../../components/screen/PagedList';
import { SectionSlice } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { STATUS_LABELS, STATUS_TONES } from '../../constants/labels';
import { getGroupEdges } from '../../utils/arrays';
import { describeBuyingPosition } from '../../utils/buyerText';
import { getAskingPrice, getHomeTitle } from '../../utils/homeText';
import { formatPrice } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';

/** Keeps each home's offers together, with the homes in the order of their first offer. */
function groupByHome(offers: Offer[]): Offer[] {
  const homeIds = [...new Set(offers.map(offer => offer.homeId))];
  return homeIds.flatMap(homeId =>
    offers.filter(offer => offer.homeId === homeId),
  );
}

function HomeHeading({
  home,
  openOfferCount,
}: {
  home: HomeSummary;
  openOfferCount: number;
}) {
  const navigation = useNavigation();
  const askingPrice = getAskingPrice(home);
  const statusPill = home.cardType === 'full' && (
    <Pill label={STATUS_LABELS[home.status]} tone={STATUS_TONES[home.status]} />
  );
  return (
    <>
      <ListRow
        leading={<HomeThumbnail home={home} />}
        title={getHomeTitle(home)}
        subtitle={askingPrice ? `Asking ${formatPrice(askingPrice)}` : null}
        trailing={
          openOfferCount > 1 ? (
            <Button
              isCompact
              tone="secondary"
              label="Compare"
              onPress={() =>
                navigation.navigate('CompareOffers', { homeId: home.id })
              }
            />
          ) : (
            statusPill
          )
        }
      />
      <Divider />
    </>
  );
}

export function SellingOffers({ homeId }: { homeId?: string }) {
  const navigation = useNavigation();
  const offersQuery = useOffers({
    role: 'seller',
    homeId,
    limit: MAX_PAGE_SIZE,
  });
  const pagedOffers = usePagedItems(offersQuery);
  const offers = useMemo(() => groupByHome(pagedOffers), [pagedOffers]);

  function renderOffer(offer: Offer, index: number) {
    const edges = getGroupEdges(offers, index, item => item.homeId);
    return (
      <SectionSlice {...edges}>
        {edges.isFirst && (
          <HomeHeading
            home={offer.home}
            openOfferCount={
              offers.filter(
                item =>
                  item.homeId === offer.homeId && item.status === 'pending',
              ).length
            }
          />
        )}
        <OfferRow
          offer={offer}
          title={offer.buyer.displayName}
          subtitle={joinDetails(
            describeBuyingPosition(offer),
            offer.buyer.pullOutCount > 0 &&
              formatCount(offer.buyer.pullOutCount, 'pull-out'),
          )}
          leading={<Avatar name={offer.buyer.displayName} />}
          hasDivider={!edges.isLast}
        />
      </SectionSlice>
    );
  }

  return (
    <PagedList
      query={offersQuery}
      items={offers}
      renderItem={renderOffer}
      empty={
        <EmptyState
          illustration="sign"
          title="No offers received yet"
          message="Buyers can make an offer at any hour once a home is on the market."
          action={{
            label: 'Go to My Homes',
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'MyHomes' }, { pop: true }),
          }}
        />
      }
    />
  );
}
