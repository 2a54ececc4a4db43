import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { loadNextPage, usePagedItems, type PagedQuery } from '../../api/paging';
import { combineQueries, type QueryStatus } from '../../api/queryStatus';
import { SPACING } from '../../constants/theme';
import { ChipScroller } from '../forms/Chip';
import { Section, SectionSlice } from '../Section';
import { NextPageStatus } from '../states/NextPageStatus';
import { QueryPlaceholder } from '../states/QueryPlaceholder';
import type { SkeletonShape } from '../states/Skeleton';
import { StaleDataNotice } from '../states/StaleDataNotice';
import { ScrollBody } from './ScrollBody';
import { useScrollInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  query: PagedQuery<unknown>;
  /** Feed the header or footer. They share the list's pull to refresh and Retry. */
  relatedQueries?: QueryStatus[];
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement | null;
  getItemType?: (item: Item) => string;
  empty: ReactElement;
  header?: ReactElement | null;
  footer?: ReactNode;
  skeleton?: SkeletonShape;
}

function getItemId({ id }: { id: string }): string {
  return id;
}

/** A virtualised list with paging, pull to refresh, and the loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  relatedQueries = [],
  items,
  renderItem,
  getItemType,
  empty,
  header,
  footer,
  skeleton,
}: PagedListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const paddingBottom = useScrollInset();
  const status = combineQueries(query, ...relatedQueries);
  const refreshControl = useRefreshControl(status.refetch);

  if (query.data === undefined) {
    return <QueryPlaceholder query={status} skeleton={skeleton} />;
  }
  if (items.length === 0) {
    return (
      <ScrollBody query={status}>
        {header}
        {empty}
      </ScrollBody>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      getItemType={getItemType}
      renderItem={({ item, index }) => renderItem(item, index)}
      ref={listRef}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // By default, a row that arrives at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom }}
      ListHeaderComponent={
        <>
          <StaleDataNotice query={status} />
          {header}
        </>
      }
      ListFooterComponent={
        <>
          <NextPageStatus query={query} />
          {footer}
        </>
      }
    />
  );
}

type PagedRowsProps<Item> = Pick<
  PagedListProps<Item>,
  'empty' | 'header' | 'relatedQueries'
> & {
  query: PagedQuery<Item>;
  renderRow: (item: Item, hasDivider: boolean) => ReactElement;
  /** Chips shown inside the section, above its first row. */
  toolbar?: ReactNode;
};

/** A paged list whose rows form one section. */
export function PagedRows<Item extends { id: string }>({
  query,
  renderRow,
  toolbar,
  ...props
}: PagedRowsProps<Item>) {
  const items = usePagedItems(query);
  if (toolbar && query.data === undefined && !query.isFetching) {
    // The chips are the only way back to a filter that did load.
    return (
      <>
        <Section>
          <ChipScroller>{toolbar}</ChipScroller>
        </Section>
        <QueryPlaceholder query={query} />
      </>
    );
  }
  return (
    <PagedList
      {...props}
      query={query}
      items={items}
      renderItem={(item, index) => (
        <SectionSlice isFirst={index === 0} isLast={index === items.length - 1}>
          {index === 0 && toolbar && (
            <View style={{ paddingTop: SPACING.sm }}>
              <ChipScroller>{toolbar}</ChipScroller>
            </View>
          )}
          {renderRow(item, index < items.length - 1)}
        </SectionSlice>
      )}
    />
  );
}
