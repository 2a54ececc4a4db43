import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSellerHomes } from '../../api/homes';
import { useBuyerViewings } from '../../api/viewings';
import { HomeRow } from '../../components/homes/HomeRow';
import { Thumbnail } from '../../components/homes/HomeThumbnail';
import { ListRow } from '../../components/ListRow';
import { BuyingOffers } from '../../components/offers/BuyingOffers';
import { Pill } from '../../components/Pill';
import { Header } from '../../components/screen/Header';
import { PagedRows } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { EmptyState } from '../../components/states/EmptyState';
import { STATUS_LABELS, STATUS_TONES } from '../../constants/labels';
import { formatDate } from '../../utils/dates';
import { formatPrice } from '../../utils/money';
import { joinDetails } from '../../utils/text';

function ListingHistory() {
  const navigation = useNavigation();
  return (
    <PagedRows
      query={useSellerHomes()}
      renderRow={(home, hasDivider) => (
        <ListRow
          leading={<Thumbnail uri={home.coverUrl} />}
          title={home.addressLine}
          subtitle={joinDetails(home.town, formatPrice(home.askingPrice))}
          trailing={
            <Pill
              label={STATUS_LABELS[home.status]}
              tone={STATUS_TONES[home.status]}
            />
          }
          hasDivider={hasDivider}
          onPress={() => navigation.navigate('ManageHome', { homeId: home.id })}
        />
      )}
      empty={
        <EmptyState
          illustration="door"
          title="No listings yet"
          message="Listing is free, on or off the market."
          action={{
            label: '+ New home',
            onPress: () => navigation.navigate('NewHome'),
          }}
        />
      }
    />
  );
}

function VisitHistory() {
  return (
    <PagedRows
      query={useBuyerViewings('completed')}
      renderRow={(viewing, hasDivider) => (
        <HomeRow
          home={viewing.home}
          subtitle={`Visited ${formatDate(viewing.date, 'full')}`}
          hasDivider={hasDivider}
        />
      )}
      empty={
        <BrowsePrompt
          illustration="calendar"
          title="No visits yet"
          message="Each home you view is added here afterwards."
        />
      }
    />
  );
}

const HISTORY_LISTS = {
  offers: BuyingOffers,
  listings: ListingHistory,
  visits: VisitHistory,
};

export function HistoryScreen() {
  const [segment, setSegment] = useState<keyof typeof HISTORY_LISTS>('offers');
  const HistoryList = HISTORY_LISTS[segment];
  return (
    <Screen>
      <Header title="History" subtitle="Only you can see these lists">
        <Segments
          segments={[
            { value: 'offers', label: 'Offers' },
            { value: 'listings', label: 'Listings' },
            { value: 'visits', label: 'Visited' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      <HistoryList />
    </Screen>
  );
}
