import { useState } from 'react';
import { z } from 'zod';

import { useLocationSuggestions } from '../../api/browse';
import { SearchInput } from '../../components/forms/SearchInput';
import type { IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { BackButton, HeaderSurface } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollBody } from '../../components/screen/ScrollBody';
import { Section } from '../../components/Section';
import { useSearch } from '../../contexts/useSearch';
import { useStoredState } from '../../contexts/useStoredState';
import type { ScreenProps } from '../../navigation/routes';
import { useDebouncedValue } from '../../utils/useDebouncedValue';

const RECENT_LOCATION_COUNT = 5;
const recentLocationsSchema = z.array(z.string());

export function LocationSearchScreen({
  navigation,
}: ScreenProps<'LocationSearch'>) {
  const [search, setSearch] = useSearch();
  const [recentLocations = [], setRecentLocations] = useStoredState(
    'recentLocations',
    recentLocationsSchema,
  );
  const [text, setText] = useState('');
  const query = text.trim();
  const suggestionsQuery = useLocationSuggestions(useDebouncedValue(query));

  function selectLocation(town: string) {
    setSearch({ ...search, town: town === '' ? undefined : town });
    if (town !== '') {
      setRecentLocations(
        [...new Set([town, ...recentLocations])].slice(
          0,
          RECENT_LOCATION_COUNT,
        ),
      );
    }
    navigation.goBack();
  }

  function renderLocations(title: string, icon: IconName, locations: string[]) {
    return (
      locations.length > 0 && (
        <Section isList title={title}>
          {locations.map((location, index) => (
            <ListRow
              key={location}
              icon={icon}
              title={location}
              hasDivider={index < locations.length - 1}
              onPress={() => selectLocation(location)}
            />
          ))}
        </Section>
      )
    );
  }

  return (
    <Screen>
      <HeaderSurface>
        <Row>
          <BackButton />
          <Stack grow>
            <SearchInput
              autoFocus
              label="Town or postcode"
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => selectLocation(query)}
            />
          </Stack>
        </Row>
      </HeaderSurface>
      <ScrollBody>
        <Section isList>
          <ListRow
            icon={query ? 'magnify' : 'earth'}
            title={query ? `Search for “${query}”` : 'Anywhere in the UK'}
            onPress={() => selectLocation(query)}
          />
        </Section>
        {query === '' &&
          renderLocations('Recent searches', 'history', recentLocations)}
        {renderLocations(
          'Places with homes',
          'map-marker-outline',
          suggestionsQuery.data?.items ?? [],
        )}
      </ScrollBody>
    </Screen>
  );
}
