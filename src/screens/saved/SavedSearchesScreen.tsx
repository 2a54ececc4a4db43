import { useNavigation } from '@react-navigation/native';

import type { SavedSearch } from '../../api/generated/types.gen';
import {
  useDeleteSavedSearch,
  useSavedSearches,
} from '../../api/savedSearches';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Header } from '../../components/screen/Header';
import { PagedRows } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSheetCompletion } from '../../components/sheets/useSheetCompletion';
import { BrowsePrompt } from '../../components/states/BrowsePrompt';
import { useSheets } from '../../contexts/SheetContext';
import { useSearch } from '../../contexts/useSearch';
import { listFilterLabels } from '../../utils/searchText';
import { joinDetails } from '../../utils/text';

function DeleteSearchSheet({ searchId }: { searchId: string }) {
  const deleteSavedSearchMutation = useDeleteSavedSearch();
  const successOptions = useSheetCompletion('Search deleted');
  return (
    <ConfirmSheet
      isDestructive
      title="Delete this search?"
      message="You'll stop hearing about homes that match it."
      confirmLabel="Delete search"
      mutation={deleteSavedSearchMutation}
      onConfirm={() =>
        deleteSavedSearchMutation.mutate({ path: { searchId } }, successOptions)
      }
    />
  );
}

function SavedSearchRow({
  savedSearch: { id, filters },
  hasDivider,
}: {
  savedSearch: SavedSearch;
  hasDivider: boolean;
}) {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const [, setSearch] = useSearch();
  const town = filters.town === '' ? undefined : filters.town;
  const title = town ?? 'Anywhere in the UK';

  function runSearch() {
    setSearch({ ...filters, town });
    navigation.navigate('Tabs', { screen: 'Browse' }, { pop: true });
  }

  return (
    <Row>
      <Stack grow>
        <ListRow
          icon="bell-outline"
          title={title}
          subtitle={joinDetails(...listFilterLabels(filters)) || 'All homes'}
          trailing={null}
          hasDivider={hasDivider}
          onPress={runSearch}
        />
      </Stack>
      <IconButton
        icon="trash-can-outline"
        label={`Delete the search for ${title}`}
        onPress={() => openSheet(<DeleteSearchSheet searchId={id} />)}
      />
    </Row>
  );
}

export function SavedSearchesScreen() {
  return (
    <Screen>
      <Header title="Saved searches" subtitle="With alerts for new matches" />
      <PagedRows
        query={useSavedSearches()}
        renderRow={(savedSearch, hasDivider) => (
          <SavedSearchRow savedSearch={savedSearch} hasDivider={hasDivider} />
        )}
        empty={
          <BrowsePrompt
            illustration="search"
            title="No saved searches"
            message="Set your filters in Browse, then tap Save search."
          />
        }
      />
    </Screen>
  );
}
