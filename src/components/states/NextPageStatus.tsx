import { ActivityIndicator } from 'react-native';

import type { PagedQuery } from '../../api/paging';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { TextButton } from '../TextButton';

export function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label="Loading more"
        color={colors.primary}
        style={{ padding: SPACING.lg }}
      />
    );
  }
  return (
    query.isFetchNextPageError && (
      <TextButton
        label="Couldn't load more · Retry"
        onPress={() => void query.fetchNextPage()}
      />
    )
  );
}
