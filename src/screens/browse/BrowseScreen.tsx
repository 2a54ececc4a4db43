import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { useHomeCards } from '../../api/browse';
import type { Viewing } from '../../api/generated/types.gen';
import { usePagedItems } from '../../api/paging';
import { useBuyerViewings } from '../../api/viewings';
import { HomeCardView } from '../../components/homes/HomeCardView';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { useServices } from '../../contexts/ServicesContext';
import { useHasPlus } from '../../contexts/usePlusAccess';
import { useSearch } from '../../contexts/useSearch';
import { formatDateTime } from '../../utils/dates';
import { getHomeTitle } from '../../utils/homeText';
import { listFilterLabels } from '../../utils/searchText';
import { BrowseHeader } from './BrowseHeader';
import { insertAdRows } from './browseRows';
import { CardEntrance } from './CardEntrance';

function NextViewing({ viewing }: { viewing: Viewing }) {
  const navigation = useNavigation();
  return (
    <Section isList>
      <ListRow
        icon="calendar-check-outline"
        title={`Viewing ${formatDateTime(viewing.startsAt)}`}
        subtitle={getHomeTitle(viewing.home)}
        onPress={() => navigation.navigate('MyViewings')}
      />
    </Section>
  );
}

export function BrowseScreen() {
  const { AdSlot } = useServices();
  const [search, setSearch] = useSearch();
  const navigation = useNavigation();
  const isFiltered =
    search.town !== undefined || listFilterLabels(search).length > 0;
  const cardsQuery = useHomeCards(search);
  const cards = usePagedItems(cardsQuery);
  const [nextViewing] = usePagedItems(useBuyerViewings('upcoming'));
  const hasAds = !useHasPlus() && AdSlot !== null;
  const rows = useMemo(
    () => (hasAds ? insertAdRows(cards) : cards),
    [cards, hasAds],
  );

  return (
    <Screen>
      <BrowseHeader />
      <PagedList
        // A new search starts at the top.
        key={JSON.stringify(search)}
        query={cardsQuery}
        items={rows}
        skeleton="cards"
        getItemType={row => row.cardType}
        renderItem={(row, index) =>
          row.cardType === 'ad' ? (
            AdSlot && <AdSlot />
          ) : (
            <CardEntrance index={index}>
              <HomeCardView card={row} />
            </CardEntrance>
          )
        }
        header={nextViewing && <NextViewing viewing={nextViewing} />}
        empty={
          <EmptyState
            illustration="search"
            title="No homes match these filters."
            message={
              isFiltered
                ? 'Try a wider area or price range.'
                : 'Yours could be the first one here.'
            }
            action={
              isFiltered
                ? { label: 'Clear filters', onPress: () => setSearch(null) }
                : {
                    label: '+ New home',
                    onPress: () => navigation.navigate('NewHome'),
                  }
            }
          />
        }
      />
    </Screen>
  );
}
