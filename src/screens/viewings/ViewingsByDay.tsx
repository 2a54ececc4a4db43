import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Viewing } from '../../api/generated/types.gen';
import { usePagedItems, type PagedQuery } from '../../api/paging';
import type { QueryStatus } from '../../api/queryStatus';
import { Divider, Stack } from '../../components/Layout';
import { PagedList } from '../../components/screen/PagedList';
import { SectionSlice, SectionTitle } from '../../components/Section';
import { SPACING } from '../../constants/theme';
import { getGroupEdges } from '../../utils/arrays';
import { formatDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { ViewingRow } from './ViewingRow';

interface ViewingsByDayProps {
  query: PagedQuery<Viewing>;
  relatedQueries?: QueryStatus[];
  getDetail: (viewing: Viewing) => string;
  /** Shown below a viewing. `nextViewing` is the one that follows it in the list. */
  renderExtras: (
    viewing: Viewing,
    index: number,
    nextViewing?: Viewing,
  ) => ReactNode;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactNode;
}

export function ViewingsByDay({
  query,
  getDetail,
  renderExtras,
  ...listProps
}: ViewingsByDayProps) {
  const navigation = useNavigation();
  const viewings = usePagedItems(query);

  function renderViewing(viewing: Viewing, index: number) {
    const edges = getGroupEdges(viewings, index, ({ date }) => date);
    return (
      <SectionSlice {...edges}>
        <Stack
          gap="md"
          style={[styles.entry, edges.isFirst && styles.firstEntry]}
        >
          {edges.isFirst ? (
            <SectionTitle
              title={formatDate(viewing.date, 'longDay')}
              trailing={formatCount(
                viewings.filter(({ date }) => date === viewing.date).length,
                'viewing',
              )}
            />
          ) : (
            <Divider />
          )}
          <ViewingRow
            viewing={viewing}
            detail={getDetail(viewing)}
            onPress={() =>
              navigation.navigate('Viewing', { slotId: viewing.id })
            }
          />
          {renderExtras(viewing, index, viewings[index + 1])}
        </Stack>
      </SectionSlice>
    );
  }

  return (
    <PagedList
      {...listProps}
      query={query}
      items={viewings}
      renderItem={renderViewing}
    />
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACING.md },
  firstEntry: { paddingTop: SPACING.md },
});
