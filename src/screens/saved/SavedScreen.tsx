import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useFavourites, useSetFavourite } from '../../api/favourites';
import type { HomeCard } from '../../api/generated/types.gen';
import { useInterestHomes } from '../../api/interests';
import { usePagedItems } from '../../api/paging';
import { Button } from '../../components/Button';
import { HomeCardView } from '../../components/homes/HomeCardView';
import { WithdrawInterestSheet } from '../../components/homes/WithdrawInterestSheet';
import { Header } from '../../components/screen/Header';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { Segments } from '../../components/Segments';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { useSheets } from '../../contexts/SheetContext';
import { useToasts } from '../../contexts/ToastContext';

function FavouriteList() {
  const navigation = useNavigation();
  const favouritesQuery = useFavourites();
  const cards = usePagedItems(favouritesQuery);
  const setFavouriteMutation = useSetFavourite();
  const { showError } = useToasts();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const comparableIds = cards
    .filter(card => card.cardType === 'full')
    .map(card => card.id);
  const firstId = comparableIds.find(id => id === chosenId);

  function chooseForComparison(homeId: string) {
    setChosenId(firstId ? null : homeId);
    if (firstId && firstId !== homeId) {
      navigation.navigate('CompareHomes', { firstId, secondId: homeId });
    }
  }

  function renderAction(card: HomeCard) {
    if (card.cardType !== 'full') {
      return (
        <Button
          isCompact
          tone="secondary"
          label="Remove from saved"
          onPress={() =>
            setFavouriteMutation.mutate(
              { homeId: card.id, isFavourite: false },
              { onError: showError },
            )
          }
        />
      );
    }
    const label = firstId ? 'Compare with this one' : 'Compare';
    const isChosen = card.id === firstId;
    return (
      comparableIds.length > 1 && (
        <Button
          isCompact
          tone={isChosen ? 'selected' : 'secondary'}
          icon="compare-horizontal"
          label={isChosen ? 'Now choose another home' : label}
          onPress={() => chooseForComparison(card.id)}
        />
      )
    );
  }

  return (
    <PagedList
      query={favouritesQuery}
      items={cards}
      skeleton="cards"
      getItemType={card => card.cardType}
      renderItem={card => (
        <HomeCardView card={card}>{renderAction(card)}</HomeCardView>
      )}
      empty={
        <BrowsePrompt
          illustration="heart"
          title="No saved homes yet"
          message="Tap the heart on a home, and we'll tell you if its price drops."
        />
      }
    />
  );
}

function InterestHomeList() {
  const { openSheet } = useSheets();
  const homesQuery = useInterestHomes();
  return (
    <PagedList
      query={homesQuery}
      items={usePagedItems(homesQuery)}
      skeleton="cards"
      getItemType={card => card.cardType}
      renderItem={card => (
        <HomeCardView card={card}>
          <Button
            isCompact
            tone="secondary"
            label="Stop following"
            onPress={() =>
              openSheet(<WithdrawInterestSheet homeId={card.id} />)
            }
          />
        </HomeCardView>
      )}
      empty={
        <BrowsePrompt
          illustration="door"
          title="You're not following any homes"
          message="Register interest in an off-market home to hear first when it goes on sale."
        />
      }
    />
  );
}

export function SavedScreen() {
  const [segment, setSegment] = useState<'favourites' | 'interests'>(
    'favourites',
  );
  return (
    <Screen>
      <Header title="Saved and following">
        <Segments
          segments={[
            { value: 'favourites', label: 'Saved' },
            { value: 'interests', label: 'Following' },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </Header>
      {segment === 'favourites' ? <FavouriteList /> : <InterestHomeList />}
    </Screen>
  );
}
