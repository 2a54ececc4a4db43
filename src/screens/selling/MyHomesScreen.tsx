import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAccountCounts } from '../../api/accounts';
import { usePendingInvites } from '../../api/agents';
import type { HomeStatus } from '../../api/generated/types.gen';
import { zHomeStatus } from '../../api/generated/zod.gen';
import { useSellerHomes } from '../../api/homes';
import { usePagedItems } from '../../api/paging';
import { Button } from '../../components/Button';
import { Chip, ChipScroller } from '../../components/forms/Chip';
import { SearchInput } from '../../components/forms/SearchInput';
import { ListRow } from '../../components/ListRow';
import { TabHeader } from '../../components/screen/Header';
import { PagedList } from '../../components/screen/PagedList';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/states/EmptyState';
import { STATUS_LABELS } from '../../constants/labels';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import { PendingInviteCard } from './PendingInviteCard';
import { SellerHomeCard } from './SellerHomeCard';

const MIN_HOME_COUNT_FOR_FILTERS = 5;

export function MyHomesScreen() {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [status, setStatus] = useState<HomeStatus>();
  const query = useDebouncedValue(text.trim());
  const homesQuery = useSellerHomes({ query, status });
  const homes = usePagedItems(homesQuery);
  const invitesQuery = usePendingInvites();
  const invites = invitesQuery.data?.items ?? [];
  const homeCount = useAccountCounts()?.homeCount ?? 0;
  const isFiltered = query !== '' || status !== undefined;
  const newHomeAction = {
    label: '+ New home',
    onPress: () => navigation.navigate('NewHome'),
  };

  function clearFilters() {
    setText('');
    setStatus(undefined);
  }

  return (
    <Screen>
      <TabHeader
        title="My Homes"
        trailing={
          (homes.length > 0 || isFiltered) && (
            <Button isCompact {...newHomeAction} />
          )
        }
      >
        {(homeCount >= MIN_HOME_COUNT_FOR_FILTERS || isFiltered) && (
          <>
            <SearchInput
              label="Search your homes"
              value={text}
              onChangeText={setText}
            />
            <ChipScroller>
              {[undefined, ...zHomeStatus.options].map(option => (
                <Chip
                  key={option ?? 'all'}
                  label={option ? STATUS_LABELS[option] : 'All'}
                  isSelected={option === status}
                  onPress={() => setStatus(option)}
                />
              ))}
            </ChipScroller>
          </>
        )}
      </TabHeader>
      <PagedList
        key={`${query}:${status ?? ''}`}
        query={homesQuery}
        relatedQueries={[invitesQuery]}
        items={homes}
        skeleton="cards"
        renderItem={home => <SellerHomeCard home={home} />}
        header={
          <>
            {invites.map(invite => (
              <PendingInviteCard key={invite.id} invite={invite} />
            ))}
            {homeCount > 1 && !isFiltered && (
              <Section isList>
                <ListRow
                  icon="calendar-outline"
                  title="Viewings at all your homes"
                  onPress={() => navigation.navigate('SellerViewings')}
                />
              </Section>
            )}
          </>
        }
        empty={
          isFiltered ? (
            <EmptyState
              illustration="search"
              title="None of your homes match"
              message="Try another address or status."
              action={{ label: 'Clear filters', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              illustration="door"
              title="Add your home — even if you're not moving yet."
              message="Gather interested buyers quietly, then sell for free when you're ready."
              action={newHomeAction}
            />
          )
        }
      />
    </Screen>
  );
}
